import type { Page } from '@playwright/test';

import { findSmallTargets, findWcagViolations } from './accessibility/checks';
import { createRecords } from './accessibility/records';
import {
  listDriverVisits,
  listMenuVisits,
  listTripVisits,
  ONBOARDING_VISITS,
  type Visit,
} from './accessibility/visits';
import { waitUntilLoaded } from './screenshots/scene';
import { fill, press } from './screenshots/steps';
import { createEmail, createUser, expect, test } from './support';

// Contrast is measured on the page at rest, never on a sheet that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.slow();

async function expectAccessible(page: Page, stateName: string) {
  await waitUntilLoaded(page);
  expect.soft([...(await findWcagViolations(page)), ...(await findSmallTargets(page))], stateName).toEqual([]);
}

/** Follows a link inside the running app, which is several times faster than loading the app again. */
async function followLink(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function expectAccessibleVisits(page: Page, visits: Visit[]) {
  await waitUntilLoaded(page);
  for (const [path, ...controlNames] of visits) {
    await followLink(page, path);
    await expectAccessible(page, path);
    for (const name of controlNames) {
      await press(name)(page);
      await expectAccessible(page, `${path} after pressing ${name}`);
    }
    if (await page.getByRole('dialog').isVisible()) await press(/^(Close|Cancel)$/)(page);
  }
}

test('the sign-in screens are accessible', async ({ openPage }) => {
  const page = await openPage(null, '/sign-in');
  await expectAccessible(page, 'the e-mail step');

  await fill('E-mail', createEmail())(page);
  await press('Sign in with e-mail')(page);
  await page.getByLabel('6-digit code').waitFor();

  await expectAccessible(page, 'the code step');
});

test('the onboarding screens are accessible', async ({ openPage }) => {
  await expectAccessibleVisits(await openPage(await createUser(), '/'), ONBOARDING_VISITS);
});

test('the office’s trip and quotation screens are accessible', async ({ owner, driver, openPage }) => {
  const ids = await createRecords(owner, driver);

  await expectAccessibleVisits(await openPage(owner, '/'), listTripVisits(ids));
});

test('the screens under More are accessible', async ({ owner, driver, openPage }) => {
  const ids = await createRecords(owner, driver);

  await expectAccessibleVisits(await openPage(owner, '/'), listMenuVisits(ids));
});

test('the driver’s screens are accessible', async ({ owner, driver, openPage }) => {
  const ids = await createRecords(owner, driver);

  await expectAccessibleVisits(await openPage(driver, '/'), listDriverVisits(ids));
});
