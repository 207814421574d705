import { parseDate, toDateString } from './time-zone';

/** Returns a deep link's `param` if it is a calendar date (YYYY-MM-DD), and undefined otherwise. */
export function parseDateParam(param: string | undefined): string | undefined {
  return param && parseDate(param).isValid() && toDateString(parseDate(param)) === param ? param : undefined;
}
