/** The people and vehicles of the demo organization. All are invented. */

export const ORGANIZATION = { name: 'Desert Trail Tours', currency: 'INR', timezone: 'Asia/Kolkata' };

export const OWNER = { name: 'Meera Shekhawat', email: 'owner@example.com', phone: '+91 98290 41120' };
export const ADMIN = { name: 'Kabir Mathur', email: 'office@example.com', phone: '+91 98290 41121' };

export const DRIVERS = [
  { name: 'Ramesh Gurjar', email: 'ramesh@example.com', phone: '+91 94140 22817', licenceDaysLeft: 940 },
  { name: 'Imran Khan', email: 'imran@example.com', phone: '+91 97830 55642', licenceDaysLeft: 1420 },
  { name: 'Suresh Meena', email: 'suresh@example.com', phone: '+91 96020 78310', licenceDaysLeft: 19 },
  { name: 'Harpreet Singh', email: 'harpreet@example.com', phone: '+91 99280 13495', licenceDaysLeft: 610 },
  { name: 'Gopal Saini', email: 'gopal@example.com', phone: '+91 93510 60274', licenceDaysLeft: 2100 },
];

export const DEMO_LOGINS = [
  { role: 'Owner', email: OWNER.email },
  { role: 'Admin', email: ADMIN.email },
  ...DRIVERS.map(({ email }) => ({ role: 'Driver', email })),
];

/** The driver at each index usually drives the vehicle at that index; the last vehicle is a spare. */
export const VEHICLES = [
  { reg_no: 'RJ 14 TA 4821', type: 'SUV', seats: 7, odometer_km: 84210 },
  { reg_no: 'RJ 14 PC 0907', type: 'Van', seats: 12, odometer_km: 126480 },
  { reg_no: 'RJ 45 TB 3310', type: 'Sedan', seats: 4, odometer_km: 52930 },
  { reg_no: 'RJ 14 TC 7752', type: 'Sedan', seats: 4, odometer_km: 38115 },
  { reg_no: 'RJ 14 PD 1188', type: 'Coach', seats: 27, odometer_km: 171640 },
  { reg_no: 'RJ 45 TA 6034', type: 'SUV', seats: 6, odometer_km: 21375 },
];

export const BUSINESS_PROFILE = {
  address: '18 Sansar Chandra Road\nJaipur 302001',
  phone: '+91 141 236 4410',
  gstin: '08AAKFD4821M1Z5',
  state_code: '08',
  upi_address: 'deserttrail@example',
  default_tax_pct: '5',
  terms:
    'Distance is counted from our garage and back.\nParking and entry tickets are extra.\nPayment is due within 15 days.',
};
