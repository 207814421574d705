import { parseDateParam } from './date-param';

it('keeps a calendar date', () => {
  expect(parseDateParam('2027-01-20')).toBe('2027-01-20');
});

it.each([undefined, '', 'tomorrow', 'Invalid Date', '2027-02-30', '2027-01-20T10:00'])('drops %p', (param) => {
  expect(parseDateParam(param)).toBeUndefined();
});
