import { extractCode, getResendDelaySeconds } from './sign-in-code';

describe('extractCode', () => {
  it.each([
    ['481', '481'],
    [' 481 902 ', '481902'],
    ['4819027', '481902'],
    ['४८१९०२', '481902'],
    ['For the next 10 minutes your code is 481902.', '481902'],
    ['abc', ''],
  ])('reads %j as %j', (input, expected) => {
    expect(extractCode(input, '')).toBe(expected);
  });

  it('appends a typed digit', () => {
    expect(extractCode('481', '48')).toBe('481');
  });

  it('replaces typed digits with a pasted code', () => {
    expect(extractCode('48481902', '48')).toBe('481902');
  });
});

describe('getResendDelaySeconds', () => {
  it('counts down from the request', () => {
    expect(getResendDelaySeconds(100_000, 106_000)).toBe(24);
  });

  it('is zero after the delay', () => {
    expect(getResendDelaySeconds(100_000, 200_000)).toBe(0);
  });

  it('is zero after the clock was set back by an hour', () => {
    expect(getResendDelaySeconds(3_700_000, 100_000)).toBe(0);
  });
});
