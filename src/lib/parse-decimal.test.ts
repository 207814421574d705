import { formatMoney } from './format-number';
import { parseDecimal } from './parse-decimal';

/** A linear congruential generator, so a failure repeats. */
function createRandom(seed) {
  let state = seed;
  return (limit) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

describe('parseDecimal', () => {
  it.each([
    ['1,500', '1500'],
    ['1500.5', '1500.5'],
    [' ₹ 1,50,000 ', '150000'],
    ['१५००.५०', '1500.5'],
    ['Rs. 500/-', '500'],
    ['$1,000,000.25', '1000000.25'],
    ['40 010 km', '40010'],
    ['5%', '5'],
    ['.5', '0.5'],
    ['12.', '12'],
    ['007', '7'],
  ])('reads %j as %s', (input, expected) => {
    expect(parseDecimal(input)).toEqual({ value: expected });
  });

  it.each([
    ['  ', 'empty'],
    ['1,5', 'ambiguous'],
    ['1,50', 'ambiguous'],
    ['0,500', 'ambiguous'],
    ['15 00', 'ambiguous'],
    ['1.500,50', 'ambiguous'],
    ['1.2.3', 'ambiguous'],
    ['1.500', 'tooPrecise'],
    ['-5', 'notANumber'],
    ['1e9', 'notANumber'],
    ['₹', 'notANumber'],
    ['.', 'notANumber'],
  ])('rejects %j as %s', (input, expected) => {
    expect(parseDecimal(input)).toEqual({ error: expected });
  });

  it.each(['INR', 'USD', 'AED'])('reads back every amount formatted in %s', (currency) => {
    const getRandom = createRandom(1);
    for (let iteration = 0; iteration < 1000; iteration += 1) {
      const amount = `${getRandom(10 ** (1 + getRandom(9)))}.${getRandom(10)}${1 + getRandom(9)}`;
      expect(parseDecimal(formatMoney(amount, currency))).toEqual({ value: amount });
    }
  });

  it('returns an error or a plain decimal for random input', () => {
    const getRandom = createRandom(2);
    const alphabet = [...'0123456789०५,,.. ₹$Rs/-e+\0'];
    for (let iteration = 0; iteration < 5000; iteration += 1) {
      const input = Array.from({ length: getRandom(9) }, () => alphabet[getRandom(alphabet.length)]).join('');
      const { value, error } = parseDecimal(input);
      expect(value ?? error).toMatch(/^(\d+(\.\d{1,2})?|empty|notANumber|ambiguous|tooPrecise)$/);
    }
  });
});
