import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChannelUsage } from '../../domain/energy/summary';
import { useFormatter } from '../../state/ControllerScope';
import { CHANNEL_APPEARANCE } from '../../ui/appearance';
import { ChartCanvas } from '../../ui/chart/EChart';
import { useChartTextStyle } from '../../ui/chart/useChartTextStyle';
import { useLayoutWidth } from '../../ui/chart/useLayoutWidth';
import { useTheme } from '../../ui/theme';
import { COLUMN_CHART_HEIGHT, createChannelChart } from './channelChartOption';
import { formatKWh, formatKWhWithUnit } from './energyText';

interface ChannelChartProps {
  channels: ChannelUsage[];
  isLive: boolean;
}

export function ChannelChart({ channels, isLive }: ChannelChartProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const textStyle = useChartTextStyle();
  const [width, handleLayout] = useLayoutWidth();
  const chart = useMemo(() => {
    const bars = channels.map(({ label, kWh, channel }) => ({
      label,
      kWh,
      valueText: kWh === null ? '?' : formatKWh(kWh, formatter),
      color: channel && isLive ? colors[CHANNEL_APPEARANCE[channel.kind].color] : colors.textMuted,
    }));
    return width > 0 ? createChannelChart({ bars, width, textStyle, valueColor: colors.text }) : null;
  }, [channels, colors, formatter, isLive, textStyle, width]);
  const descriptions = channels.map(({ label, kWh }) => `${label}: ${formatKWhWithUnit(kWh, formatter)}.`);

  return (
    <View
      accessible
      role="img"
      aria-label={`Energy per channel. ${descriptions.join(' ')}`}
      style={{ height: chart?.height ?? COLUMN_CHART_HEIGHT }}
      onLayout={handleLayout}
    >
      {chart && <ChartCanvas option={chart.option} width={width} height={chart.height} />}
    </View>
  );
}
