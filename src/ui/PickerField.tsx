import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FIELD_PADDING, FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** Undefined shows `placeholder`. */
  valueText: string | undefined;
  placeholder: string;
  isOpen: boolean;
  disabled?: boolean;
  onOpen: () => void;
  onClear?: () => void;
}

/** A field that shows a value as text and opens a picker when pressed. */
export function PickerField({
  valueText,
  placeholder,
  isOpen,
  disabled,
  onOpen,
  onClear,
  ...field
}: PickerFieldProps): ReactElement {
  const hasValue = valueText !== undefined;
  const isClearable = hasValue && onClear !== undefined;
  return (
    <FieldFrame {...field} isFocused={isOpen}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={valueText ?? placeholder}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
        style={styles.content}
      >
        <Stack flex={1}>
          <Text variant="caption" color="textMuted">
            {field.label}
          </Text>
          <Text weight={hasValue ? 'bold' : 'medium'} color={hasValue ? 'text' : 'textMuted'}>
            {valueText ?? placeholder}
          </Text>
        </Stack>
        {!isClearable && <Icon icon={ChevronDown} color="textMuted" size={16} />}
      </Touchable>
      {isClearable && (
        <IconButton icon={X} label={`Clear ${field.label}`} disabled={disabled} onPress={onClear} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, ...FIELD_PADDING },
});
