import { calculateBarLayout, calculateInitialScrollX, DAY_WIDTH, HOUR_WIDTH, MIN_BAR_WIDTH } from './board-layout';

function buildDay(now = '2027-01-11T12:00+05:30') {
  return { date: '2027-01-11', timeZone: 'Asia/Kolkata', nowMs: Date.parse(now) };
}

function layOutTrip(start: string, end: string, status = 'scheduled') {
  const trip = { status, start_at: `2027-01-${start}+05:30`, end_at: `2027-01-${end}+05:30` };
  return calculateBarLayout(trip, buildDay());
}

describe('calculateBarLayout', () => {
  it('positions a trip by the clock of the organization', () => {
    expect(layOutTrip('11T07:30', '11T18:00')).toEqual({
      left: 7.5 * HOUR_WIDTH,
      width: 10.5 * HOUR_WIDTH,
      dayNumber: 1,
      dayCount: 1,
    });
  });

  it('fills a day in the middle of a longer trip', () => {
    expect(layOutTrip('09T08:00', '13T20:00')).toEqual({ left: 0, width: DAY_WIDTH, dayNumber: 3, dayCount: 5 });
  });

  it('keeps a short trip near midnight wide enough to tap, inside the day', () => {
    expect(layOutTrip('11T23:30', '11T23:50')).toMatchObject({ left: DAY_WIDTH - MIN_BAR_WIDTH, width: MIN_BAR_WIDTH });
  });

  it('extends an overdue trip to the present', () => {
    expect(layOutTrip('10T08:00', '10T20:00', 'in_progress')).toMatchObject({ left: 0, width: 12 * HOUR_WIDTH });
  });
});

describe('calculateInitialScrollX', () => {
  const visibleWidth = 12 * HOUR_WIDTH;

  it('opens another day at 6 am', () => {
    expect(calculateInitialScrollX(buildDay('2027-01-05T22:00+05:30'), visibleWidth)).toBe(6 * HOUR_WIDTH);
  });

  it.each([0, 3, 12, 23])('keeps hour %i of today in view', (hour) => {
    const day = buildDay(`2027-01-11T${String(hour).padStart(2, '0')}:00+05:30`);

    const visibleX = hour * HOUR_WIDTH - calculateInitialScrollX(day, visibleWidth);

    expect(visibleX).toBeGreaterThanOrEqual(0);
    expect(visibleX).toBeLessThan(visibleWidth);
  });
});
