import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { installOrganization } from '@test/fake-api/account';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

function renderBusinessProfile(organization) {
  const api = createFakeApi({ organization });
  installOrganization(api);
  return renderApp('/settings/business', { api });
}

it('saves a GSTIN with the state that it names', async () => {
  const { api } = await renderBusinessProfile();

  await fillField('GSTIN', '27 aapfu0939f1zv');
  await pressButton('Save');

  expect(api.getRequests('patch', '/organization')[0].body).toEqual({ gstin: '27AAPFU0939F1ZV', state_code: '27' });
});

it.each([
  ['GSTIN', '22AAAAA0000A1Z5', /This GSTIN is not valid/],
  ['UPI ID', 'desert trail', /Enter a UPI ID/],
  ['Default tax', '101', 'Enter 100 or less'],
])('refuses the %s %j', async (label, input, expectedMessage) => {
  const { api } = await renderBusinessProfile();

  await fillField(label, input);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests('patch', '/organization')).toEqual([]);
});

it('refuses a state other than that of the GSTIN', async () => {
  await renderBusinessProfile({ gstin: '27AAPFU0939F1ZV', state_code: '27' });

  await pressButton('State: Maharashtra');
  await fillField('Search', 'goa');
  await pressButton(/^Goa/);
  await pressButton('Save');

  expect(await screen.findByText('This GSTIN is registered in Maharashtra')).toBeOnTheScreen();
});

it('clears an emptied field', async () => {
  const { api } = await renderBusinessProfile({ upi_address: 'desert@okbank' });

  await fillField('UPI ID', '');
  await pressButton('Save');

  expect(api.organization.upi_address).toBe('');
});

it('has no GST or UPI fields for another currency', async () => {
  await renderBusinessProfile({ currency: 'USD' });

  expect(await screen.findByLabelText('Address')).toBeOnTheScreen();
  expect(screen.queryByText(/GST|UPI|State/)).toBeNull();
});
