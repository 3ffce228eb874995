import { getPhaseDay } from './phaseDay';

describe('getPhaseDay', () => {
  it.each([
    ['is 1 until local midnight', '2026-05-20', '2026-05-21T06:59Z', 1],
    ['is 2 from local midnight', '2026-05-20', '2026-05-21T07:00Z', 2],
    ['counts a 23 h day as one day', '2026-03-08', '2026-03-09T07:00Z', 2],
    ['is 1 for a start date in the future', '2026-06-01', '2026-05-20T12:00Z', 1],
  ])('%s', (_title, startDate, now, expected) => {
    expect(getPhaseDay(startDate, Date.parse(now), 'America/Los_Angeles')).toBe(expected);
  });
});
