import { roundToDisplayPrecision } from './formatter';
import { isDayPeriod } from './profiles/lightSchedule';
import type { Profile } from './profiles/profile';
import { getRangePosition, getTargetRange } from './profiles/targets';
import { isOutdated, type Reading } from './reading';
import { getValidValue } from './sensor';

export type ReadingProblem = 'low' | 'high' | 'fault' | 'outdated';

export interface AssessedReading extends Reading {
  problem: ReadingProblem | null;
}

interface AssessmentBasis {
  profile: Profile | null;
  /** The time of the poll, so that old values are compared with the targets of their own period. */
  polledAtMs: number;
  timeZone: string;
}

export function assessReadings(
  readings: Reading[],
  { profile, polledAtMs, timeZone }: AssessmentBasis,
): AssessedReading[] {
  const isDay = profile !== null && isDayPeriod(profile.lightSchedule, polledAtMs, timeZone);

  function findProblem(reading: Reading): ReadingProblem | null {
    const value = getValidValue(reading);
    if (value === null) {
      return reading.value === null ? null : 'fault';
    }
    if (isOutdated(reading, polledAtMs)) {
      return 'outdated';
    }
    const range = profile && reading.hasTarget ? getTargetRange(reading.type, profile, isDay) : null;
    const position = range && getRangePosition(roundToDisplayPrecision(reading.type, value), range);
    return position === 'inRange' ? null : position;
  }

  return readings.map((reading) => ({ ...reading, problem: findProblem(reading) }));
}
