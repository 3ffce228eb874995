import { useMemo } from 'react';

import { getReadings, type Reading } from '../../domain/reading';
import type { Sensor } from '../../domain/sensor';
import { useController } from '../ControllerScope';
import { useLiveState } from '../liveHooks';

/** Returns the readings without live values, so that a poll neither re-renders nor repeats the analysis. */
export function useReportReadings(): Reading[] {
  const { primaryTemperatureSensorId, primaryHumiditySensorId } = useController();
  // The store compares selections by identity, which text has and a new array lacks.
  const sensorsJson = useLiveState(({ sensors }) =>
    JSON.stringify(sensors.map((sensor) => ({ ...sensor, value: null, updatedAtMs: null }))),
  );
  return useMemo(
    () =>
      getReadings(JSON.parse(sensorsJson) as Sensor[], {
        primaryTemperatureSensorId,
        primaryHumiditySensorId,
      }),
    [primaryHumiditySensorId, primaryTemperatureSensorId, sensorsJson],
  );
}
