import { expect, type Page } from '@playwright/test';

import { fetchAllPages } from '@/api/pages';
import type { Trip } from '@/api/types';

import { openSheet } from './trip-detail';
import type { Account } from '../../dev/api/accounts';

export function listEntries({ api }: Account, { id }: Trip) {
  return fetchAllPages(api, '/trips/{id}/entries', { path: { id } });
}

async function submitSheet(page: Page, title: string, field: [label: string, value: string], submitLabel: string) {
  const sheet = await openSheet(page, title);
  await sheet.getByLabel(field[0], { exact: true }).fill(field[1]);
  await sheet.getByRole('button', { name: submitLabel, exact: true }).click();
  await expect(sheet).toBeHidden();
}

export function addCheckpoint(page: Page, place: string) {
  return submitSheet(page, 'Add checkpoint', ['Place', place], 'Save checkpoint');
}

export function addFuelExpense(page: Page, amount: string) {
  return submitSheet(page, 'Add expense', ['Amount (₹)', amount], 'Save expense');
}

export function recordPayment(page: Page, amount: string) {
  return submitSheet(page, 'Record payment', ['Amount (₹)', amount], 'Save payment');
}

/** Waits for the trip's timeline, so that the trip is cached, then switches to airplane mode. */
export async function goOffline(page: Page) {
  await expect(page.getByText(/Nothing logged yet|Trip started/)).toBeVisible();
  await page.context().setOffline(true);
}
