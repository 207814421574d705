import { createFormatter } from '@/lib/formatter';
import { catalogs } from '@/locales/catalogs';

import {
  calculateDistanceKm,
  createCorrectionSchema,
  createEndOdometerSchema,
  createStartOdometerSchema,
} from './odometer-rules';

const text = catalogs.en;
const format = createFormatter({ currency: 'INR', timeZone: 'Asia/Kolkata', text });

it.each([
  ['39999', false],
  ['40,000', true],
])('checks the start reading %s against a vehicle at 40000', (input, expected) => {
  expect(createStartOdometerSchema(text, format, 40_000).safeParse(input).success).toBe(expected);
});

it.each([
  ['40009', false],
  ['40010', true],
  ['43010', true],
  ['43011', false],
])('checks the end reading %s against a start at 40010', (input, expected) => {
  expect(createEndOdometerSchema(text, format, 40_010).safeParse(input).success).toBe(expected);
});

it.each([
  ['start', '41311', 'The trip ended at 41,310\u00A0km. Enter that or less.'],
  ['start', '4001', 'That makes the trip longer than 3,000\u00A0km. Check the reading.'],
  ['end', '41310', 'That is the reading already recorded'],
  ['end', '40310', undefined],
] as const)('checks a %s reading corrected to %s', (reading, input, expected) => {
  const schema = createCorrectionSchema(text, format, { start_odo: 40_010, end_odo: 41_310 }, reading);

  expect(schema.safeParse(input).error?.issues[0]?.message).toBe(expected);
});

it.each([
  ['40,310', 300],
  ['403', null],
  ['', null],
])('calculates the distance from 40010 to the typed reading %j', (input, expected) => {
  expect(calculateDistanceKm(40_010, input)).toBe(expected);
});
