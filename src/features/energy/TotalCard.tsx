import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EnergyPriceSheet } from '../../components/EnergyPriceSheet';

import type { EnergySummary } from '../../domain/energy/summary';
import { isPartial } from '../../domain/energy/usage';
import { useSettings } from '../../state/AppRuntimeContext';
import { useFormatter } from '../../state/ControllerScope';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { ChannelChart } from './ChannelChart';
import { formatCost, formatKWh, formatKWhWithUnit, getEstimateLabel } from './energyText';

export function TotalCard({ summary, isLive }: { summary: EnergySummary; isLive: boolean }): ReactElement {
  const { total, channels } = summary;
  const formatter = useFormatter();
  const settings = useSettings();
  const isNarrow = useIsNarrowLayout();
  const Figures = isNarrow ? Stack : Row;
  const costAlignment = isNarrow ? 'left' : 'right';
  const [isPriceOpen, setIsPriceOpen] = useState(false);
  const valueColor = isLive ? 'text' : 'textMuted';
  const isLowerBound = isPartial(total) && total.kWh !== null;
  const totalLabel = isLowerBound ? 'Total, at least' : 'Total';
  const costLabel = isLowerBound ? 'Cost, at least' : 'Estimated cost';
  const costText = formatCost(total.kWh, settings, formatter);
  const estimateLabel = total.kWh === null ? null : getEstimateLabel(total);

  return (
    <Card gap="sm">
      <Figures wrap={!isNarrow} justify="space-between" gap="sm">
        <Stack accessible aria-label={`${totalLabel}: ${formatKWhWithUnit(total.kWh, formatter)}`}>
          <Text variant="caption" color="textMuted">
            {totalLabel}
          </Text>
          <Text variant="value" color={valueColor}>
            {formatKWh(total.kWh, formatter)}
            {total.kWh !== null && (
              <Text variant="body" color="textMuted">
                {' kWh'}
              </Text>
            )}
          </Text>
        </Stack>
        {settings.energyPrice === null ? (
          <Button variant="secondary" isCompact label="Set price" onPress={() => setIsPriceOpen(true)} />
        ) : (
          <Touchable
            aria-label={`${costLabel}: ${costText}`}
            accessibilityHint="Changes the energy price"
            onPress={() => setIsPriceOpen(true)}
            style={styles.cost}
          >
            <Text variant="caption" color="textMuted" align={costAlignment}>
              {costLabel}
            </Text>
            <Text variant="value" color={valueColor} align={costAlignment}>
              {costText}
            </Text>
          </Touchable>
        )}
      </Figures>
      {estimateLabel !== null && <Tag label={estimateLabel} />}
      {total.kWh !== null && <ChannelChart channels={channels} isLive={isLive} />}
      <EnergyPriceSheet isOpen={isPriceOpen} onClose={() => setIsPriceOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({ cost: { maxWidth: '100%' } });
