import { getReadings, type Reading } from '../../domain/reading';
import { useController } from '../ControllerScope';
import { useStableLiveState } from '../liveHooks';

/** Returns the readings without live values, so that a poll neither re-renders nor repeats the analysis. */
export function useReportReadings(): Reading[] {
  const controller = useController();
  return useStableLiveState(({ sensors }) =>
    getReadings(
      sensors.map((sensor) => ({ ...sensor, value: null, updatedAtMs: null })),
      controller,
    ),
  );
}
