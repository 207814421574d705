import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { addMember, createEmail } from './builders';
import { backend } from './environment';
import { buildStorageState } from './pages';
import { createOwner, type Account, type User } from '../../dev/api/accounts';

interface Fixtures {
  /** Meera Shah, the Owner of a new and empty organization: Aravalli Tours, INR, Asia/Kolkata. */
  owner: Account;
  /** Kabir Mathur, an Admin of the same organization. */
  admin: Account;
  /** Ramesh Gurjar, a Driver of the same organization. */
  driver: Account;
  /** Opens the deep link `path` on a device of its own, signed in as `user` unless that is null. */
  openPage: (user: User | null, path: string, storageItems?: Record<string, string>) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  owner: async ({}, provide) => {
    const person = { email: createEmail(), name: 'Meera Shah', phone: '+91 98290 41120' };
    await provide(
      await createOwner(backend, person, { name: 'Aravalli Tours', currency: 'INR', timezone: 'Asia/Kolkata' }),
    );
  },
  admin: async ({ owner }, provide) => provide(await addMember(owner, 'admin', 'Kabir Mathur')),
  driver: async ({ owner }, provide) => provide(await addMember(owner, 'driver', 'Ramesh Gurjar')),
  openPage: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (user, path, storageItems) => {
      const context = await browser.newContext({ storageState: buildStorageState(user?.token, storageItems) });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
