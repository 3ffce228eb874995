import { LIGHT } from '../../../test/support/energyFixtures';
import { estimateKWh, getAssumption } from './estimate';

function createSchedule(level: number, channelIndex = 1) {
  return [{ channelIndex, onTime: '06:00', offTime: '22:00', level }];
}

describe('getAssumption', () => {
  it.each([
    ['the profile’s level for a light', LIGHT, createSchedule(80), 80],
    ['the channel’s level for a light that the profile does not schedule', LIGHT, createSchedule(80, 2), 40],
    ['the channel’s level for a fan', { ...LIGHT, kind: 'Fan' as const }, createSchedule(80), 40],
    ['100 for a profile level of 0', LIGHT, createSchedule(0), 100],
    ['100 for a channel level of 0', { ...LIGHT, level: 0 }, [], 100],
    ['100 for a channel level of null', { ...LIGHT, level: null }, [], 100],
    ['100 for a light that is not dimmable', { ...LIGHT, dimmable: false }, createSchedule(80), 100],
  ])('uses %s', (_description, channel, schedule, expectedLevel) => {
    expect(getAssumption(channel, schedule)?.level).toBe(expectedLevel);
  });

  it.each([null, 0, -5])('returns null for ratedWatts of %s', (ratedWatts) => {
    expect(getAssumption({ ...LIGHT, ratedWatts }, [])).toBeNull();
  });
});

describe('estimateKWh', () => {
  it('scales the rated power by level and runtime', () => {
    expect(estimateKWh({ ratedWatts: 500, level: 50 }, 90)).toBe(0.375);
  });
});
