import { buildEntry, buildTrip } from '@test/builders';
import { buildDocumentContext, extractText } from '@test/documents';

import { buildTripSheetPdf } from './trip-sheet-pdf';

const context = buildDocumentContext();
const trip = buildTrip({
  status: 'completed',
  started_at: '2027-01-10T02:04:00.000Z',
  ended_at: '2027-01-10T12:30:00.000Z',
  start_odo: 40_010,
  end_odo: 40_310,
  distance_km: 300,
});

it('prints the actual times, the readings and the distance', () => {
  const text = extractText(buildTripSheetPdf(context, trip, []));

  expect(text).toContain('Jaipur Airport 10 Jan 2027, 7:34 am');
  expect(text).toContain('Start odometer 40,010 km End odometer 40,310 km Distance 300 km');
});

it('lists checkpoints, payments and refunds', () => {
  const entries = [
    buildEntry({ type: 'checkpoint', place: 'Fatehpur Sikri', odometer: 40_215 }),
    buildEntry({ type: 'payment', method: 'upi', amount: '3500.00' }),
    buildEntry({ type: 'refund', method: 'cash', amount: '350.00' }),
  ];

  const text = extractText(buildTripSheetPdf(context, trip, entries));

  expect(text).toMatch(/Fatehpur Sikri 40,215 km .* UPI ₹3,500.00 .* Refund \(Cash\) −₹350.00/);
});

it('prints no expense, note or voided entry', () => {
  const internalEntries = [
    buildEntry({ type: 'expense', category: 'fuel', amount: '2000.00' }),
    buildEntry({ type: 'note', text: 'Guest was rude' }),
    buildEntry({ type: 'payment', method: 'cash', amount: '999.00', voided: true }),
  ];

  expect(buildTripSheetPdf(context, { ...trip, expense_amount: '2000.00' }, internalEntries)).toEqual(
    buildTripSheetPdf(context, trip, []),
  );
});

it('draws the guest’s signature', () => {
  expect(buildTripSheetPdf(context, { ...trip, signature: 'M10 20L30 40' }, []).html).toContain('d="M10 20L30 40"');
});
