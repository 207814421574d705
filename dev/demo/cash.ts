import { randomUUID } from 'node:crypto';

import type { DemoOrganization } from './organization';

/** Settles each driver's cash from the history down to a small float, then hands out an advance for the day. */
export async function seedCashTransfers({ admin: { api } }: DemoOrganization): Promise<void> {
  const { members } = await api.get('/cash');
  for (const { member_id, balance } of members) {
    const handoverAmount = Math.floor(Number(balance) / 500) * 500;
    if (handoverAmount > 0) {
      await api.post('/cash/transfers', {
        body: { client_id: randomUUID(), member_id, type: 'handover', amount: String(handoverAmount) },
      });
    }
    const advanceAmount = 3000 - Math.min(handoverAmount, 0);
    await api.post('/cash/transfers', {
      body: {
        client_id: randomUUID(),
        member_id,
        type: 'driver_advance',
        amount: String(advanceAmount),
        note: 'Tolls and meals this week',
      },
    });
  }
}
