import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState';
import { ListScreen } from './ListScreen';
import { ScreenHeader } from './ScreenHeader';
import { TextField } from './TextField';
import { spacing } from './theme';

interface SearchScreenProps {
  title: string;
  placeholder: string;
  emptyResult: { title: string; message: string };
  /** Returns the keys of the rows that match `query`, in display order. */
  findKeys: (query: string) => string[];
  renderRow: (key: string) => ReactElement;
  onBack: () => void;
}

/** A virtualized list of options under a search field. */
export function SearchScreen({
  title,
  placeholder,
  emptyResult,
  findKeys,
  renderRow,
  onBack,
}: SearchScreenProps): ReactElement {
  const [query, setQuery] = useState('');
  const showAllAction = { label: 'Show all', onPress: () => setQuery('') };
  const searchProps = { label: 'Search', placeholder, value: query, onChangeText: setQuery };
  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title={title} onBack={onBack} />
          <View style={styles.search}>
            <TextField {...searchProps} autoCorrect={false} returnKeyType="search" />
          </View>
        </>
      }
      data={findKeys(query)}
      keyExtractor={(key) => key}
      initialNumToRender={14}
      windowSize={5}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListEmptyComponent={
        <View>
          <EmptyState icon={SearchX} {...emptyResult} action={showAllAction} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.md },
});
