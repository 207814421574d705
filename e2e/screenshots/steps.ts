import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import type { ErrorCode } from '@/api/types';

import { getApiUrl } from '../../dev/backend/backend';
import { backend, ROOT_DIRECTORY } from '../support/environment';

export type Step = (page: Page) => Promise<unknown>;

export const API_URL_PATTERN = `${getApiUrl(backend)}/**`;

export function respondWithProblem(route: Route, status: number, code: ErrorCode) {
  return route.fulfill({ status, contentType: 'application/problem+json', json: { status, code, detail: code } });
}

/** Presses the frontmost control whose name is `name`, or matches it. */
export function press(name: string | RegExp): Step {
  return (page) =>
    (['button', 'tab', 'radio', 'switch'] as const)
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last()
      .click();
}

export function fill(label: string | RegExp, value: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last().fill(value);
}

export const closeSheet = press('Close');

export const searchWithoutMatch: Step = async (page) => {
  await page.locator('input').filter({ visible: true }).last().fill('zzz');
  await page.getByRole('heading', { name: 'No match' }).waitFor();
};

export const scrollDown: Step = async (page) => {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, 620);
};

export const goOffline: Step = (page) => page.context().setOffline(true);

export const goOnline: Step = (page) => page.context().setOffline(false);

/** Leaves every later write unanswered, so that its button keeps showing progress and no data changes. */
export const stallWrites: Step = (page) =>
  page.route(API_URL_PATTERN, (route) => (route.request().method() === 'GET' ? route.fallback() : undefined));

/** Returns online, refuses the queued entry with `code`, and waits until the app shows that. */
export function rejectQueuedEntry(code: ErrorCode): Step {
  return async (page) => {
    await page.route('**/entries', (route) =>
      route.request().method() === 'POST' ? respondWithProblem(route, 409, code) : route.fallback(),
    );
    await goOnline(page);
    await page.getByRole('button', { name: 'Not synced (1)' }).waitFor();
  };
}

/** Keeps the toast that reads `message` on screen by starting to drag it. It must be a scene's last step. */
export function holdToast(message: string | RegExp): Step {
  return async (page) => {
    const toast = page.getByText(message).last().locator('..');
    await toast.hover({ position: { x: 8, y: 16 } });
    await page.mouse.down();
    await toast.hover({ position: { x: 8, y: 22 } });
  };
}

export function attachPhoto(buttonName: string): Step {
  return async (page) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(buttonName)(page)]);
    await chooser.setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
    await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  };
}
