import { act, screen } from '@testing-library/react-native';

import type { Simulator } from '../../../dev/simulator/simulator';
import { MINUTE_MS, type TimeRange } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { NOW_MS } from '../../support/fixture';
import { renderApp, type RenderOptions, type TestApp } from '../../support/renderApp';
import { pressButton, pressElement } from '../../support/userActions';

/** Starts the app with the phone's chart surface, and opens the tile whose name starts with `label`. */
export async function openSensor(label: string, options: RenderOptions = {}): Promise<TestApp> {
  const app = await renderApp({ hasNativeCharts: true, ...options });
  await pressTile(label);
  return app;
}

export function pressTile(label: string): Promise<void> {
  return pressButton(new RegExp(`^${label.replace('+', '\\+')}`));
}

export function selectPeriod(label: string): Promise<void> {
  return pressElement('tab', label);
}

/** Opens the route as another screen would. */
export async function openEvent(
  { simulator }: TestApp,
  sensorId: string,
  focusRange: TimeRange,
): Promise<void> {
  const { navigation } = screen.UNSAFE_root.find(
    ({ props }) => props.route?.name === 'Main' && props.navigation,
  ).props;
  await act(async () =>
    navigation.navigate('SensorDetail', { controllerId: simulator.definition.serial, sensorId, focusRange }),
  );
  await advanceTime();
}

/** Returns points at 5 min intervals that end at 14:00. */
export function createPoints(values: (number | null)[]) {
  return values.map((value, index) => ({
    t: new Date(NOW_MS - 2 * MINUTE_MS - (values.length - 1 - index) * 5 * MINUTE_MS).toISOString(),
    value,
  }));
}

/** Returns options under which each sensor's history is exactly the given points, whatever range is requested. */
export function serveHistory(pointsBySensorId: Record<string, unknown[]>): RenderOptions {
  return {
    beforeLaunch: ({ simulator }) =>
      simulator.faults.setInterceptor(({ path }, respond) => {
        const sensorId = /sensors\/(.+)\/history/.exec(path)?.[1];
        return sensorId ? Response.json(pointsBySensorId[sensorId] ?? []) : respond();
      }),
  };
}

/** Returns the start and end of each history request for `sensorId`, oldest request first. */
export function listRequestedRanges({ requestLog }: Simulator, sensorId: string): TimeRange[] {
  return requestLog
    .filter(({ path }) => path === `/api/sensors/${sensorId}/history`)
    .map(({ url }) => new URL(url).searchParams)
    .map((query) => ({ startMs: Date.parse(query.get('from')!), endMs: Date.parse(query.get('to')!) }));
}

export function getStatistic(label: string): string {
  const name: string = screen.getByLabelText(new RegExp(`^${label}: `)).props['aria-label'];
  return name.slice(label.length + 2);
}
