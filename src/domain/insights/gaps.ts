import type { Reading } from '../reading';
import { MINUTE_MS, type TimeRange } from '../time';
import { clipRanges, getDurationMs, measureOverlapMs, mergeRanges, subtractRanges } from '../timeRanges';
import { INCIDENT_INTENSITY, type RecordedReading, type ReportEvent } from './event';

/** A shorter gap cannot hide an excursion. */
const MIN_REPORTED_GAP_MS = 10 * MINUTE_MS;

export interface SensorGaps {
  reading: Reading;
  gaps: TimeRange[];
}

/** The newest samples may be absent only because the controller logs late or its clock lags. */
export function isLoggingDelay(gap: TimeRange, historyRange: TimeRange): boolean {
  return gap.endMs === historyRange.endMs && getDurationMs(gap) < MIN_REPORTED_GAP_MS;
}

/** Returns the gaps that every sensor has. One that starts with the history may predate the controller. */
export function findPowerCuts(recordings: RecordedReading[], range: TimeRange): ReportEvent[] {
  const recordingsWithSamples = recordings.filter(({ history }) => history.values.length > 0);
  const [first] = recordingsWithSamples;
  if (!first) {
    return [];
  }
  const historyRange = first.history.range;
  const commonGaps = recordingsWithSamples
    .map(({ history }) => history.gaps)
    .reduce((common, gaps) => common.flatMap((gap) => clipRanges(gaps, gap)))
    .filter((gap) => gap.startMs > historyRange.startMs && !isLoggingDelay(gap, historyRange));
  const missingRanges = mergeRanges(recordings.flatMap(({ history }) => history.missingRanges));
  const shortestIntervalMs = Math.min(
    ...recordingsWithSamples.map(({ history }) => history.medianIntervalMs),
  );
  // Subtracting a missing range leaves a short remainder of the gap around it, up to the next sample.
  return subtractRanges(commonGaps, missingRanges)
    .filter((gap) => getDurationMs(gap) > shortestIntervalMs && gap.endMs > range.startMs)
    .map((gap) => ({
      ...gap,
      kind: 'powerCut',
      reading: first.reading,
      peak: null,
      intensity: INCIDENT_INTENSITY,
      isOngoing: false,
      consequences: [],
    }));
}

/** Returns the gaps within `range` that neither a power cut nor a failed download explains. */
export function findSensorGaps(
  recordings: RecordedReading[],
  powerCuts: TimeRange[],
  range: TimeRange,
): SensorGaps[] {
  return recordings.flatMap(({ reading, history }) => {
    const explainedRanges = mergeRanges([...powerCuts, ...history.missingRanges]);
    // A sensor's gap starts and ends up to one interval away from the range that explains it.
    const toleranceMs = Math.max(MIN_REPORTED_GAP_MS, 2 * history.medianIntervalMs);
    const gaps = clipRanges(history.gaps, range).filter((gap) => {
      const explainedMs = measureOverlapMs(gap, explainedRanges);
      return getDurationMs(gap) - explainedMs >= (explainedMs > 0 ? toleranceMs : MIN_REPORTED_GAP_MS);
    });
    return gaps.length > 0 ? [{ reading, gaps }] : [];
  });
}
