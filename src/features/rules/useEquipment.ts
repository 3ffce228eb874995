import type { Equipment } from '../../domain/rules/equipment';
import { useStableLiveState } from '../../state/liveHooks';

/** The result keeps its identity when a poll changes only readings and channel states. */
export function useEquipment(): Equipment {
  return useStableLiveState(({ sensors, channels }) => ({
    sensors: sensors.map(({ value, updatedAtMs, ...sensor }) => sensor),
    channels: channels.map(({ id, kind, label, dimmable }) => ({ id, kind, label, dimmable })),
  }));
}
