import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FIELD_PADDING, FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, typography, useTheme } from './theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  secureTextEntry = false,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.content}
      >
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Row gap="xs">
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? unit}
            secureTextEntry={secureTextEntry && !isRevealed}
            // A revealed password must not be capitalized or corrected either.
            {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              {
                color: colors.text,
                fontFamily: inputProps.value ? FONT_FAMILIES.bold : FONT_FAMILIES.medium,
              },
            ]}
            {...inputProps}
          />
          {unit !== undefined && <Text color="textMuted">{unit}</Text>}
        </Row>
      </Pressable>
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, ...FIELD_PADDING },
  input: {
    flex: 1,
    minWidth: 0,
    // The touch target extends over the label and the frame's padding.
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -typography.caption.lineHeight,
    marginBottom: -FIELD_PADDING.paddingVertical,
    paddingTop: typography.caption.lineHeight,
    paddingBottom: FIELD_PADDING.paddingVertical,
    paddingHorizontal: 0,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
