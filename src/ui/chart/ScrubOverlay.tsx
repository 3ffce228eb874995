import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Formatter } from '../../domain/formatter';
import type { ChartPoint } from '../../domain/history/downsample';
import { clampNumber } from '../../domain/number';
import { Text } from '../Text';
import { radius, spacing, useTheme, type ColorName } from '../theme';
import { findScrubPoint } from './findScrubPoint';
import type { TimeSeriesData, TimeSeriesLayout } from './timeSeriesLayout';

const DRAG_THRESHOLD = 8;
const HOLD_DURATION_MS = 200;
/** Within this distance, a touch in a gap selects the sample at its edge. */
const SNAP_DISTANCE = 4;
const MARKER_SIZE = 12;
const DATE_FIELDS = { weekday: 'short', day: 'numeric', month: 'short' } as const;

interface ScrubOverlayProps {
  data: TimeSeriesData;
  layout: TimeSeriesLayout;
  formatter: Formatter;
  color: ColorName;
}

function Crosshair({
  point,
  data,
  layout,
  formatter,
  color,
}: ScrubOverlayProps & { point: ChartPoint }): ReactElement {
  const { colors } = useTheme();
  const { range, quantity } = data;
  const { plot, valueAxis } = layout;
  const [timeMs, value] = point;
  const x = (plot.width * (timeMs - range.startMs)) / (range.endMs - range.startMs);
  const getY = (sampleValue: number): number =>
    (plot.height * (valueAxis.max - formatter.toDisplayValue(quantity.type, sampleValue))) /
    (valueAxis.max - valueAxis.min);
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <View style={[styles.line, { left: x, backgroundColor: colors.textMuted }]} />
      {value !== null && (
        <View
          style={[
            styles.marker,
            { left: x, top: getY(value), backgroundColor: colors[color], borderColor: colors.surface },
          ]}
        />
      )}
      {/* The spacers share the free width in the ratio of the touch position, so the label never overflows. */}
      <View style={styles.labelTrack}>
        <View style={{ flexGrow: x }} />
        <View style={[styles.label, { backgroundColor: colors.text }]}>
          <Text weight="bold" color="background" align="center" maxFontSizeMultiplier={1.3}>
            {value === null ? 'No reading' : formatter.formatValueWithUnit(quantity, value)}
          </Text>
          <Text variant="caption" color="background" align="center" maxFontSizeMultiplier={1.3}>
            {`${formatter.formatDate(timeMs, DATE_FIELDS)}, ${formatter.formatTime(timeMs)}`}
          </Text>
        </View>
        <View style={{ flexGrow: plot.width - x }} />
      </View>
    </View>
  );
}

/** Shows the value and time under a finger. It keeps its own state, so a move does not redraw the chart. */
export function ScrubOverlay(props: ScrubOverlayProps): ReactElement {
  const { data, layout } = props;
  const [point, setPoint] = useState<ChartPoint | null>(null);

  function selectPoint({ x }: { x: number }): void {
    const msPerPoint = (data.range.endMs - data.range.startMs) / layout.plot.width;
    const timeMs = data.range.startMs + clampNumber(x, 0, layout.plot.width) * msPerPoint;
    setPoint(findScrubPoint(data.points, timeMs, SNAP_DISTANCE * msPerPoint));
  }

  const createPan = (): ReturnType<typeof Gesture.Pan> =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(selectPoint)
      .onUpdate(selectPoint)
      .onEnd(() => setPoint(null));
  // A sideways drag or a short hold starts scrubbing. A vertical drag is left to the scroll view.
  const gesture = Gesture.Race(
    createPan()
      .withTestId('chart-scrub')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    createPan().activateAfterLongPress(HOLD_DURATION_MS),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={layout.plot}>
        {point && <Crosshair {...props} point={point} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  labelTrack: { flexDirection: 'row', marginTop: -spacing.md },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});
