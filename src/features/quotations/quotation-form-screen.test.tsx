import { screen } from '@testing-library/react-native';

import { addLine, fillRoute } from '@test/booking-form';
import { createApiError, createFakeApi, createNetworkError } from '@test/fake-api';
import { installBookingDefaults } from '@test/fake-api/bookings';
import { buildCustomer, installCustomers } from '@test/fake-api/customers';
import { buildQuotation, installQuotations } from '@test/fake-api/quotations';
import { setOnline } from '@test/network';
import { flushEffects, renderApp } from '@test/render-app';
import { fillField, pickDate, pressButton } from '@test/user-actions';

const CUSTOMER = buildCustomer();

function renderForm(pathSuffix = '', quotations = []) {
  const api = createFakeApi();
  installCustomers(api, [CUSTOMER, buildCustomer({ name: 'Old Fort Travels', archived: true })]);
  installQuotations(api, quotations);
  installBookingDefaults(api, { tax_pct: '5', recent_places: ['Amer Fort', 'Pushkar'] });
  return renderApp(`/quotations/form${pathSuffix}`, { api });
}

async function renderFilledForm() {
  const app = await renderForm(`?customerId=${CUSTOMER.id}`);
  await fillRoute();
  await addLine('SUV with driver, per day', '2', '1,500');
  return app;
}

describe('a new quotation', () => {
  it('saves a draft with the last-used tax rate, in the time zone of the organization', async () => {
    const { api } = await renderFilledForm();

    await pressButton('Save draft');

    await screen.findByText('Quotation saved');
    expect(api.getRequests('post', '/quotations')[0].body).toEqual({
      client_id: expect.any(String),
      customer_id: CUSTOMER.id,
      pickup: 'Jaipur Airport',
      drop: 'Agra',
      start_at: '2099-01-20T03:30:00.000Z',
      end_at: '2099-01-20T11:30:00.000Z',
      vehicle_type: '',
      pax: 5,
      items: [{ description: 'SUV with driver, per day', qty: '2', rate: '1500' }],
      discount: '0',
      tax_pct: '5',
      valid_until: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    });
  });

  it('saves and marks sent in one step', async () => {
    await renderFilledForm();

    await pressButton('Mark sent');

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('opens the saved draft when marking it sent fails', async () => {
    const { api } = await renderFilledForm();
    api.on('post', '/quotations/{id}/status', () => Promise.reject(createNetworkError()));

    await pressButton('Mark sent');

    expect(await screen.findByText(/Saved as a draft, but not marked sent/)).toBeOnTheScreen();
    expect(await screen.findByText('Share PDF')).toBeOnTheScreen();
  });

  it.each(['Customer required', 'Pickup required', 'Start date and time required', 'Add at least one item'])(
    'reports "%s" when it is empty',
    async (message) => {
      await renderForm();

      await pressButton('Save draft');

      expect(await screen.findByText(message)).toBeOnTheScreen();
    },
  );

  it.each([
    ['The discount cannot be more than the subtotal', () => fillField('Discount', '3001')],
    ['The end must be after the start', () => pickDate('End time', '09:00')],
    ['A trip can last up to a year. Check the dates.', () => pickDate('End date', '2100-06-01')],
    ['Choose today or a later date', () => pickDate('Valid until', '2020-01-01')],
  ])('reports "%s"', async (message, enterInvalidValue) => {
    await renderFilledForm();

    await enterInvalidValue();
    await pressButton('Save draft');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('reports a customer who was archived meanwhile', async () => {
    const { api } = await renderFilledForm();
    api.on('post', '/quotations', () => Promise.reject(createApiError(409, 'customer_archived')));

    await pressButton('Save draft');

    expect(await screen.findByText(/This customer is archived/)).toBeOnTheScreen();
  });

  it('fills a place from the recent ones', async () => {
    await renderForm();
    await fillField('Drop', 'Agra');

    await fillField('Pickup', 'push');
    await pressButton('Pushkar');

    expect(screen.getByLabelText('Pickup')).toHaveDisplayValue('Pushkar');
  });
});

describe('the customer picker', () => {
  it('leaves out archived customers', async () => {
    await renderForm();

    await pressButton(/Choose a customer/);

    expect(await screen.findByText('Lotus Holidays')).toBeOnTheScreen();
    expect(screen.queryByText('Old Fort Travels')).toBeNull();
  });

  it('creates and chooses the customer who was searched for', async () => {
    await renderForm();
    await pressButton(/Choose a customer/);
    await fillField('Search name or phone', 'Hotel Amber View');

    await pressButton('New customer');
    await fillField('Phone', '9829012345');
    await pressButton('Save customer');

    expect(await screen.findByText('Hotel Amber View')).toBeOnTheScreen();
  });
});

describe('an existing quotation', () => {
  it('saves a change and keeps the status', async () => {
    const quotation = buildQuotation({ status: 'sent' });
    await renderForm(`/${quotation.id}`, [quotation]);

    await pressButton(/Jaipur Airport/);
    await fillField('Drop', 'Fatehpur Sikri');
    await pressButton('Save changes');

    await screen.findByText('Quotation saved');
    expect(quotation).toMatchObject({ drop: 'Fatehpur Sikri', status: 'sent' });
  });

  it.each([
    ['follows a refetch while it is unchanged', async () => undefined, '700'],
    ['keeps typed input through a refetch', () => fillField('Discount', '600'), '600'],
  ])('%s', async (_, editForm, expectedDiscount) => {
    const quotation = buildQuotation();
    await renderForm(`/${quotation.id}`, [quotation]);
    await editForm();

    quotation.discount = '700.00';
    setOnline(false);
    setOnline(true);
    await flushEffects();

    expect(screen.getByLabelText('Discount')).toHaveDisplayValue(expectedDiscount);
  });

  it('cannot be edited once accepted', async () => {
    const quotation = buildQuotation({ status: 'accepted' });

    await renderForm(`/${quotation.id}`, [quotation]);

    expect(await screen.findByText('This quotation cannot be edited')).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  it('saves as a new quotation with the same lines', async () => {
    const quotations = [buildQuotation({ status: 'rejected' })];
    await renderForm(`?duplicateId=${quotations[0].id}`, quotations);

    await pressButton('Save draft');

    await screen.findByText('Quotation saved');
    expect(quotations[1]).toMatchObject({ status: 'draft', items: [{ rate: '1500' }, { rate: '500' }] });
  });

  it('drops dates that have passed', async () => {
    const source = buildQuotation({ start_at: '2020-01-20T02:00:00.000Z', end_at: '2020-01-21T02:00:00.000Z' });

    await renderForm(`?duplicateId=${source.id}`, [source]);

    expect(await screen.findByLabelText('Start date: Date')).toBeOnTheScreen();
  });
});
