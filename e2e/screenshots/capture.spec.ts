import path from 'node:path';

import { test, type Page } from '@playwright/test';

import { playScene, waitForStableDocument } from './scene';
import { SCENES_BY_AREA } from './scenes';
import { ROOT_DIRECTORY } from '../support/environment';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

// Each variant differs from the one before it in one setting, and the last is where the next steps continue.
const VARIANTS = [
  { colorScheme: 'dark', viewport: LARGE_PHONE },
  { colorScheme: 'dark', viewport: SMALL_PHONE },
  { colorScheme: 'light', viewport: SMALL_PHONE },
  { colorScheme: 'light', viewport: LARGE_PHONE },
] as const;

async function captureVariants(page: Page, pathPrefix: string) {
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForStableDocument(page);
    await page.screenshot({ path: `${pathPrefix}.${colorScheme}-${viewport.width}.png` });
  }
}

for (const [area, scenes] of Object.entries(SCENES_BY_AREA)) {
  for (const scene of scenes) {
    test(`${area}/${scene.name}`, async ({ browser }) => {
      await playScene(browser, scene, (page, stateName) =>
        captureVariants(page, path.join(ROOT_DIRECTORY, 'screenshots', area, `${scene.name}.${stateName}`)),
      );
    });
  }
}
