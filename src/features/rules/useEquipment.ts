import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import type { Equipment } from '../../domain/rules/equipment';
import { useLiveState } from '../../state/liveHooks';
import type { LiveState } from '../../state/session/liveState';

function createEquipmentSelector(): (state: LiveState) => Equipment {
  let equipment: Equipment | undefined;
  return ({ sensors, channels }) => {
    equipment = replaceEqualDeep(equipment, {
      sensors: sensors.map(({ value, updatedAtMs, ...sensor }) => sensor),
      channels: channels.map(({ id, kind, label, dimmable }) => ({ id, kind, label, dimmable })),
    });
    return equipment;
  };
}

/** The result keeps its identity when a poll changes only readings and channel states. */
export function useEquipment(): Equipment {
  const [selectEquipment] = useState(createEquipmentSelector);
  return useLiveState(selectEquipment);
}
