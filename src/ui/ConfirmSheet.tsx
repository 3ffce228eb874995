import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Responsible for closing the sheet: `onClose` is called only on cancellation. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      <Stack gap="sm" style={{ marginTop: spacing.sm }}>
        <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
      </Stack>
    </Sheet>
  );
}
