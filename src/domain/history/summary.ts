import type { Reading } from '../reading';
import type { TimeRange } from '../time';
import { getDurationMs, subtractRanges } from '../timeRanges';
import { downsampleHistory, type ChartPoint } from './downsample';
import type { History } from './history';
import { getDayNightPeriods, getTargetPeriods, type ScoringBasis, type TargetPeriod } from './periods';
import { calculateStatistics, calculateTimeInRange, getInRangePercent, type Statistics } from './statistics';

export interface ProfileComparison {
  profileName: string;
  /** Null when the whole range is scored. */
  scoredFromMs: number | null;
  darkPeriods: TimeRange[];
  targetPeriods: TargetPeriod[];
  dayAverage: number | null;
  nightAverage: number | null;
  inRangePercent: number | null;
}

/** Everything that is shown about a history, as plain JSON of bounded size. */
export interface HistorySummary {
  range: TimeRange;
  points: ChartPoint[];
  /** Null without a valid sample. */
  statistics: Statistics | null;
  /** Null without an active profile. */
  comparison: ProfileComparison | null;
  faultCount: number;
  /** Gaps in the controller's own record, which excludes `missingRanges`. */
  gapCount: number;
  longestGap: TimeRange | null;
  missingRanges: TimeRange[];
}

interface SummaryOptions {
  reading: Pick<Reading, 'type' | 'hasTarget'>;
  basis: ScoringBasis | null;
  /** The parts of the range that could not be downloaded. */
  missingRanges: TimeRange[];
}

function compareWithProfile(
  history: History,
  reading: SummaryOptions['reading'],
  basis: ScoringBasis,
): ProfileComparison {
  const { profile, targetsChangedAtMs } = basis;
  const periods = getDayNightPeriods(history.range, basis);
  const darkPeriods = periods.filter(({ isDay }) => !isDay);
  const targetPeriods = reading.hasTarget ? getTargetPeriods(periods, reading.type, profile) : [];
  return {
    profileName: profile.name,
    scoredFromMs: (targetsChangedAtMs ?? -Infinity) > history.range.startMs ? targetsChangedAtMs : null,
    darkPeriods,
    targetPeriods,
    dayAverage:
      calculateStatistics(
        history,
        periods.filter(({ isDay }) => isDay),
      )?.average ?? null,
    nightAverage: calculateStatistics(history, darkPeriods)?.average ?? null,
    inRangePercent: getInRangePercent(calculateTimeInRange(history, targetPeriods)),
  };
}

export function summarizeHistory(
  history: History,
  { reading, basis, missingRanges }: SummaryOptions,
): HistorySummary {
  // Subtracting a missing range leaves a short remainder of the gap around it, up to the next sample.
  const gaps = subtractRanges(history.gaps, missingRanges).filter(
    (gap) => getDurationMs(gap) > history.medianIntervalMs,
  );
  return {
    range: history.range,
    points: downsampleHistory(history),
    statistics: calculateStatistics(history),
    comparison: basis && compareWithProfile(history, reading, basis),
    faultCount: history.faultCount,
    gapCount: gaps.length,
    longestGap: gaps.sort((a, b) => getDurationMs(b) - getDurationMs(a))[0] ?? null,
    missingRanges,
  };
}
