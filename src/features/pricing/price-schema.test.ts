import { en } from '@/locales/en';

import { parseLivePrice } from './live-price';
import { createPriceSchema } from './price-schema';
import vectors from '../../../server/internal/pricing/testdata/price-vectors.json';

const schema = createPriceSchema(en);

function buildValues({ items, discount, tax_pct }) {
  return { items: items.map((line) => ({ description: 'Sedan', ...line })), discount, tax_pct };
}

describe('createPriceSchema', () => {
  it.each(vectors.valid)('accepts what the server accepts: $name', (vector) => {
    expect(schema.safeParse(buildValues(vector)).success).toBe(true);
  });

  it.each(vectors.invalid)('names the field that the server names: $name', (vector) => {
    const paths = schema.safeParse(buildValues(vector)).error?.issues.map(({ path }) => path.join('.'));

    expect(paths).toEqual([vector.field.replace(/\[(\d+)\]/, '.$1')]);
  });

  it('reads amounts as people type them, and a blank discount or tax as zero', () => {
    const values = buildValues({ items: [{ qty: '२', rate: ' ₹ 1,50,000 ' }], discount: '', tax_pct: ' ' });

    expect(schema.parse(values)).toEqual(
      buildValues({ items: [{ qty: '2', rate: '150000' }], discount: '0', tax_pct: '0' }),
    );
  });
});

describe('parseLivePrice', () => {
  it('counts an unfinished line as zero', () => {
    const price = parseLivePrice(buildValues({ items: [{ qty: '1', rate: '' }], discount: '', tax_pct: '5' }));

    expect(price).toEqual({ items: [{ qty: '1', rate: '0' }], discount: '0', tax_pct: '5' });
  });

  it.each([
    ['an ambiguous rate', { items: [{ qty: '1', rate: '1,5' }], discount: '', tax_pct: '' }],
    ['a discount above the subtotal', { items: [{ qty: '1', rate: '100' }], discount: '101', tax_pct: '' }],
    ['a tax above 100%', { items: [{ qty: '1', rate: '100' }], discount: '', tax_pct: '101' }],
  ])('gives no price for %s', (_, values) => {
    expect(parseLivePrice(buildValues(values))).toBeNull();
  });
});
