import type { ReactNode } from 'react';

import { getValidValue } from '../../../domain/sensor';
import { useFormatter } from '../../../state/ControllerScope';
import { useLiveState } from '../../../state/liveHooks';
import { SENSOR_APPEARANCE } from '../../../ui/appearance';
import { Notice } from '../../../ui/Notice';

/** Warns when a soil sensor already reads below `soilMin`, the threshold that drives irrigation. */
export function WateringNotice({ soilMin }: { soilMin: number }): ReactNode {
  const formatter = useFormatter();
  const drySensors = useLiveState((state) => state.sensors).filter(
    (sensor) => sensor.type === 'SoilMoisture' && (getValidValue(sensor) ?? Infinity) < soilMin,
  );
  const lines = drySensors.map(
    (sensor) =>
      `${sensor.label} last read ${formatter.formatValueWithUnit(sensor, sensor.value)}, below the minimum of ${formatter.formatTarget('SoilMoisture', soilMin)} %.`,
  );
  return (
    lines.length > 0 && (
      <Notice
        tone="warning"
        icon={SENSOR_APPEARANCE.SoilMoisture.icon}
        title="Watering may start now"
        message={lines.join('\n')}
      />
    )
  );
}
