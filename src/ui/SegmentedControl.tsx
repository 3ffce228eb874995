import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useControlFill } from './surface';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = useControlFill();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, { backgroundColor: isSelected ? colors.text : backgroundColor }]}>
              <Text
                weight="bold"
                align="center"
                color={isSelected ? 'background' : 'textMuted'}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill },
  segment: { flex: 1, padding: spacing.xs },
  pill: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.pill },
});
