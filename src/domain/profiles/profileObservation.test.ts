import { createProfileDraft } from '../../../test/support/liveRecords';
import type { LightScheduleEntry, ProfileDraft } from './profile';
import { observeActiveProfile } from './profileObservation';

const CLOCK = { nowMs: Date.parse('2026-05-21T03:30Z'), timeZone: 'America/Los_Angeles' };
const LIGHT: LightScheduleEntry = { channelIndex: 1, onTime: '05:00', offTime: '23:00', level: 80 };
const FIRST_OBSERVATION = observeActiveProfile(null, createProfileDraft({ lightSchedule: [LIGHT] }), CLOCK);

function observeChanges(changes: Partial<ProfileDraft>) {
  return observeActiveProfile(
    FIRST_OBSERVATION,
    createProfileDraft({ lightSchedule: [LIGHT], ...changes }),
    CLOCK,
  );
}

describe('observeActiveProfile', () => {
  it('assumes no start or change time for the first profile that it sees', () => {
    expect(FIRST_OBSERVATION).toMatchObject({ phaseStartDate: null, targetsChangedAtMs: null });
  });

  it.each([
    ['a new name', { name: 'Mint' }],
    ['a dimmed light', { lightSchedule: [{ ...LIGHT, level: 40 }] }],
    ['an added light at level 0', { lightSchedule: [LIGHT, { ...LIGHT, channelIndex: 2, level: 0 }] }],
  ])('returns the same object after %s', (_title, changes) => {
    expect(observeChanges(changes)).toBe(FIRST_OBSERVATION);
  });

  it.each([
    ['a target', { humNight: 50 }],
    ['the light hours', { lightSchedule: [{ ...LIGHT, offTime: '17:00' }] }],
  ])('records the time of a change to %s', (_title, changes) => {
    expect(observeChanges(changes).targetsChangedAtMs).toBe(CLOCK.nowMs);
  });

  it('starts a new phase on the local date', () => {
    expect(observeChanges({ phase: 'Flowering' }).phaseStartDate).toBe('2026-05-20');
  });

  it('keeps the start date while no profile is active', () => {
    const observation = { ...FIRST_OBSERVATION, phaseStartDate: '2026-05-01' };

    expect(observeActiveProfile(observation, undefined, CLOCK).phaseStartDate).toBe('2026-05-01');
  });
});
