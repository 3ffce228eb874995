import type { ReactElement } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Stack } from './Stack';
import { spacing } from './theme';

interface WriteSheetProps extends SheetProps {
  confirmLabel: string;
  isDestructive?: boolean;
  isPending: boolean;
  error: { title: string; message: string } | null;
  onConfirm: () => void;
}

/** Confirms a write to the controller, and shows its progress and failure. */
export function WriteSheet({
  confirmLabel,
  isDestructive = false,
  isPending,
  error,
  onConfirm,
  children,
  ...sheetProps
}: WriteSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      {error && <Notice tone="danger" {...error} />}
      <Stack gap="sm" style={{ marginTop: spacing.sm }}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isPending}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
      </Stack>
    </Sheet>
  );
}
