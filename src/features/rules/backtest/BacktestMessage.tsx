import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Appearance } from '../../../ui/appearance';
import { Button, type Action } from '../../../ui/Button';
import { IconBadge } from '../../../ui/IconBadge';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** About the height of a result, so that the fields below stay in place while the grower types. */
export const BACKTEST_MIN_HEIGHT = 170;

interface BacktestMessageProps extends Partial<Appearance> {
  title: string;
  message: string;
  action?: Action;
}

export function BacktestMessage({
  icon = ChartSpline,
  color = 'textMuted',
  title,
  message,
  action,
}: BacktestMessageProps): ReactElement {
  return (
    <Stack gap="sm" align="center" justify="center" style={styles.message}>
      <IconBadge icon={icon} color={color} />
      <Stack accessible>
        <Text weight="bold" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ message: { minHeight: BACKTEST_MIN_HEIGHT } });
