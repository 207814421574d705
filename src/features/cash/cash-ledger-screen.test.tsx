import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { buildCashBalance, buildMovement, installCashLedger } from '@test/fake-api/cash';
import { flushEffects, renderApp } from '@test/render-app';

async function renderLedger() {
  const api = createFakeApi();
  const member = buildCashBalance();
  const movements = [buildMovement()];
  installCashLedger(api, member, movements);
  await renderApp(`/cash/${member.member_id}`, { api });
  await screen.findByText('₹3,000.00');
  return { api, movements };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushEffects();
}

describe('Cash ledger', () => {
  it('records an advance typed with a comma', async () => {
    await renderLedger();

    await pressButton('Give advance');
    fireEvent.changeText(await screen.findByLabelText('Amount (₹)'), '1,500');
    expect(screen.getByText('Cash held after this: ₹4,500.00')).toBeOnTheScreen();
    await pressButton('Save advance');

    expect(await screen.findByText('₹4,500.00')).toBeOnTheScreen();
  });

  it('offers the whole balance as the handover', async () => {
    await renderLedger();

    await pressButton('Receive cash');
    await pressButton('Save handover');

    expect(await screen.findByText('Handed to office')).toBeOnTheScreen();
    expect(screen.getByText('₹0.00')).toBeOnTheScreen();
  });

  it('stores one handover when its response is lost and it is sent again', async () => {
    const { api, movements } = await renderLedger();
    api.loseNextResponse('post', '/cash/transfers');

    await pressButton('Receive cash');
    await pressButton('Save handover');
    await pressButton('Save handover');

    expect(await screen.findByText('Handover recorded')).toBeOnTheScreen();
    expect(api.getRequests('post', '/cash/transfers')).toHaveLength(2);
    expect(movements).toHaveLength(2);
  });

  it('needs a reason for an adjustment', async () => {
    const { api } = await renderLedger();

    await pressButton('Adjust balance');
    fireEvent.changeText(await screen.findByLabelText('Amount (₹)'), '50');
    await pressButton('Save adjustment');

    expect(await screen.findByText('Reason required')).toBeOnTheScreen();
    expect(api.getRequests('post', '/cash/transfers')).toEqual([]);
  });

  it('says that the office owes once an adjustment takes the balance below zero', async () => {
    await renderLedger();

    await pressButton('Adjust balance');
    fireEvent.changeText(await screen.findByLabelText('Amount (₹)'), '3400');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Fuel on a closed trip');
    await pressButton('Save adjustment');

    expect(await screen.findByText('Office owes')).toBeOnTheScreen();
    expect(screen.getByText('₹400.00')).toBeOnTheScreen();
  });

  it('voids a transfer and keeps it in the ledger', async () => {
    await renderLedger();

    fireEvent.press(screen.getByText('Advance from office'));
    fireEvent.press(await screen.findByRole('radio', { name: 'Wrong driver' }));
    await pressButton('Void record');

    expect(await screen.findByText('Voided: Wrong driver')).toBeOnTheScreen();
    expect(screen.getByText('₹0.00')).toBeOnTheScreen();
  });
});
