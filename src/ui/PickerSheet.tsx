import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PickerSheetProps } from '../platform/pickers';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { spacing } from './theme';

export function PickerSheet({ onDone, children, ...sheetProps }: PickerSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Stack align="center" style={styles.picker}>
        {children}
      </Stack>
      <Button label="Done" onPress={onDone} />
    </Sheet>
  );
}

// The iOS picker is about 330 pt wide, so it extends over the sheet's padding.
const styles = StyleSheet.create({ picker: { marginHorizontal: -spacing.xl } });
