import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../ui/ListRow';
import { ListScreen } from '../../ui/ListScreen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
// Written by scripts/writeLicenses.ts.
import licenses from './licenses.json';

/** Inserts a zero-width space, so that a long scoped package name can wrap. */
function allowBreakAfterScope(name: string): string {
  return name.replace('/', '/\u200B');
}

export function LicensesScreen(_props: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const [openName, setOpenName] = useState<string | null>(null);
  const openPackage = licenses.packages.find(({ name }) => name === openName);
  return (
    <>
      <ListScreen
        header={<ScreenHeader title="Licences" onBack={navigation.goBack} />}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.row}>
            This app is built with these open-source works.
          </Text>
        }
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        initialNumToRender={14}
        renderItem={({ item: { name, identifier } }) => (
          <View style={styles.row}>
            <ListRow
              title={allowBreakAfterScope(name)}
              subtitle={identifier}
              onPress={() => setOpenName(name)}
            />
          </View>
        )}
      />
      {openPackage && (
        <Sheet title={allowBreakAfterScope(openPackage.name)} onClose={() => setOpenName(null)}>
          {openPackage.paragraphIndices.map((paragraphIndex, index) => (
            <Text key={index} variant="caption">
              {licenses.paragraphs[paragraphIndex]}
            </Text>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.md } });
