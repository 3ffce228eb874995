import type { ProfileDraft } from '../profiles/profile';
import { HOUR_MS } from '../time';
import { getDayNightPeriods, getTargetPeriods } from './periods';

const PROFILE = {
  lightSchedule: [{ channelIndex: 1, onTime: '18:00', offTime: '10:00', level: 80 }],
  tempDayC: 25,
  tempNightC: 20,
  co2Target: 800,
} as ProfileDraft;
const BASIS = { profile: PROFILE, timeZone: 'UTC', targetsChangedAtMs: null };
const FIRST_DAY = { startMs: 0, endMs: 24 * HOUR_MS };

const getHours = (basis: Parameters<typeof getDayNightPeriods>[1]) =>
  getDayNightPeriods(FIRST_DAY, basis).map((p) => [p.startMs / HOUR_MS, p.endMs / HOUR_MS, p.isDay]);

describe('getDayNightPeriods', () => {
  it('follows a schedule across midnight', () => {
    expect(getHours(BASIS)).toEqual([
      [0, 10, true],
      [10, 18, false],
      [18, 24, true],
    ]);
  });

  it("uses the controller's time zone", () => {
    expect(getHours({ ...BASIS, timeZone: 'Asia/Tokyo' })).toEqual([
      [0, 1, true],
      [1, 9, false],
      [9, 24, true],
    ]);
  });

  it('starts when the targets changed', () => {
    expect(getHours({ ...BASIS, targetsChangedAtMs: 12 * HOUR_MS })).toEqual([
      [12, 18, false],
      [18, 24, true],
    ]);
  });

  it('returns nothing when the targets changed after the range', () => {
    expect(getHours({ ...BASIS, targetsChangedAtMs: 25 * HOUR_MS })).toEqual([]);
  });

  it('returns one night for a profile without light', () => {
    expect(getHours({ ...BASIS, profile: { ...PROFILE, lightSchedule: [] } })).toEqual([[0, 24, false]]);
  });
});

describe('getTargetPeriods', () => {
  const periods = getDayNightPeriods(FIRST_DAY, BASIS);

  it('follows the day and night targets', () => {
    const targets = getTargetPeriods(periods, 'Temperature', PROFILE).map(({ target }) => target.target);

    expect(targets).toEqual([25, 20, 25]);
  });

  it('has a CO₂ target by day only', () => {
    expect(getTargetPeriods(periods, 'CO2', PROFILE).map(({ isDay }) => isDay)).toEqual([true, true]);
  });
});
