import { useState, type ReactElement } from 'react';

import { getPrimarySensors, isOutdated } from '../../domain/reading';
import { getValidValue, type Sensor } from '../../domain/sensor';
import { MINUTE_MS } from '../../domain/time';
import { useSaveController } from '../../state/controllerActions';
import { useController, useFormatter } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { useNow } from '../../state/useNow';
import { SENSOR_APPEARANCE } from '../../ui/appearance';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';

const ID_FIELDS = { Temperature: 'primaryTemperatureSensorId', Humidity: 'primaryHumiditySensorId' } as const;

interface PrimarySensorRowProps {
  type: keyof typeof ID_FIELDS;
  primarySensor: Sensor | undefined;
}

function PrimarySensorRow({ type, primarySensor }: PrimarySensorRowProps): ReactElement {
  const formatter = useFormatter();
  const saveController = useSaveController();
  const isOnline = useLiveState(({ status }) => status === 'Online');
  const candidates = useLiveState(({ sensors }) => sensors).filter((sensor) => sensor.type === type);
  const nowMs = useNow(MINUTE_MS);
  const [isOpen, setIsOpen] = useState(false);

  async function selectSensor(sensorId: string): Promise<void> {
    if (await saveController({ [ID_FIELDS[type]]: sensorId })) {
      setIsOpen(false);
    }
  }

  return (
    <>
      <ListRow
        {...SENSOR_APPEARANCE[type]}
        title={`${type} sensor`}
        subtitle={primarySensor?.label ?? (isOnline ? 'No sensor connected' : 'Not known yet')}
        onPress={candidates.length > 1 ? () => setIsOpen(true) : undefined}
      />
      <OptionSheet
        isOpen={isOpen}
        title={`Primary ${type.toLowerCase()} sensor`}
        options={candidates.map((sensor) => ({
          value: sensor.id,
          label: sensor.label,
          description:
            isOnline && !isOutdated(sensor, nowMs)
              ? formatter.formatValueWithUnit(sensor, getValidValue(sensor))
              : undefined,
        }))}
        selectedValue={primarySensor?.id ?? null}
        onSelect={(sensorId) => void selectSensor(sensorId)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function PrimarySensorsSection(): ReactElement {
  const sensors = useLiveState((state) => state.sensors);
  const { temperature, humidity } = getPrimarySensors(sensors, useController());
  return (
    <>
      <SectionHeader title="Primary sensors" />
      <Card gap="sm">
        <PrimarySensorRow type="Temperature" primarySensor={temperature} />
        <Divider />
        <PrimarySensorRow type="Humidity" primarySensor={humidity} />
        <Text variant="caption" color="textMuted">
          The app compares these with your targets and calculates VPD from them.
        </Text>
      </Card>
    </>
  );
}
