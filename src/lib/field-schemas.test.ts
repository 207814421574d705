import { catalogs } from '@/locales/catalogs';

import {
  allowBlank,
  createDecimalSchema,
  createEmailSchema,
  createIntegerSchema,
  createPhoneSchema,
} from './field-schemas';

const text = catalogs.en;
const range = { required: 'Required', max: 1000 };

function getMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

it.each([
  ['', 'Required'],
  ['0', 'Enter more than 0'],
  ['1,000.01', 'Enter 1000 or less'],
  ['1.005', 'Use at most two decimal places'],
])('rejects the decimal %j with %j', (input, expected) => {
  expect(getMessage(createDecimalSchema(text, range), input)).toBe(expected);
});

it('rejects a fraction in an integer field', () => {
  expect(getMessage(createIntegerSchema(text, range), '1.5')).toBe('Enter a whole number');
});

it('trims and lower-cases an e-mail address', () => {
  expect(createEmailSchema(text).parse(' Office@Example.com ')).toBe('office@example.com');
});

it('accepts a phone number copied from a contact card', () => {
  expect(createPhoneSchema(text).parse('\u202A+91 98765 43210\u202C')).toBe('+91 98765 43210');
});

it('asks for a missing phone number', () => {
  expect(getMessage(createPhoneSchema(text), ' ')).toBe('Phone required');
});

it('turns a blank optional field into null', () => {
  expect(allowBlank(createEmailSchema(text)).parse('  ')).toBeNull();
});
