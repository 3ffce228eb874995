import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useSettings } from '../../state/AppRuntimeContext';
import { useSaveSettings } from '../../state/settings/useSaveSettings';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ListScreen } from '../../ui/ListScreen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { findCurrencies } from './currencies';

export function CurrencyScreen(_props: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const { deviceSettings } = usePlatformServices();
  const { currency } = useSettings();
  const saveSettings = useSaveSettings();
  const [firstCodes] = useState(() => [currency, deviceSettings.getRegion().currency]);
  const [query, setQuery] = useState('');

  async function selectCurrency(code: string): Promise<void> {
    // After a double tap, the first save has already left this screen.
    if ((await saveSettings({ currency: code })) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title="Currency" onBack={navigation.goBack} />
          <View style={styles.search}>
            <TextField
              label="Search"
              placeholder="Name or code"
              value={query}
              onChangeText={setQuery}
              autoCorrect={false}
              returnKeyType="search"
            />
          </View>
        </>
      }
      data={findCurrencies(query, firstCodes)}
      keyExtractor={({ code }) => code}
      initialNumToRender={14}
      keyboardDismissMode="on-drag"
      renderItem={({ item: { code, name } }) => (
        <View style={styles.row}>
          <ListRow
            title={name}
            subtitle={code}
            isSelected={code === currency}
            onPress={() => void selectCurrency(code)}
          />
        </View>
      )}
      ListEmptyComponent={
        <View>
          <EmptyState
            icon={SearchX}
            title="No currency found"
            message="Try its three-letter code, such as EUR."
            action={{ label: 'Show all', onPress: () => setQuery('') }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.md },
});
