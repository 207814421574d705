import { buildFix } from '@test/builders';

import { selectPings, shouldSendPing } from './ping-filter';

const DEGREES_PER_METER = 1 / 111_195;
const LAST_PING = buildFix({ timestampMs: 1_800_000_000_000 });

it('takes 3 pings from 121 stationary fixes one second apart', () => {
  const fixes = Array.from({ length: 121 }, (_, index) => buildFix({ timestampMs: index * 1000 }));

  expect(selectPings(null, fixes).map((ping) => ping.timestampMs)).toEqual([0, 60_000, 120_000]);
});

it.each([
  [199, false],
  [201, true],
])('after %i m in ten seconds, sending a ping is %s', (meters, expected) => {
  const fix = buildFix({
    lat: LAST_PING.lat + meters * DEGREES_PER_METER,
    timestampMs: LAST_PING.timestampMs + 10_000,
  });

  expect(shouldSendPing(LAST_PING, fix)).toBe(expected);
});

it('sends a ping after the clock is set back', () => {
  expect(shouldSendPing(LAST_PING, buildFix({ timestampMs: LAST_PING.timestampMs - 3_600_000 }))).toBe(true);
});
