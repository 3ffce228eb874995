import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SENSOR_APPEARANCE } from '../../ui/appearance';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { RangeBar } from '../../ui/RangeBar';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import type { TileModel } from './tileModel';

const TREND_ICONS = { rising: ArrowUpRight, falling: ArrowDownRight, steady: ArrowRight };

interface SensorTileProps extends TileModel {
  width: number;
  onOpen(sensorId: string): void;
}

function describeTile(tile: TileModel): string {
  const parts = [
    tile.label,
    tile.isCalculated && 'calculated',
    tile.value !== null && `${tile.valueText} ${tile.unitText}`,
    tile.statusText,
    tile.trend,
    tile.isLive ? `updated ${tile.ageText}` : `not live, last updated ${tile.ageText}`,
  ];
  return parts.filter(Boolean).join(', ');
}

export const SensorTile = memo(function SensorTile({
  width,
  onOpen,
  ...tile
}: SensorTileProps): ReactElement {
  const { icon, color } = SENSOR_APPEARANCE[tile.type];
  const { isLive, rangeMin, rangeMax } = tile;
  const textColor = isLive ? 'text' : 'textMuted';
  const isWarningShown = isLive && tile.hasWarning;
  return (
    <Card
      gap="xs"
      accessibilityLabel={describeTile(tile)}
      onPress={() => onOpen(tile.sensorId)}
      style={[styles.tile, { width }]}
    >
      <Row style={styles.titleRow}>
        <Icon icon={icon} color={isLive ? color : 'textMuted'} size={17} />
        <Text weight="bold" color={textColor} style={styles.label}>
          {tile.label}
        </Text>
        {tile.isCalculated && <Tag label="calculated" />}
      </Row>
      <Row justify="space-between" style={styles.valueRow}>
        <Row wrap align="baseline" flex={1} style={styles.value}>
          <Text variant="value" color={textColor}>
            {tile.valueText}
          </Text>
          {tile.value !== null && <Text color="textMuted">{tile.unitText}</Text>}
        </Row>
        {tile.trend && <Icon icon={TREND_ICONS[tile.trend]} color="textMuted" size={17} />}
      </Row>
      <View style={styles.range}>
        {rangeMin !== null && rangeMax !== null && (
          <RangeBar
            value={tile.value}
            range={{ min: rangeMin, max: rangeMax }}
            color={color}
            isMuted={!isLive}
          />
        )}
      </View>
      <Row wrap justify="space-between" style={styles.footer}>
        <Text
          variant="caption"
          color={isWarningShown ? 'warning' : 'textMuted'}
          weight={isWarningShown ? 'bold' : 'medium'}
        >
          {tile.statusText}
        </Text>
        <Text variant="caption" color="textMuted">
          {tile.ageText}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { padding: 14 },
  titleRow: { minHeight: 24, gap: 6 },
  label: { flexGrow: 1, fontSize: 14 },
  // Aligns the values of a row of tiles when one label wraps.
  valueRow: { marginTop: 'auto' },
  value: { columnGap: 3 },
  range: { height: 12, justifyContent: 'center' },
  footer: { columnGap: spacing.xs },
});
