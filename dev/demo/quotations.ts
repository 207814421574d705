import { toInstant } from '@/lib/time-zone';

import { ORGANIZATION } from './operator';
import { getDateInDays, pickItem, type DemoOrganization } from './organization';
import { ROUTES } from './routes';
import { buildBooking } from './trip-steps';

type Step = 'sent' | 'accepted' | 'rejected' | 'converted';

const QUOTATIONS: { steps: Step[]; validDayCount: number }[] = [
  { steps: [], validDayCount: -3 },
  { steps: ['sent', 'rejected'], validDayCount: 2 },
  { steps: ['sent', 'accepted', 'converted'], validDayCount: 4 },
  { steps: ['sent', 'accepted'], validDayCount: 5 },
  { steps: ['sent'], validDayCount: 1 },
  { steps: ['sent'], validDayCount: 1 },
  { steps: ['sent'], validDayCount: 7 },
  { steps: [], validDayCount: 7 },
  { steps: [], validDayCount: 9 },
];

export async function seedQuotations(demo: DemoOrganization): Promise<void> {
  const { api } = demo.admin;
  for (const [index, { steps, validDayCount }] of QUOTATIONS.entries()) {
    const startAt = toInstant(getDateInDays(10 + index * 2), '07:30', ORGANIZATION.timezone);
    const booking = buildBooking(demo, {
      route: pickItem(ROUTES, index),
      startAt,
      fleetIndex: index,
      customerIndex: index * 3,
    });
    const { id } = await api.post('/quotations', { body: { ...booking, valid_until: getDateInDays(validDayCount) } });
    for (const step of steps) {
      if (step === 'converted') await api.post('/quotations/{id}/convert', { path: { id }, body: {} });
      else await api.post('/quotations/{id}/status', { path: { id }, body: { status: step } });
    }
  }
}
