import { useMemo, type ReactElement, type ReactNode } from 'react';

import { calculateLeafVpd } from '../../domain/insights/vpdAdvice';
import { getPrimarySensors, isOutdated } from '../../domain/reading';
import { getValidValue } from '../../domain/sensor';
import { MINUTE_MS } from '../../domain/time';
import { calculateVpd } from '../../domain/vpd';
import { useController, useFormatter } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { useActiveProfile } from '../../state/queries/profiles';
import { useNow } from '../../state/useNow';
import { Card } from '../../ui/Card';
import { EChart } from '../../ui/chart/EChart';
import { getTimeSeriesColors } from '../../ui/chart/timeSeriesColors';
import { useChartTextStyle } from '../../ui/chart/useChartTextStyle';
import { Divider } from '../../ui/Divider';
import { StatisticsRow, type Statistic } from '../../ui/StatisticsRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { getHumidityAdvice, type Air } from './humidityAdvice';
import { LeafOffsetRow } from './LeafOffsetRow';
import { createVpdChartOption } from './vpdChartOption';

const CHART_HEIGHT = 210;
const VPD_QUANTITY = { type: 'VPD', unit: 'kPa' } as const;

function VpdChart(air: Air): ReactElement {
  const { temperatureC, humidity, isLive } = air;
  const theme = useTheme();
  const textStyle = useChartTextStyle();
  const formatter = useFormatter();
  const { leafOffsetC } = useController();
  const profile = useActiveProfile();
  const vpdRange = useMemo(() => (profile ? { min: profile.vpdMin, max: profile.vpdMax } : null), [profile]);
  const { text, advisedHumidity } = getHumidityAdvice(air, vpdRange, formatter);
  const option = useMemo(() => {
    const colors = getTimeSeriesColors(theme, isLive ? 'vpd' : 'textMuted');
    return createVpdChartOption({
      temperatureC,
      humidity,
      vpdRange,
      advisedHumidity,
      colors,
      textStyle,
      formatter,
    });
  }, [advisedHumidity, formatter, humidity, isLive, temperatureC, textStyle, theme, vpdRange]);

  const createVpdStatistic = (label: string, vpd: number): Statistic => ({
    label,
    value: formatter.formatValueWithUnit(VPD_QUANTITY, vpd),
    color: isLive ? 'text' : 'textMuted',
  });
  const statistics = [
    createVpdStatistic('Air VPD', calculateVpd(temperatureC, humidity)),
    leafOffsetC !== null &&
      createVpdStatistic('Leaf VPD', calculateLeafVpd(temperatureC, humidity, leafOffsetC)),
    vpdRange !== null && {
      label: 'Air target',
      value: `${formatter.formatTarget('VPD', vpdRange.min)}–${formatter.formatTarget('VPD', vpdRange.max)} kPa`,
    },
  ];
  return (
    <>
      <StatisticsRow items={statistics.filter((statistic) => statistic !== false)} />
      <EChart
        option={option}
        height={CHART_HEIGHT}
        accessibilityLabel={`Chart of temperature against humidity. ${text}`}
      />
      <Text color={isLive ? 'text' : 'textMuted'}>{text}</Text>
    </>
  );
}

/** Renders nothing without both a temperature and a humidity sensor. */
export function VpdCard(): ReactNode {
  const sensors = useLiveState((state) => state.sensors);
  const isOnline = useLiveState(({ status }) => status === 'Online');
  const nowMs = useNow(MINUTE_MS / 4);
  const profile = useActiveProfile();
  const { temperature, humidity } = getPrimarySensors(sensors, useController());
  if (!temperature || !humidity) {
    return null;
  }
  const temperatureC = getValidValue(temperature);
  const humidityPercent = getValidValue(humidity);
  const hasBand = Boolean(profile) && temperatureC !== null && humidityPercent !== null;
  const isLive = isOnline && !isOutdated(temperature, nowMs) && !isOutdated(humidity, nowMs);
  return (
    <Card title={isLive ? 'VPD now' : 'VPD'}>
      {temperatureC === null || humidityPercent === null ? (
        <Text color="textMuted">
          {(temperatureC === null ? temperature : humidity).label} has no valid reading, so VPD can’t be
          calculated.
        </Text>
      ) : (
        <VpdChart temperatureC={temperatureC} humidity={humidityPercent} isLive={isLive} />
      )}
      <Text variant="caption" color="textMuted">
        {hasBand && 'The band is the profile’s range. '}VPD is calculated from {temperature.label} and{' '}
        {humidity.label}.
      </Text>
      <Divider />
      <LeafOffsetRow />
    </Card>
  );
}
