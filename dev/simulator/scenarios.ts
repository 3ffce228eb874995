import { getLightWindows } from '../../src/domain/profiles/lightSchedule';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { getWindowPeriods } from '../../src/domain/timeWindow';
import type { Device } from './device';
import type { Disturbance } from './disturbance';
import { findActiveProfile } from './wireFormat';

interface Scenario extends Pick<Disturbance, 'change' | 'isGap'> {
  period: 'day' | 'night';
  durationMin: number;
}

export const SCENARIO_NAMES = ['heatSpike', 'lightLeak', 'powerCut', 'humidNight'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const SCENARIOS: Record<ScenarioName, Scenario> = {
  heatSpike: { period: 'day', durationMin: 50, change: { temperatureC: 7 } },
  lightLeak: { period: 'night', durationMin: 40, change: { ppfd: 60 } },
  powerCut: { period: 'day', durationMin: 120, isGap: true },
  humidNight: { period: 'night', durationMin: 180, change: { humidity: 14 } },
};

/** The distance of a scenario from a light switch and from the present. */
const MARGIN_MS = 60 * MINUTE_MS;

function findLatestStartMs(device: Device, name: ScenarioName): number {
  const { period, durationMin } = SCENARIOS[name];
  const range = { startMs: device.timeMs - 3 * DAY_MS, endMs: device.timeMs };
  const windows = getLightWindows(findActiveProfile(device.state)?.lightSchedule ?? []);
  const days = getWindowPeriods(windows, range, device.wallClock.timeZone);
  const nights = [...days, undefined].map((day, index) => ({
    startMs: days[index - 1]?.endMs ?? range.startMs,
    endMs: day?.startMs ?? range.endMs,
  }));
  const durationMs = durationMin * MINUTE_MS;
  const latestPeriod = (period === 'day' ? days : nights).findLast(
    ({ startMs, endMs }) => endMs - startMs >= durationMs + 2 * MARGIN_MS,
  );
  if (!latestPeriod) {
    throw new Error(`The active profile has no ${period} period that fits scenario "${name}".`);
  }
  return latestPeriod.endMs - MARGIN_MS - durationMs;
}

/** `startMs` defaults to the latest past time at which the scenario fits into its day or night period. */
export function createScenarioDisturbance(
  device: Device,
  name: ScenarioName,
  startMs = findLatestStartMs(device, name),
): Disturbance {
  const { durationMin, change, isGap } = SCENARIOS[name];
  return { startMs, endMs: startMs + durationMin * MINUTE_MS, change, isGap };
}
