import { fireEvent, screen } from '@testing-library/react-native';

import { createApiError, createFakeApi } from '@test/fake-api';
import { buildCustomer, installCustomers } from '@test/fake-api/customers';
import { renderApp } from '@test/render-app';
import { fillField } from '@test/user-actions';

function renderCustomers(customers = []) {
  const api = createFakeApi();
  installCustomers(api, customers);
  return renderApp('/customers', { api });
}

it('prompts for the first customer', async () => {
  await renderCustomers();

  expect(await screen.findByText('No customers yet – add one')).toBeOnTheScreen();
});

it('tells a search without results from an empty list', async () => {
  await renderCustomers([buildCustomer()]);

  await fillField('Search name or phone', 'Amber');

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

it('lists archived customers apart from the others', async () => {
  await renderCustomers([buildCustomer(), buildCustomer({ name: 'Old Fort Travels', archived: true })]);
  await screen.findByText('Lotus Holidays');

  fireEvent.press(screen.getByRole('radio', { name: 'Archived' }));

  expect(await screen.findByText('Old Fort Travels')).toBeOnTheScreen();
  expect(screen.queryByText('Lotus Holidays')).toBeNull();
});

it('shows a failed load as an error, not as an empty list', async () => {
  const api = createFakeApi();
  api.on('get', '/customers', () => Promise.reject(createApiError(500, 'internal')));

  await renderApp('/customers', { api });

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});
