import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildStartedTrip, buildTrip } from '@test/builders';
import { setOnline } from '@test/network';
import { flushEffects } from '@test/render-app';
import { findEntryRow, renderDriverTrip, renderTrip } from '@test/render-trip';
import { fillField, pressButton } from '@test/user-actions';

async function waitForEntry(store) {
  await waitFor(() => expect(store.entries).toHaveLength(1));
  return store.entries[0];
}

async function fillExpense(amount) {
  await pressButton('Add expense');
  await fillField('Amount (₹)', amount);
}

/** Returns the function that restores the storage. */
function failStorageWrites() {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('database or disk is full'));
  return () => setItem.mockImplementation(storeItem);
}

describe('an expense', () => {
  it('is fuel from the driver’s cash unless they choose otherwise', async () => {
    const { api, store } = await renderDriverTrip(buildStartedTrip());

    await fillExpense('₹ 2,000');
    await pressButton('Save expense');

    expect(await waitForEntry(store)).toMatchObject({
      category: 'fuel',
      amount: '2000',
      cash_member_id: api.member.id,
    });
  });

  it('leaves the driver’s cash alone when the company paid', async () => {
    const { api, store } = await renderDriverTrip(buildStartedTrip());

    await fillExpense('120');
    await pressButton('Office', 'radio');
    await pressButton('Save expense');

    await waitForEntry(store);
    expect(api.getRequests('post', '/trips/{id}/entries')[0].body.cash_member_id).toBeNull();
  });

  it('is refused with an ambiguous amount', async () => {
    const { store } = await renderDriverTrip(buildStartedTrip());

    await fillExpense('1,5');
    await pressButton('Save expense');

    expect(await screen.findByText(/Check the commas/)).toBeOnTheScreen();
    expect(store.entries).toEqual([]);
  });

  it('shows on the timeline as pending while offline', async () => {
    await renderDriverTrip(buildStartedTrip());
    setOnline(false);

    await fillExpense('2000');
    await pressButton('Save expense');

    expect(await screen.findByText('Pending sync (1)')).toBeOnTheScreen();
    expect((await findEntryRow('−₹2,000')).getByRole('img')).toBeOnTheScreen();
  });

  it('is saved once when two taps arrive before the button shows progress', async () => {
    const { store } = await renderDriverTrip(buildStartedTrip());
    await fillExpense('2000');
    const saveButton = screen.getByRole('button', { name: 'Save expense' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushEffects();

    expect(store.entries).toHaveLength(1);
  });

  it('can be saved again after the phone could not store it', async () => {
    const { store } = await renderDriverTrip(buildStartedTrip());
    await fillExpense('2000');
    const restoreStorage = failStorageWrites();
    await pressButton('Save expense');
    restoreStorage();

    await pressButton('Save expense');

    expect(await waitForEntry(store)).toMatchObject({ amount: '2000' });
  });

  it('stays in the form when the phone cannot store it', async () => {
    await renderDriverTrip(buildStartedTrip());
    await fillExpense('2000');
    const restoreStorage = failStorageWrites();

    await pressButton('Save expense');

    expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount (₹)')).toHaveDisplayValue('2000');
    restoreStorage();
  });

  it('asks before a typed amount is discarded', async () => {
    await renderDriverTrip(buildStartedTrip());
    await fillExpense('2000');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a payment', () => {
  it('starts from the balance due', async () => {
    await renderDriverTrip(buildStartedTrip({ paid_amount: '1000.00', balance_due: '2150.00' }));

    await pressButton('Record payment');

    expect(await screen.findByLabelText('Amount (₹)')).toHaveDisplayValue('2150');
  });

  it('says when it exceeds the balance', async () => {
    await renderDriverTrip(buildStartedTrip());

    await pressButton('Record payment');
    await fillField('Amount (₹)', '3200');

    expect(screen.getByText('₹50.00 more than is due, kept as credit')).toBeOnTheScreen();
  });

  it('can be a prepayment that the office credits to the driver’s cash', async () => {
    const trip = buildTrip();
    const { store } = await renderTrip(trip);

    await pressButton('Record payment');
    await pressButton('Ramesh Yadav', 'radio');
    await pressButton('Save payment');

    expect(await waitForEntry(store)).toMatchObject({
      type: 'payment',
      method: 'cash',
      cash_member_id: trip.driver_id,
    });
  });
});

it('requires the place of a checkpoint', async () => {
  await renderDriverTrip(buildStartedTrip());

  await pressButton('Add checkpoint');
  await pressButton('Save checkpoint');

  expect(await screen.findByText('Place required')).toBeOnTheScreen();
});

it('saves an odometer reading from the note sheet', async () => {
  const { store } = await renderDriverTrip(buildStartedTrip());

  await pressButton('Add note');
  await pressButton('Odometer', 'radio');
  await fillField('Odometer (km)', '40,215');
  await pressButton('Save reading');

  expect(await waitForEntry(store)).toMatchObject({ type: 'odometer', odometer: 40_215 });
});

it('requires the photo of a photo entry', async () => {
  await renderDriverTrip(buildStartedTrip());

  await pressButton('Add note');
  await pressButton('Photo', 'radio');
  await pressButton('Save photo');

  expect(await screen.findByText('Take or choose a photo')).toBeOnTheScreen();
});

it('offers a driver no backdating', async () => {
  await renderDriverTrip(buildStartedTrip());

  await fillExpense('100');

  expect(screen.queryByText('This happened earlier')).toBeNull();
});
