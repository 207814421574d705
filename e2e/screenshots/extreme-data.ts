import { randomUUID } from 'node:crypto';

import { createOwner } from '../../dev/api/accounts';
import { addEntry, addHours } from '../../dev/api/trips';
import {
  addMember,
  createCompletedTrip,
  createCustomer,
  createEmail,
  createQuotation,
  createStartedTrip,
  createTrip,
  createVehicle,
} from '../support/builders';
import { backend } from '../support/environment';

/** Creates an organization with long names and amounts in crores, which strain the layouts. */
export async function seedExtremeOrganization() {
  const owner = await createOwner(
    backend,
    { email: createEmail(), name: 'Rajalakshmi Venkatasubramanian', phone: '+91 98290 41120' },
    { name: 'Shree Mahalakshmi International Tours and Travels Pvt Ltd', currency: 'INR', timezone: 'Asia/Kolkata' },
  );
  const driver = await addMember(owner, 'driver', 'Thiruvenkatam Ananthapadmanabhan Nair');
  const customer = await createCustomer(owner, {
    name: 'Rajasthan State Industrial Development and Investment Corporation',
    email: 'corporate.travel.administration@industrial-development.example.com',
  });
  const vehicle = await createVehicle(owner, { type: 'Luxury sleeper coach, multi-axle', seats: 45 });
  const booking = {
    customer_id: customer.id,
    pickup: 'Chhatrapati Shivaji Maharaj International Airport, Terminal 2',
    drop: 'Sree Padmanabhaswamy Temple, East Fort, Thiruvananthapuram',
    items: [{ description: 'Luxury sleeper coach with two drivers, per season', qty: '25', rate: '4987654.32' }],
  };
  const assigned = { ...booking, vehicle_id: vehicle.id };
  const planHours = (start: number, end: number) => ({
    start_at: addHours(Date.now(), start),
    end_at: addHours(Date.now(), end),
  });

  const dueTrip = await createCompletedTrip(owner, driver, { ...assigned, ...planHours(-2, -1) });
  await owner.api.post('/invoices', { body: { trip_id: dueTrip.id, client_id: randomUUID() } });
  const liveTrip = await createStartedTrip(owner, driver, booking);
  await addEntry(driver, liveTrip, { type: 'payment', method: 'cash', amount: '98765432.10' });
  await addEntry(driver, liveTrip, { type: 'expense', category: 'repair', amount: '12345678.90' });
  await addEntry(driver, liveTrip, { type: 'checkpoint', place: booking.drop });
  await createTrip(owner, { ...booking, ...planHours(2, 3) });
  const quotation = await createQuotation(owner, booking);

  return { owner, driver, customer, vehicle, quotation, dueTrip, liveTrip };
}
