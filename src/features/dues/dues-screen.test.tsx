import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeApi, createPage } from '@test/fake-api';
import { renderApp } from '@test/render-app';

const LOTUS = {
  customer_id: 'lotus',
  name: 'Lotus Holidays',
  phone: '+91 98765 43210',
  amount: '6300.00',
  trip_count: 2,
  due_since: '2020-01-11T05:00:00Z',
};

function renderDues(customers = [LOTUS]) {
  const api = createFakeApi();
  api.on('get', '/dues', () => ({
    amount: customers[0]?.amount ?? '0.00',
    trip_count: customers[0]?.trip_count ?? 0,
    ages: [
      { age: 'days_0_30', amount: '0.00', trip_count: 0 },
      { age: 'days_over_90', amount: '6300.00', trip_count: 2 },
    ],
  }));
  api.on('get', '/dues/customers', ({ query }) => createPage(query.age === 'days_0_30' ? [] : customers));
  return renderApp('/dues', { api });
}

describe('Dues', () => {
  it('shows the total and what each customer owes', async () => {
    await renderDues();

    expect(await screen.findByText('₹6,300.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Lotus Holidays/ })).toHaveTextContent(
      /2 trips · since 11 Jan 2020.*₹6,300/,
    );
  });

  it('calls a customer', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderDues();

    fireEvent.press(await screen.findByRole('button', { name: 'Call Lotus Holidays' }));

    expect(openUrl).toHaveBeenCalledWith('tel:+919876543210');
  });

  it('filters by age', async () => {
    await renderDues();

    fireEvent.press(await screen.findByRole('radio', { name: /0–30 days/ }));

    expect(await screen.findByText('No dues of this age')).toBeOnTheScreen();
  });

  it('says when nothing is due', async () => {
    await renderDues([]);

    expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
  });
});
