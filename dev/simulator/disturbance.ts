import type { TimeRange } from '../../src/domain/time';
import type { Climate } from './climate';

/** A deviation from the modelled climate during a time range, in the past or the future. */
export interface Disturbance extends TimeRange {
  /** Added to the climate. Temperature and humidity ramp up and down within the range. */
  change?: Partial<Pick<Climate, 'temperatureC' | 'humidity' | 'ppfd'>>;
  /** Whether the range is missing from the history of all sensors. */
  isGap?: boolean;
}

/** The share of the range that each ramp takes. */
const RAMP_FRACTION = 0.2;

function includesTime({ startMs, endMs }: TimeRange, timeMs: number): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function isWithinGap(disturbances: Disturbance[], timeMs: number): boolean {
  return disturbances.some((disturbance) => disturbance.isGap && includesTime(disturbance, timeMs));
}

export function applyDisturbances(climate: Climate, disturbances: Disturbance[], timeMs: number): Climate {
  return disturbances
    .filter((disturbance) => includesTime(disturbance, timeMs))
    .reduce((disturbed, { startMs, endMs, change: { temperatureC = 0, humidity = 0, ppfd = 0 } = {} }) => {
      const edgeDistanceMs = Math.min(timeMs - startMs, endMs - timeMs);
      const strength = Math.min(1, edgeDistanceMs / (RAMP_FRACTION * (endMs - startMs)));
      return {
        ...disturbed,
        temperatureC: disturbed.temperatureC + temperatureC * strength,
        humidity: disturbed.humidity + humidity * strength,
        ppfd: disturbed.ppfd + ppfd,
      };
    }, climate);
}
