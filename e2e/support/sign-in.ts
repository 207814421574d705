import type { Page } from '@playwright/test';

import { readSignInCode } from './builders';

/** Submits `email` on the sign-in screen and returns the code that the server mails. */
export async function requestCodeOnPage(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  return readSignInCode(email, () => page.getByRole('button', { name: 'Sign in with e-mail' }).click());
}

export async function signInOnPage(page: Page, email: string) {
  await page.getByLabel('6-digit code').fill(await requestCodeOnPage(page, email));
}
