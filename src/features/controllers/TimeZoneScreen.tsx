import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { MINUTE_MS } from '../../domain/time';
import { findSupportedZoneName } from '../../domain/timeZone';
import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useSaveController } from '../../state/controllerActions';
import { useController, useZoneFormatter } from '../../state/ControllerScope';
import { useNow } from '../../state/useNow';
import { ListRow } from '../../ui/ListRow';
import { SearchScreen } from '../../ui/SearchScreen';
import { findTimeZones, formatCity, formatRegion, getCurrentZoneName } from './timeZones';

interface TimeZoneRowProps {
  timeZone: string;
  nowMs: number;
  isPhoneZone: boolean;
  isSelected: boolean;
  onSelect: (supportedName: string) => void;
}

function TimeZoneRow({ timeZone, nowMs, isPhoneZone, isSelected, onSelect }: TimeZoneRowProps): ReactElement {
  const supportedName = findSupportedZoneName(timeZone);
  const formatter = useZoneFormatter(supportedName);
  const details = [
    formatRegion(timeZone),
    supportedName ? formatter.formatTime(nowMs) : 'Not available on this phone',
    isPhoneZone && 'This phone',
  ];
  return (
    <ListRow
      title={formatCity(timeZone)}
      subtitle={details.filter(Boolean).join(' · ')}
      isSelected={isSelected}
      disabled={!supportedName}
      onPress={() => supportedName && onSelect(supportedName)}
    />
  );
}

export function TimeZoneScreen(_props: StaticScreenProps<{ controllerId: string }>): ReactElement {
  const navigation = useNavigation();
  const phoneZone = getCurrentZoneName(usePlatformServices().deviceSettings.getRegion().timeZone);
  const savedZone = getCurrentZoneName(useController().timeZone);
  const saveController = useSaveController();
  const nowMs = useNow(MINUTE_MS);
  const [firstZones] = useState([savedZone, phoneZone]);

  async function selectTimeZone(timeZone: string): Promise<void> {
    // After a double tap, the first save has already left this screen.
    if ((await saveController({ timeZone })) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SearchScreen
      title="Time zone"
      placeholder="City or continent"
      emptyResult={{ title: 'No time zone found', message: 'Try the nearest large city, in English.' }}
      findKeys={(query) => findTimeZones(query, firstZones)}
      renderRow={(timeZone) => (
        <TimeZoneRow
          timeZone={timeZone}
          nowMs={nowMs}
          isPhoneZone={timeZone === phoneZone}
          isSelected={timeZone === savedZone}
          onSelect={(supportedName) => void selectTimeZone(supportedName)}
        />
      )}
      onBack={navigation.goBack}
    />
  );
}
