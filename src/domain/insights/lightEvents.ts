import type { DayNightPeriod } from '../history/periods';
import { isPpfdSensor, type Sensor } from '../sensor';
import { MINUTE_MS, type TimeRange } from '../time';
import { findEpisodes, type LimitPeriod } from './episodes';
import { INCIDENT_INTENSITY, type RecordedReading, type ReportEvent } from './event';

/** The controller's clock may be this far ahead without being corrected. */
export const MARGIN_BEFORE_SWITCH_MS = 5 * MINUTE_MS;
/** Lamps may fade, and a sample may be an average of the time before it. */
const MARGIN_AFTER_SWITCH_MS = 15 * MINUTE_MS;
const MIN_LEAK_DURATION_MS = MINUTE_MS;
const DARK_LIMITS = { ppfd: 2, lux: 50 };

/** Returns the value that separates dark from lit. Null unless `sensor` reports PPFD or lux. */
export function getDarkLimit(sensor: Pick<Sensor, 'type' | 'unit'>): number | null {
  if (isPpfdSensor(sensor)) {
    return DARK_LIMITS.ppfd;
  }
  const luxMatch = sensor.type === 'Light' ? /^(k?)lu?x$/i.exec(sensor.unit.trim()) : null;
  return luxMatch && DARK_LIMITS.lux / (luxMatch[1] ? 1000 : 1);
}

/** Both ends of each of `periods` count as a light switch, so extend them beyond `range`. */
export function findLightEvents(
  { reading, history }: RecordedReading,
  { periods, range }: { periods: DayNightPeriod[]; range: TimeRange },
): ReportEvent[] {
  const limit = getDarkLimit(reading);
  if (limit === null) {
    return [];
  }
  const getLimitPeriods = (isDay: boolean): LimitPeriod[] =>
    periods
      .filter((period) => period.isDay === isDay)
      .map(({ startMs, endMs }) => ({
        startMs: startMs + MARGIN_AFTER_SWITCH_MS,
        endMs: endMs - MARGIN_BEFORE_SWITCH_MS,
        limit,
      }))
      .filter(({ startMs, endMs }) => startMs < endMs);
  const leaks = findEpisodes(history, getLimitPeriods(false), {
    range,
    side: 'above',
    minDurationMs: MIN_LEAK_DURATION_MS,
  });
  const darkEpisodes = findEpisodes(history, getLimitPeriods(true), { range, side: 'below' });
  return [
    ...leaks.map((episode) => ({ ...episode, kind: 'lightLeak' as const })),
    ...darkEpisodes.map((episode) => ({ ...episode, kind: 'darkness' as const, peak: null })),
  ].map((event) => ({ ...event, reading, intensity: INCIDENT_INTENSITY, consequences: [] }));
}
