import { screen } from '@testing-library/react-native';

import { updatePreferences, usePreferences } from '@/lib/preferences';
import { buildStartedTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { addMembership } from '@test/fake-api/account';
import { installTripStore } from '@test/fake-api/trip-store';
import { setOnline } from '@test/network';
import { buildPaymentItem, storeOutboxItems } from '@test/outbox-builders';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

let api;

beforeEach(() => {
  api = createFakeApi({ role: 'driver' });
  updatePreferences({ theme: 'system' });
});

function storePendingPayment() {
  setOnline(false);
  return storeOutboxItems(api.member, [buildPaymentItem(buildStartedTrip({ driver_id: api.member.id }))]);
}

describe('details', () => {
  it('shows the saved name and phone', async () => {
    await renderApp('/profile', { api });

    await pressButton(/Ramesh Yadav/);
    await fillField('Name', 'Ramesh Kumar');
    await fillField('Phone', '98290 22222');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Ramesh Kumar/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /98290 22222/ })).toBeOnTheScreen();
  });

  it('keeps the typed name when saving needs a connection', async () => {
    await renderApp('/profile', { api });
    await pressButton(/Ramesh Yadav/);
    await fillField('Name', 'Ramesh Kumar');
    setOnline(false);

    await pressButton('Save');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramesh Kumar');
  });
});

it('changes the theme', async () => {
  await renderApp('/profile', { api });

  await pressButton(/^Theme/);
  await pressButton('Dark');

  expect(usePreferences.getState().theme).toBe('dark');
});

describe('location sharing', () => {
  it('is offered to a Driver', async () => {
    await renderApp('/profile', { api });

    expect(await screen.findByText('Share location')).toBeOnTheScreen();
  });

  it('is not offered to an Admin who does not drive', async () => {
    await renderApp('/profile', { api: createFakeApi({ role: 'admin' }) });
    await screen.findByText('Theme');

    expect(screen.queryByText('Share location')).toBeNull();
  });
});

describe('sign-out', () => {
  it('returns to sign-in after confirmation', async () => {
    await renderApp('/profile', { api });

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('warns about pending items', async () => {
    await storePendingPayment();
    await renderApp('/profile', { api });

    await pressButton('Sign out');

    expect(await screen.findByText('Sign out with 1 item not sent?')).toBeOnTheScreen();
  });
});

describe('switching organization', () => {
  beforeEach(() => addMembership(api, 'Pink City Cabs'));

  it('opens the chosen organization', async () => {
    await renderApp('/profile', { api });

    await pressButton(/^Switch organization/);
    await pressButton(/Pink City Cabs/);
    await pressButton('Profile', 'tab');

    expect(await screen.findByText('Driver at Pink City Cabs')).toBeOnTheScreen();
  });

  it('is refused while items are pending', async () => {
    await storePendingPayment();
    await renderApp('/profile', { api });

    await pressButton(/^Switch organization/);

    expect(await screen.findByText(/Send or discard your pending items/)).toBeOnTheScreen();
    expect(screen.queryByText('Pink City Cabs')).toBeNull();
  });

  it('is refused during a trip', async () => {
    installTripStore(api, [buildStartedTrip({ driver_id: api.member.id })]);
    await renderApp('/profile', { api });

    await pressButton(/^Switch organization/);

    expect(await screen.findByText('End trip T-0001 before you switch.')).toBeOnTheScreen();
  });
});
