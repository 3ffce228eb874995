import { getDayNightPeriods, type ScoringBasis } from '../history/periods';
import { findIndexRange } from '../history/series';
import type { SensorType } from '../sensor';
import type { TimeRange } from '../time';
import { clipRanges, mergeRanges } from '../timeRanges';
import { findCondensation } from './condensation';
import { mergeConsequences } from './consequences';
import { MIN_EPISODE_DURATION_MS } from './episodes';
import type { RecordedReading, ReportEvent } from './event';
import { groupEvents, type EventGroup } from './eventGroups';
import { findExcursions, isScoredReading, RAMP_DURATION_MS } from './excursions';
import { findPowerCuts, findSensorGaps, type SensorGaps } from './gaps';
import { findLightEvents, getDarkLimit, MARGIN_BEFORE_SWITCH_MS } from './lightEvents';
import { getTotalPercent, scoreReading, type Score } from './scores';

export interface Report {
  range: TimeRange;
  hasSamples: boolean;
  groups: EventGroup[];
  /** Empty without a profile. */
  scores: Score[];
  /** Null when there is no profile to compare with. */
  profileName: string | null;
  /** When the schedule or targets changed. Null when that was before `range`. */
  scoredFromMs: number | null;
  sensorGaps: SensorGaps[];
  /** The parts of `range` that could not be downloaded for at least one sensor. */
  missingRanges: TimeRange[];
  /** The number of samples that were left out as sensor faults. */
  faultCount: number;
}

export type Verdict = 'events' | 'noReadings' | 'incomplete' | 'noTargets' | 'tooEarly' | 'allClear';

function compareWithProfile(
  recordings: RecordedReading[],
  range: TimeRange,
  basis: ScoringBasis,
): { events: ReportEvent[]; scores: Score[] } {
  const { profile } = basis;
  // Includes the light switches just outside `range`, whose ramps and margins reach into it.
  const periods = getDayNightPeriods(
    { startMs: range.startMs - RAMP_DURATION_MS, endMs: range.endMs + MARGIN_BEFORE_SWITCH_MS },
    basis,
  );
  const scoredRecordings = recordings.filter(({ reading }) => isScoredReading(reading, profile));
  return {
    events: [
      ...scoredRecordings.flatMap((recording) => findExcursions(recording, { periods, profile, range })),
      ...recordings.flatMap((recording) => findLightEvents(recording, { periods, range })),
    ],
    scores: scoredRecordings.map((recording) => scoreReading(recording, clipRanges(periods, range), profile)),
  };
}

/** The histories should start before `range`, so that a power cut at its start is recognized as one. */
export function createReport(
  recordings: RecordedReading[],
  range: TimeRange,
  basis: ScoringBasis | null,
): Report {
  const sensorRecordings = recordings.filter(({ reading }) => !reading.calculatedFrom);
  const findPrimary = (type: SensorType): RecordedReading | undefined =>
    sensorRecordings.find(({ reading }) => reading.type === type && reading.hasTarget);
  const temperature = findPrimary('Temperature');
  const humidity = findPrimary('Humidity');
  const condensation = temperature && humidity ? findCondensation(temperature, humidity, range) : [];
  const powerCuts = findPowerCuts(sensorRecordings, range);
  const { events, scores } = basis
    ? compareWithProfile(recordings, range, basis)
    : { events: [], scores: [] };
  const checkedRecordings = sensorRecordings.filter(({ reading }) =>
    basis
      ? isScoredReading(reading, basis.profile) || getDarkLimit(reading) !== null
      : reading === temperature?.reading || reading === humidity?.reading,
  );
  const changedAtMs = basis?.targetsChangedAtMs ?? -Infinity;
  return {
    range,
    hasSamples: sensorRecordings.some(({ history }) => {
      const [startIndex, endIndex] = findIndexRange(history, range);
      return startIndex < endIndex;
    }),
    groups: groupEvents(mergeConsequences([...powerCuts, ...condensation, ...events])),
    scores,
    profileName: basis?.profile.name ?? null,
    scoredFromMs: changedAtMs > range.startMs ? changedAtMs : null,
    sensorGaps: findSensorGaps(checkedRecordings, powerCuts, range),
    missingRanges: clipRanges(mergeRanges(recordings.flatMap(({ history }) => history.missingRanges)), range),
    faultCount: checkedRecordings.reduce((count, { history }) => count + history.faultCount, 0),
  };
}

/** All clear requires complete data that was compared with a profile for long enough to show an event. */
export function getVerdict(report: Report): Verdict {
  const { range, groups, hasSamples, sensorGaps, missingRanges, scores, scoredFromMs } = report;
  if (groups.length > 0) {
    return 'events';
  }
  if (!hasSamples) {
    return 'noReadings';
  }
  if (sensorGaps.length > 0 || missingRanges.length > 0) {
    return 'incomplete';
  }
  // No excursion can be found this soon after a change of targets, however far off the climate is.
  if (
    scores.length > 0 &&
    scoredFromMs !== null &&
    range.endMs - scoredFromMs < RAMP_DURATION_MS + MIN_EPISODE_DURATION_MS
  ) {
    return 'tooEarly';
  }
  return getTotalPercent(scores) === null ? 'noTargets' : 'allClear';
}
