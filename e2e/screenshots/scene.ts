import type { Browser, Page, Route } from '@playwright/test';

import { readSceneData, type SceneData } from './seed';
import { API_URL_PATTERN, goOffline, goOnline, respondWithProblem, type Step } from './steps';
import { buildStorageState } from '../support/pages';

/** One visit to a screen. Scenes run in parallel on the same data, so none may change what another shows. */
export interface Scene {
  name: string;
  /** Defaults to the demo organization's Owner. */
  account?: keyof SceneData['tokens'];
  /** A deep link, in which `{name}` stands for that key of the scene data's `ids`. */
  path: string;
  /** Items of the preview's storage, such as its location permission. */
  storage?: Record<string, string>;
  /** Shows the states `loading` and `error` first. */
  hasQuery?: boolean;
  /** Each state's steps continue from the state before it. Defaults to the screen as it loads. */
  states?: Record<string, Step[]>;
}

type StateVisitor = (page: Page, stateName: string) => Promise<void>;

const QUIET_PERIOD_MS = 200;

/** Resolves once the document has not changed for `QUIET_PERIOD_MS`. */
export function waitForStableDocument(page: Page) {
  return page.evaluate(
    (quietPeriodMs) =>
      new Promise<void>((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    QUIET_PERIOD_MS,
  );
}

/** A skeleton, in any language. A submitting button's spinner is hidden from this role. */
function getLoadingIndicator(page: Page) {
  return page.getByRole('progressbar').first();
}

export async function waitUntilLoaded(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await waitForStableDocument(page);
  await getLoadingIndicator(page).waitFor({ state: 'hidden' });
  await waitForStableDocument(page);
}

function resolvePath(path: string, ids: Record<string, string>) {
  return path.replace(/\{(\w+)\}/g, (_, name: string) => {
    if (!ids[name]) throw new Error(`The scene data has no id named "${name}".`);
    return ids[name];
  });
}

/** Opens `url` with every read stalled, then fails the reads, then lets the app refetch them. */
async function visitQueryStates(page: Page, url: string, visitState: StateVisitor) {
  let failReads = () => {};
  const failure = new Promise<void>((resolve) => (failReads = resolve));
  const interceptRead = async (route: Route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    await failure;
    await respondWithProblem(route, 500, 'internal');
  };
  await page.route(API_URL_PATTERN, interceptRead);
  await page.goto(url);
  await getLoadingIndicator(page).waitFor();
  await visitState(page, 'loading');

  failReads();
  const retryButton = page.getByRole('button', { name: 'Retry' }).first();
  await retryButton.waitFor();
  await visitState(page, 'error');

  await page.unroute(API_URL_PATTERN, interceptRead);
  await goOffline(page);
  await page.getByText('Offline.').last().waitFor();
  await goOnline(page);
  await retryButton.waitFor({ state: 'hidden' });
}

/** Opens `scene` on a device of its own, and calls `visitState` in each of its states. */
export async function playScene(browser: Browser, scene: Scene, visitState: StateVisitor) {
  const { account = 'owner', states = { loaded: [] } } = scene;
  const { tokens, ids } = readSceneData();
  const url = resolvePath(scene.path, ids);
  const context = await browser.newContext({ storageState: buildStorageState(tokens[account], scene.storage) });
  const page = await context.newPage();
  // The simulated phone's position and location permission would change what other scenes show.
  await page.route('**/{pings,me}', (route) => (route.request().method() === 'GET' ? route.fallback() : route.abort()));

  if (scene.hasQuery) await visitQueryStates(page, url, visitState);
  else await page.goto(url);
  await waitUntilLoaded(page);

  for (const [stateName, steps] of Object.entries(states)) {
    for (const step of steps) {
      await step(page);
      await waitUntilLoaded(page);
    }
    await visitState(page, stateName);
  }
  await context.close();
}
