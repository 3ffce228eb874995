import type { DayNightPeriod } from '../history/periods';
import type { ProfileDraft } from '../profiles/profile';
import { getTargetRange } from '../profiles/targets';
import type { Reading } from '../reading';
import type { SensorType } from '../sensor';
import { MINUTE_MS, type TimeRange } from '../time';
import { findEpisodes, type LimitPeriod, type Side } from './episodes';
import type { EventKind, RecordedReading, ReportEvent } from './event';

/** The time that the climate may take to follow a light switch or a change of targets. */
export const RAMP_DURATION_MS = 45 * MINUTE_MS;

interface Quantity extends Record<Side, EventKind> {
  /** The distance from the range that has the intensity 1. */
  intensityUnit: number;
}

const QUANTITIES: Partial<Record<SensorType, Quantity>> = {
  Temperature: { above: 'tooWarm', below: 'tooCold', intensityUnit: 2 },
  Humidity: { above: 'tooHumid', below: 'tooDry', intensityUnit: 10 },
  VPD: { above: 'vpdHigh', below: 'vpdLow', intensityUnit: 0.5 },
  CO2: { above: 'co2High', below: 'co2Low', intensityUnit: 400 },
  SoilMoisture: { above: 'soilWet', below: 'soilDry', intensityUnit: 10 },
};

/** In the Drying phase, the soil thresholds only switch irrigation off, so they are no target. */
export function isScoredReading({ type, hasTarget }: Reading, { phase }: ProfileDraft): boolean {
  return hasTarget && type in QUANTITIES && !(type === 'SoilMoisture' && phase === 'Drying');
}

/** Starts each period with a ramp, during which the previous period's range is acceptable too. */
function getLimitPeriods(
  periods: DayNightPeriod[],
  type: SensorType,
  profile: ProfileDraft,
  side: Side,
): LimitPeriod[] {
  const getLimit = (isDay: boolean): number | undefined =>
    getTargetRange(type, profile, isDay)?.[side === 'above' ? 'max' : 'min'];
  const selectWiderLimit = side === 'above' ? Math.max : Math.min;
  const noLimit = side === 'above' ? Infinity : -Infinity;
  return periods.flatMap(({ startMs, endMs, isDay }, index) => {
    const limit = getLimit(isDay);
    if (limit === undefined) {
      return [];
    }
    // Temperature and humidity settle at different speeds, so VPD can leave its range on either side.
    const previousLimit = index === 0 || type === 'VPD' ? undefined : getLimit(!isDay);
    const rampEndMs = Math.min(startMs + RAMP_DURATION_MS, endMs);
    return [
      { startMs, endMs: rampEndMs, limit: selectWiderLimit(limit, previousLimit ?? noLimit), isRamp: true },
      { startMs: rampEndMs, endMs, limit },
    ];
  });
}

/** The first of `periods` starts with a ramp from unknown values, so start them before `range`. */
export function findExcursions(
  { reading, history }: RecordedReading,
  { periods, profile, range }: { periods: DayNightPeriod[]; profile: ProfileDraft; range: TimeRange },
): ReportEvent[] {
  const quantity = QUANTITIES[reading.type];
  if (!quantity) {
    return [];
  }
  return (['above', 'below'] as const).flatMap((side) =>
    findEpisodes(history, getLimitPeriods(periods, reading.type, profile, side), { range, side }).map(
      (episode) => ({
        ...episode,
        kind: quantity[side],
        reading,
        intensity: episode.excess / quantity.intensityUnit,
        consequences: [],
      }),
    ),
  );
}
