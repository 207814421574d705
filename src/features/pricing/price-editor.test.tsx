import { fireEvent, screen } from '@testing-library/react-native';

import * as textModule from '@/components/ui/text';
import { addLine } from '@test/booking-form';
import { createFakeApi } from '@test/fake-api';
import { buildSavedRate, installBookingDefaults, installSavedRates } from '@test/fake-api/bookings';
import { buildQuotation, installQuotations } from '@test/fake-api/quotations';
import { flushEffects, renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

async function renderEditor({ quotation = buildQuotation(), savedRates = [] } = {}) {
  const api = createFakeApi();
  installQuotations(api, [quotation]);
  installBookingDefaults(api);
  installSavedRates(api, savedRates);
  await renderApp(`/quotations/form/${quotation.id}`, { api });
  await screen.findByText('Items');
  return api;
}

function buildLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => ({ description: `Leg ${index + 1}`, qty: '1', rate: '100' }));
}

afterEach(() => jest.restoreAllMocks());

it('updates the total as a line is typed', async () => {
  await renderEditor();

  await addLine('Extra km', '50', '12');

  expect(screen.getByText('₹3,780.00')).toBeOnTheScreen();
});

it('updates the total when a line is removed', async () => {
  await renderEditor();

  await pressButton(/Driver allowance/);
  await pressButton('Remove item 2');

  expect(await screen.findByText('₹2,625.00')).toBeOnTheScreen();
});

it('shows no total for an amount that it cannot read', async () => {
  await renderEditor();

  await fillField('Discount', '1,5');

  expect(screen.getByText('—')).toBeOnTheScreen();
});

it('keeps an unfinished line open when another is opened', async () => {
  await renderEditor();
  await addLine('Tolls', '1', '');

  await pressButton(/Driver allowance/);

  expect(screen.getByDisplayValue('Tolls')).toBeOnTheScreen();
});

it('stops offering new lines at the limit', async () => {
  await renderEditor({ quotation: buildQuotation({ items: buildLines(100) }) });

  expect(screen.queryByText('Add item')).toBeNull();
  expect(screen.getByText('A price holds up to 100 items.')).toBeOnTheScreen();
});

it('renders only the typed line and the totals of a 50-line quotation', async () => {
  await renderEditor({ quotation: buildQuotation({ items: buildLines(50), discount: '0', tax_pct: '0' }) });
  const textSpy = jest.spyOn(textModule, 'Text');
  fireEvent.press(screen.getByText('Leg 25'));
  // The first change also marks the form as changed, which renders the screen's frame once.
  await fillField('Rate', '2');
  await flushEffects();
  textSpy.mockClear();

  await fillField('Rate', '250');
  await flushEffects();

  const lineTexts = ['Description', 'Quantity', 'Rate', '₹', 'Keep as a rate', 'Done'];
  const totalTexts = ['Subtotal', 'Total', '₹5,150.00'];
  const renderedTexts = new Set(textSpy.mock.calls.map(([{ children }]) => children));
  expect(renderedTexts).toEqual(new Set([...lineTexts, ...totalTexts]));
});

describe('saved rates', () => {
  it('adds a line with one tap', async () => {
    await renderEditor({ savedRates: [buildSavedRate()] });

    await pressButton('Airport transfer · ₹1,200');

    expect(await screen.findByText('1 × ₹1,200')).toBeOnTheScreen();
  });

  it('raises the quantity of a line that has the rate', async () => {
    await renderEditor({ savedRates: [buildSavedRate({ description: 'Driver allowance', rate: '500.00' })] });

    await pressButton('Driver allowance · ₹500');

    expect(await screen.findByText('2 × ₹500')).toBeOnTheScreen();
  });

  it('keeps the rates of other vehicle types behind "All rates"', async () => {
    await renderEditor({ savedRates: [buildSavedRate({ description: 'Coach, per day', vehicle_type: 'Coach' })] });
    expect(screen.queryByText(/Coach, per day/)).toBeNull();

    await pressButton('All rates');
    await pressButton(/Coach, per day/);

    expect(await screen.findByText('1 × ₹1,200')).toBeOnTheScreen();
  });

  it('keeps a line as a rate', async () => {
    await renderEditor();

    await pressButton(/Driver allowance/);
    await pressButton('Keep as a rate');

    expect(await screen.findByText('Driver allowance · ₹500')).toBeOnTheScreen();
  });
});
