import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { createFakeApi } from '@test/fake-api';
import { buildCashBalance } from '@test/fake-api/cash';
import { renderApp } from '@test/render-app';

function renderDriverCash(summary: Partial<Schemas['CashSummary']>) {
  const api = createFakeApi();
  api.on('get', '/cash', () => ({ held_amount: '0.00', owed_amount: '0.00', members: [], ...summary }));
  return renderApp('/cash', { api });
}

describe('Driver cash', () => {
  it('shows who holds cash and who is owed, deactivated drivers included', async () => {
    const members = [
      buildCashBalance({ balance: '4150.00', status: 'deactivated' }),
      buildCashBalance({ name: 'Imran', balance: '-400.00' }),
    ];
    await renderDriverCash({ held_amount: '4150.00', owed_amount: '400.00', members });

    expect(await screen.findByText('₹4,150.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Ramesh Yadav/ })).toHaveTextContent(/Holds cash · Deactivated.*₹4,150/);
    expect(screen.getByRole('button', { name: /Imran/ })).toHaveTextContent(/Office owes.*−₹400/);
  });

  it('searches a long list by name', async () => {
    await renderDriverCash({
      members: [...Array.from({ length: 8 }, () => buildCashBalance()), buildCashBalance({ name: 'Imran' })],
    });

    fireEvent.changeText(await screen.findByLabelText('Search drivers'), ' imr');

    expect(await screen.findByText('Imran')).toBeOnTheScreen();
    expect(screen.queryByText('Ramesh Yadav')).toBeNull();
  });

  it('offers to add the first driver', async () => {
    await renderDriverCash({});

    expect(await screen.findByRole('button', { name: 'Add driver' })).toBeOnTheScreen();
  });
});
