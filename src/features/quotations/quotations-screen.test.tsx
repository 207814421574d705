import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { buildQuotation, installQuotations } from '@test/fake-api/quotations';
import { renderApp } from '@test/render-app';

const QUOTATIONS = [
  buildQuotation({ number: 'Q-0001', status: 'sent' }),
  buildQuotation({ number: 'Q-0002', status: 'rejected' }),
];

function renderQuotations(path: string, quotations = QUOTATIONS) {
  const api = createFakeApi();
  installQuotations(api, quotations);
  return renderApp(path, { api });
}

it('prompts for the first quotation', async () => {
  await renderQuotations('/quotations', []);

  expect(await screen.findByText('No quotations yet')).toBeOnTheScreen();
});

it('filters by status', async () => {
  await renderQuotations('/quotations');

  fireEvent.press(await screen.findByRole('radio', { name: 'Rejected' }));

  expect(await screen.findByText(/Q-0002/)).toBeOnTheScreen();
  expect(screen.queryByText(/Q-0001/)).toBeNull();
});

it('opens on the open quotations from a link', async () => {
  await renderQuotations('/quotations?status=open');

  expect(await screen.findByText(/Q-0001/)).toBeOnTheScreen();
  expect(screen.queryByText(/Q-0002/)).toBeNull();
});

it('tells a filter without results from an empty list', async () => {
  await renderQuotations('/quotations?status=expired');

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});
