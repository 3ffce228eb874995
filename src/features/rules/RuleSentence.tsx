import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findRuleChannel, findRuleSensor, type Equipment } from '../../domain/rules/equipment';
import type { PartialRule } from '../../domain/rules/partialRule';
import { describeRule } from '../../domain/rules/ruleSentence';
import { useFormatter } from '../../state/ControllerScope';
import { CHANNEL_APPEARANCE, SENSOR_APPEARANCE } from '../../ui/appearance';
import { keepNumbersAttached } from '../../ui/keepNumbersAttached';
import { Text } from '../../ui/Text';
import { spacing, useTheme, type ColorName } from '../../ui/theme';

interface RuleSentenceProps {
  rule: PartialRule;
  equipment: Equipment;
  isLarge?: boolean;
}

export function RuleSentence({ rule, equipment, isLarge = false }: RuleSentenceProps): ReactElement {
  const formatter = useFormatter();
  const { isDark } = useTheme();
  const sensor = findRuleSensor(rule, equipment);
  const channel = findRuleChannel(rule, equipment);
  // The light theme's lighting hue is below the contrast of 4.5:1 that text needs.
  const toTextColor = (color: ColorName): ColorName => (color === 'lighting' && !isDark ? 'warning' : color);
  const colors = {
    value: 'text',
    placeholder: 'textMuted',
    sensor: sensor && toTextColor(SENSOR_APPEARANCE[sensor.type].color),
    channel: channel && toTextColor(CHANNEL_APPEARANCE[channel.kind].color),
  } as const;
  return (
    <Text style={isLarge ? styles.large : styles.regular} maxFontSizeMultiplier={isLarge ? 1.6 : undefined}>
      {describeRule(rule, equipment, formatter).map((part, index) =>
        typeof part === 'string' ? (
          part
        ) : (
          <Text key={index} weight="bold" color={colors[part.kind]}>
            {keepNumbersAttached(part.text)}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  regular: { lineHeight: 22 },
  large: { fontSize: 20, lineHeight: 28, marginHorizontal: spacing.xs },
});
