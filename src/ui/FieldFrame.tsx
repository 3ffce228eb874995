import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInvalidFieldRef } from './invalidFields';
import { Stack } from './Stack';
import { useControlFill } from './surface';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown beneath the field while it has no error. */
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused: boolean;
  children: ReactNode;
}

/** The filled box of a field, and the error or hint beneath it. */
export function FieldFrame({ label, hint, error, isFocused, children }: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = useControlFill();
  const fieldRef = useInvalidFieldRef(Boolean(error));
  useAnnouncement(error && `${label}: ${error}`);
  const validBorderColor = isFocused ? colors.accent : backgroundColor;
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <View style={[styles.box, { backgroundColor, borderColor: error ? colors.danger : validBorderColor }]}>
        {children}
      </View>
      {error ? (
        <Stack aria-live="polite">
          <Text role="alert" variant="caption" color="danger" style={styles.message}>
            {error}
          </Text>
        </Stack>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The padding of the pressable area that holds a field's label and value. */
export const FIELD_PADDING = { paddingHorizontal: 11, paddingVertical: 6 } as const;

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, borderRadius: radius.field },
  message: { marginHorizontal: spacing.xs },
});
