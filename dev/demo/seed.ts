import { seedCashTransfers } from './cash';
import { seedHistory } from './history';
import { OWNER } from './operator';
import { seedOrganization, type DemoOrganization } from './organization';
import { seedQuotations } from './quotations';
import { seedToday } from './today';
import type { Backend } from '../backend/backend';
import { executeSql } from '../backend/postgres';

export async function hasDemoData(backend: Backend): Promise<boolean> {
  return (await executeSql(backend.databaseUrl, 'SELECT FROM members WHERE email = $1', [OWNER.email])) > 0;
}

/** Creates the demo organization through the public API, with dates relative to now. */
export async function seedDemoData(backend: Backend): Promise<DemoOrganization> {
  const demo = await seedOrganization(backend);
  await seedHistory(demo);
  await seedCashTransfers(demo);
  await seedQuotations(demo);
  await seedToday(demo);
  return demo;
}
