import { useNavigation } from '@react-navigation/native';
import Router from 'lucide-react-native/icons/router';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OVERRIDE_MINUTES } from '../../domain/channel';
import { formatDuration } from '../../domain/formatter';
import { TEMPERATURE_UNITS } from '../../domain/temperature';
import { useSavedControllers, useSettings } from '../../state/AppRuntimeContext';
import { useSaveSettings } from '../../state/useSaveSettings';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { NumberSheet } from '../../ui/NumberSheet';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

const UNIT_OPTIONS = TEMPERATURE_UNITS.map((unit) => ({ value: unit, label: `°${unit}` }));
const UNIT_CONTROL_WIDTH = 112;
const MIN_INLINE_UNIT_CONTROL_WIDTH = 350;

function TemperatureUnitRow(): ReactElement {
  const { temperatureUnit } = useSettings();
  const saveSettings = useSaveSettings();
  const isNarrow = useIsNarrowLayout(MIN_INLINE_UNIT_CONTROL_WIDTH);
  const unitControl = (
    <SegmentedControl
      label="Temperature unit"
      options={UNIT_OPTIONS}
      value={temperatureUnit}
      onChange={(unit) => void saveSettings({ temperatureUnit: unit })}
    />
  );
  return (
    <>
      <ListRow
        icon={Thermometer}
        color="temperature"
        title="Temperature"
        trailing={!isNarrow && <View style={{ width: UNIT_CONTROL_WIDTH }}>{unitControl}</View>}
      />
      {isNarrow && unitControl}
    </>
  );
}

export function GardenSettings(): ReactElement {
  const navigation = useNavigation();
  const controllerCount = useSavedControllers().length;
  const { defaultOverrideMin } = useSettings();
  const saveSettings = useSaveSettings();
  const [isOverrideOpen, setIsOverrideOpen] = useState(false);
  const { min, max } = OVERRIDE_MINUTES;
  return (
    <>
      <SectionHeader title="Garden" />
      <Card gap="sm">
        <ListRow
          icon={Router}
          title="Controllers"
          value={`${controllerCount} paired`}
          onPress={() => navigation.navigate('Controllers')}
        />
        <Divider />
        <TemperatureUnitRow />
        <Divider />
        <ListRow
          icon={Timer}
          color="warning"
          title="Default override time"
          value={formatDuration(defaultOverrideMin)}
          onPress={() => setIsOverrideOpen(true)}
        />
      </Card>
      <NumberSheet
        isOpen={isOverrideOpen}
        title="Default override time"
        message="How long a change you make by hand lasts before the profile and rules take over again."
        label="Override time"
        hint={`From ${formatDuration(min)} to ${formatDuration(max)}.`}
        limits={{ min, max, unit: 'min', isInteger: true }}
        savedText={String(defaultOverrideMin)}
        onSave={(minutes) => saveSettings({ defaultOverrideMin: minutes })}
        onClose={() => setIsOverrideOpen(false)}
      />
    </>
  );
}
