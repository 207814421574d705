import { calculateTotals } from './pricing';
import vectors from '../../server/internal/pricing/testdata/price-vectors.json';

it.each(vectors.valid)('matches the server: $name', ({ subtotal, tax, total, ...price }) => {
  expect(calculateTotals(price)).toEqual({ subtotal, tax, total });
});
