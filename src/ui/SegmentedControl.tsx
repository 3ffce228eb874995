import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from './Stack';
import { useControlFill } from './surface';
import { Tab } from './Tab';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';
import { useIsNarrowLayout } from './useIsNarrowLayout';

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
  // Equal widths would break the longest label inside a word.
  const flexBasis = useIsNarrowLayout() ? 'auto' : 0;
  return (
    <Stack role="tablist" aria-label={label} style={[styles.track, { backgroundColor }]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Tab
            key={option.label}
            label={option.label}
            index={index}
            tabCount={options.length}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }]}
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
          </Tab>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill },
  segment: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  pill: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.pill },
});
