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
  ['41311', '41310', 'The trip started at 41,311\u00A0km. Enter that or more.'],
  ['4001', '41310', 'That makes the trip longer than 3,000\u00A0km. Check the reading.'],
  ['40010', '41310', 'That is the reading already recorded'],
  ['', '41310', 'Odometer required'],
  ['40010', '40310', undefined],
  ['4001', '4131', undefined],
])('checks readings corrected to %j and %j', (start_odo, end_odo, expected) => {
  const schema = createCorrectionSchema(text, format, { start_odo: 40_010, end_odo: 41_310 });

  expect(schema.safeParse({ start_odo, end_odo, reason: 'Misread' }).error?.issues[0]?.message).toBe(expected);
});

it('corrects only the start reading of a trip in progress', () => {
  const schema = createCorrectionSchema(text, format, { start_odo: 400_100, end_odo: null });

  const correction = schema.parse({ start_odo: '40010', end_odo: '', reason: 'Misread' });

  expect(correction).toEqual({ start_odo: 40_010, end_odo: null, reason: 'Misread' });
});

it.each([
  ['40,310', 300],
  ['403', null],
  ['', null],
])('calculates the distance from 40010 to the typed reading %j', (input, expected) => {
  expect(calculateDistanceKm(40_010, input)).toBe(expected);
});
