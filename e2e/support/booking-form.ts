import { expect, type Page } from '@playwright/test';

/** Chooses `value` (YYYY-MM-DD or HH:mm) in the picker of the field `label`. */
export async function pickValue(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  const picker = page.getByRole('dialog', { name: label });
  await picker.getByRole('textbox').fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
  await expect(picker).toBeHidden();
}

export async function chooseCustomer(page: Page, name: string) {
  await page.getByRole('button', { name: 'Choose a customer' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Enters a trip from 09:00 to 17:00 on 20 January 2099. */
export async function fillRoute(page: Page) {
  await page.getByLabel('Pickup').fill('Jaipur Airport');
  await page.getByLabel('Drop', { exact: true }).fill('Taj East Gate, Agra');
  await pickValue(page, 'Start date', '2099-01-20');
  await page.getByLabel('Passengers').fill('5');
}

export async function addLine(page: Page, description: string, qty: string, rate: string) {
  await page.getByRole('button', { name: 'Add item' }).click();
  const line = page.getByRole('group', { name: /^Item/ }).last();
  await expect(line.getByLabel('Description')).toBeFocused();
  await line.getByLabel('Description').fill(description);
  await line.getByLabel('Quantity').fill(qty);
  await line.getByLabel('Rate', { exact: true }).fill(rate);
}

/** Locates `text` on the screen in front. The screens behind it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
