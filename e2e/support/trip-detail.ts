import { expect, type Page } from '@playwright/test';

export function getSheet(page: Page, title: string) {
  return page.getByRole('dialog', { name: title, exact: true });
}

export function getEntryRow(page: Page, text: string) {
  return page.getByTestId('entry-row').filter({ hasText: text });
}

/** Presses the button named `label` and returns the sheet that it opens. */
export async function openSheet(page: Page, label: string, title = label) {
  await page.getByRole('button', { name: label, exact: true }).click();
  return getSheet(page, title);
}

export async function chooseTripAction(page: Page, label: string) {
  const menu = await openSheet(page, 'Trip actions');
  await menu.getByRole('button', { name: label }).click();
  await expect(menu).toBeHidden();
}

/** Starts or ends the open trip at `reading`. */
export async function submitReading(page: Page, action: 'Start' | 'End', reading: string) {
  const sheet = await openSheet(page, `${action} trip`);
  await sheet.getByLabel(`${action} odometer (km)`).fill(reading);
  await sheet.getByRole('button', { name: `${action} trip` }).click();
  await expect(sheet).toBeHidden();
}
