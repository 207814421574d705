import type { Schemas } from '@/api/types';
import { getLocalDate } from '@/lib/time-zone';

import type { FakeApi } from '.';

type Dashboard = Schemas['Dashboard'];
type DashboardOverrides = { [Section in keyof Dashboard]?: Partial<Dashboard[Section]> };

/** Serves the dashboard of an empty organization. Each section of `overrides` is merged into its default. */
export function installDashboard(api: FakeApi, overrides: DashboardOverrides = {}) {
  const dashboard: Dashboard = {
    date: overrides.date ?? getLocalDate(Date.now(), api.organization.timezone),
    today: { unassigned: 0, scheduled: 0, in_progress: 0, completed: 0, closed: 0, cancelled: 0, ...overrides.today },
    month: { revenue: '0.00', expenses: '0.00', net: '0.00', ...overrides.month },
    recent_days: [],
    quotations: { open_count: 0, accepted_count: 0, expiring_count: 0, ...overrides.quotations },
    attention: {
      unassigned: { trip_count: 0 },
      overdue: { trip_count: 0 },
      unclosed: { trip_count: 0 },
      due_amount: '0.00',
      rejected_count: 0,
      expiring_documents: [],
      ...overrides.attention,
    },
    first_steps: {
      has_vehicle: false,
      has_driver: false,
      has_customer: false,
      has_booking: false,
      ...overrides.first_steps,
    },
  };
  api.on('get', '/dashboard', () => dashboard);
  return dashboard;
}
