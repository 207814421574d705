import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { buildCustomer, installCustomers } from '@test/fake-api/customers';
import { setOnline } from '@test/network';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

function renderForm({ customers = [], customerId = '', currency = 'INR' } = {}) {
  const api = createFakeApi({ organization: { currency } });
  installCustomers(api, customers);
  return renderApp(`/customers/form/${customerId}`, { api });
}

async function fillContact() {
  await fillField('Name', ' Hotel Amber View ');
  await fillField('Phone', '98765-43210');
}

it('blocks saving without a phone', async () => {
  const { api } = await renderForm();

  await fillField('Name', 'Hotel Amber View');
  await pressButton('Save customer');

  expect(await screen.findByText('Phone required')).toBeOnTheScreen();
  expect(api.getRequests('post', '/customers')).toEqual([]);
});

it('warns of a repeated phone number and still saves', async () => {
  const customers = [buildCustomer()];
  await renderForm({ customers });

  await fillContact();
  await screen.findByText('Lotus Holidays has this number too');
  await pressButton('Save customer');

  await screen.findByText('Customer saved');
  expect(customers[1]).toMatchObject({ name: 'Hotel Amber View', phone: '98765-43210', email: null });
});

it('takes the state from a valid GSTIN', async () => {
  await renderForm();

  await fillField('GSTIN (optional)', '27aapfu0939f1zv');

  expect(await screen.findByText('Maharashtra')).toBeOnTheScreen();
});

it('asks for a plain tax ID and no state outside India', async () => {
  await renderForm({ currency: 'USD' });

  expect(await screen.findByLabelText('Tax ID (optional)')).toBeOnTheScreen();
  expect(screen.queryByText('State')).toBeNull();
});

it('clears an e-mail address that was emptied', async () => {
  const customer = buildCustomer({ email: 'desk@example.com' });
  await renderForm({ customers: [customer], customerId: customer.id });

  await fillField('E-mail (optional)', '');
  await pressButton('Save customer');

  await screen.findByText('Customer saved');
  expect(customer.email).toBeNull();
});

it('keeps the input when saving offline', async () => {
  await renderForm();
  await fillContact();
  setOnline(false);

  await pressButton('Save customer');

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('98765-43210')).toBeOnTheScreen();
});

it('asks before discarding input', async () => {
  await renderForm();
  await fillContact();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
