import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SENSOR_APPEARANCE, type Appearance } from '../../ui/appearance';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { CONNECTION_BADGES } from './ConnectionBadge';
import type { SummaryModel } from './summaryModel';

interface ControllerSummaryProps {
  model: SummaryModel;
  trailingIcon: Appearance;
}

export function ControllerSummary({ model, trailingIcon }: ControllerSummaryProps): ReactElement {
  const { name, status, climateValues, flags, lastSeenText } = model;
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Row wrap flex={1} justify="space-between" style={styles.title}>
          <Text variant="heading" maxFontSizeMultiplier={1.6}>
            {name}
          </Text>
          <Tag {...CONNECTION_BADGES[status]} hasDot />
        </Row>
        <Icon {...trailingIcon} />
      </Row>
      {climateValues.length > 0 && (
        <Row wrap style={styles.values}>
          {climateValues.map(({ type, text, isLive }) => {
            const { icon, color } = SENSOR_APPEARANCE[type];
            return (
              <Row key={type} gap="xs">
                <Icon icon={icon} color={isLive ? color : 'textMuted'} size={17} />
                <Text weight="bold" color={isLive ? 'text' : 'textMuted'}>
                  {text}
                </Text>
              </Row>
            );
          })}
        </Row>
      )}
      {flags.length > 0 && (
        <Row wrap gap="xs">
          {flags.map((flag, index) => (
            <Tag key={index} {...flag} />
          ))}
        </Row>
      )}
      {lastSeenText !== null && (
        <Text variant="caption" color="textMuted">
          {lastSeenText}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { columnGap: spacing.sm, rowGap: spacing.xs },
  values: { columnGap: spacing.lg, rowGap: spacing.xs },
});
