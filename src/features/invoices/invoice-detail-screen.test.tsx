import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { createFakeApi } from '@test/fake-api';
import { buildInvoice, CREDIT_NOTE, installInvoices } from '@test/fake-api/invoices';
import { renderApp } from '@test/render-app';

async function openInvoice(overrides: Partial<Schemas['Invoice']> = {}) {
  const api = createFakeApi();
  const invoice = buildInvoice(overrides);
  installInvoices(api, [invoice]);
  const app = await renderApp(`/invoices/${invoice.id}`, { api });
  await screen.findByText('Bill to');
  return app;
}

async function submitCreditNote(reason: string) {
  fireEvent.press(screen.getByText('Issue credit note'));
  fireEvent.changeText(await screen.findByLabelText('Reason'), reason);
  fireEvent.press(screen.getByRole('button', { name: 'Reverse invoice' }));
}

it('shows the taxes and the place of supply', async () => {
  await openInvoice();

  expect(screen.getByText('CGST 2.5%')).toBeOnTheScreen();
  expect(screen.getByText('Maharashtra (27)')).toBeOnTheScreen();
});

it.each([
  ['Share invoice', 'Tax-invoice-INV-26-27-00001.pdf'],
  ['Share credit note', 'Credit-note-CN-26-27-00001.pdf'],
])('"%s" shares %s', async (name, fileName) => {
  const { device } = await openInvoice({ credit_note: CREDIT_NOTE });

  fireEvent.press(screen.getByRole('button', { name }));

  await waitFor(() => expect(device.sharing.sharePdf).toHaveBeenCalledWith(expect.objectContaining({ fileName })));
});

it('needs a reason for a credit note', async () => {
  const { api } = await openInvoice();

  await submitCreditNote('  ');

  expect(await screen.findByText('Reason required')).toBeOnTheScreen();
  expect(api.getRequests('post', '/invoices/{id}/credit-note')).toEqual([]);
});

it('shows the credit note once it is issued', async () => {
  await openInvoice();

  await submitCreditNote('Wrong GSTIN');

  expect(await screen.findByText('Reversed by CN/26-27/00001 on 12 Jan 2027')).toBeOnTheScreen();
});

it('offers no second credit note', async () => {
  await openInvoice({ credit_note: CREDIT_NOTE });

  expect(screen.queryByText('Issue credit note')).toBeNull();
});
