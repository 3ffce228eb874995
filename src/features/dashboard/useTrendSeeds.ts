import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';

import type { ControllerClient } from '../../api/controllerClient';
import { isFaultyValue, type Sensor } from '../../domain/sensor';
import { MINUTE_MS } from '../../domain/time';
import { TREND_WINDOW_MS, type Sample } from '../../domain/trend';
import { useSession } from '../../state/ControllerScope';
import { useCanRequest } from '../../state/liveHooks';

const SEED_STALE_TIME_MS = 10 * MINUTE_MS;

async function fetchSeed(client: ControllerClient, sensor: Sensor, signal: AbortSignal): Promise<Sample[]> {
  const endMs = Date.now();
  const range = { startMs: endMs - TREND_WINDOW_MS, endMs };
  const { timesMs, values } = await client.getHistory(sensor, range, { signal, isBackground: true });
  const samples = Array.from(values, (value, index) => ({ timeMs: timesMs[index] ?? endMs, value }));
  return samples.filter(({ value }) => !isFaultyValue(sensor.type, value));
}

/** Returns, by sensor id, the history from before polling started, so that trends show at once. */
export function useTrendSeeds(sensors: Sensor[]): Map<string, Sample[]> {
  const { controllerId, client } = useSession();
  const canRequest = useCanRequest();
  const isFocused = useIsFocused();
  const seeds = useQueries({
    queries: sensors.map((sensor) => ({
      queryKey: [controllerId, 'trendSeed', sensor.id],
      queryFn: ({ signal }: { signal: AbortSignal }) => fetchSeed(client, sensor, signal),
      staleTime: SEED_STALE_TIME_MS,
      enabled: canRequest && isFocused,
    })),
    combine: (results) => results.map(({ data }) => data),
  });
  return new Map(sensors.map(({ id }, index) => [id, seeds[index] ?? []]));
}
