import { readFile } from 'node:fs/promises';

import type { BrowserContextOptions, Page } from '@playwright/test';

import { PREVIEW_URL } from './environment';

/** Returns the storage of a preview that is signed in with `token`, and holds the further `items`. */
export function buildStorageState(
  token: string | undefined,
  items: Record<string, string> = {},
): BrowserContextOptions['storageState'] {
  const storage = {
    'preview:controls': 'hidden',
    ...(token && { 'secure:credentials': JSON.stringify({ token, memberId: null }) }),
    ...items,
  };
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

/** Runs `share` and returns what the app shared, which the preview delivers as a download. */
export async function readSharedFile(page: Page, share: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}

/** Runs `share` and shows the shared PDF's HTML in a new page. */
export async function openSharedPdf(page: Page, share: () => Promise<unknown>) {
  const { content } = await readSharedFile(page, share);
  const pdfPage = await page.context().newPage();
  await pdfPage.setViewportSize({ width: 680, height: 1000 });
  await pdfPage.setContent(content);
  return pdfPage;
}
