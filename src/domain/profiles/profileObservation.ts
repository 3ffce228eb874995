import type { ProfileObservation } from '../controller';
import { getIsoDate } from '../time';
import type { ProfileDraft } from './profile';

function getTargetsSignature(profile: ProfileDraft): string {
  const schedule = profile.lightSchedule
    .filter(({ level }) => level > 0)
    .map(({ channelIndex, onTime, offTime }) => `${channelIndex}:${onTime}-${offTime}`)
    .sort();
  const { tempDayC, tempNightC, humDay, humNight, vpdMin, vpdMax, co2Target, soilMin, soilMax } = profile;
  return [
    ...schedule,
    tempDayC,
    tempNightC,
    humDay,
    humNight,
    vpdMin,
    vpdMax,
    co2Target,
    soilMin,
    soilMax,
  ].join();
}

/** Returns `previous` itself when `activeProfile` has the same phase, schedule and targets as before. */
export function observeActiveProfile(
  previous: ProfileObservation | null,
  activeProfile: ProfileDraft | undefined,
  { nowMs, timeZone }: { nowMs: number; timeZone: string },
): ProfileObservation {
  const targetsSignature = activeProfile ? getTargetsSignature(activeProfile) : null;
  if (!previous) {
    return {
      targetsSignature,
      targetsChangedAtMs: null,
      phase: activeProfile?.phase ?? null,
      phaseStartDate: null,
    };
  }
  let observation = previous;
  if (targetsSignature !== previous.targetsSignature) {
    observation = { ...observation, targetsSignature, targetsChangedAtMs: nowMs };
  }
  if (activeProfile && activeProfile.phase !== previous.phase) {
    observation = { ...observation, phase: activeProfile.phase, phaseStartDate: getIsoDate(nowMs, timeZone) };
  }
  return observation;
}
