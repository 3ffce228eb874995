import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useSettings } from '../../state/AppRuntimeContext';
import { useSaveSettings } from '../../state/useSaveSettings';
import { ListRow } from '../../ui/ListRow';
import { SearchScreen } from '../../ui/SearchScreen';
import { findCurrencyCodes, getCurrencyName } from './currencies';

export function CurrencyScreen(_props: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const { deviceSettings } = usePlatformServices();
  const { currency } = useSettings();
  const saveSettings = useSaveSettings();
  const [firstCodes] = useState(() => [currency, deviceSettings.getRegion().currency]);

  async function selectCurrency(code: string): Promise<void> {
    // After a double tap, the first save has already left this screen.
    if ((await saveSettings({ currency: code })) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SearchScreen
      title="Currency"
      placeholder="Name or code"
      emptyResult={{ title: 'No currency found', message: 'Try its three-letter code, such as EUR.' }}
      findKeys={(query) => findCurrencyCodes(query, firstCodes)}
      renderRow={(code) => (
        <ListRow
          title={getCurrencyName(code)}
          subtitle={code}
          isSelected={code === currency}
          onPress={() => void selectCurrency(code)}
        />
      )}
      onBack={navigation.goBack}
    />
  );
}
