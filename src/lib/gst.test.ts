import { en } from '@/locales/en';

import { createGstinSchema, getStateName } from './gst';

const schema = createGstinSchema(en);

function getErrorMessage(input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe('createGstinSchema', () => {
  it.each(['27AAPFU0939F1ZV', '29AAGCB7383J1Z4'])('accepts %s', (gstin) => {
    expect(schema.parse(gstin)).toBe(gstin);
  });

  it('normalizes case, spaces and hyphens', () => {
    expect(schema.parse(' 27-aapfu 0939f-1zv ')).toBe('27AAPFU0939F1ZV');
  });

  it('rejects a wrong check character', () => {
    expect(getErrorMessage('22AAAAA0000A1Z5')).toBe(en.settings.gstinInvalid);
  });

  it('rejects an unknown state code with every check character', () => {
    const messages = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((last) =>
      getErrorMessage(`50AAPFU0939F1Z${last}`),
    );

    expect(new Set(messages)).toEqual(new Set([en.settings.gstinInvalid]));
  });

  it('names the length when a character is missing', () => {
    expect(getErrorMessage('27AAPFU0939F1Z')).toBe(en.settings.gstinLength);
  });
});

describe('getStateName', () => {
  it('returns the name of a state code', () => {
    expect(getStateName(en, '08')).toBe('Rajasthan');
  });

  it('returns undefined for an empty state code', () => {
    expect(getStateName(en, '')).toBeUndefined();
  });
});
