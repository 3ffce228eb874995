import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '../domain/number';
import { getRangePosition } from '../domain/profiles/targets';
import type { ValueRange } from '../domain/sensor';
import { getTint, radius, useTheme, type ColorName } from './theme';

const BAND_START_PERCENT = 30;
const BAND_WIDTH_PERCENT = 40;
const MARKER_INSET_PERCENT = 3;
const MARKER_SIZE = 14;

interface RangeBarProps {
  /** Null hides the marker. */
  value: number | null;
  range: ValueRange;
  color: ColorName;
  isMuted?: boolean;
}

function getMarkerPercent(value: number, { min, max }: ValueRange): number {
  const bandFraction = value === min && min === max ? 0.5 : (value - min) / (max - min);
  const percent = BAND_START_PERCENT + bandFraction * BAND_WIDTH_PERCENT;
  return clampNumber(percent, MARKER_INSET_PERCENT, 100 - MARKER_INSET_PERCENT);
}

/** Hidden from screen readers: the caller states the position in text. */
export function RangeBar({ value, range, color, isMuted = false }: RangeBarProps): ReactElement {
  const { colors } = useTheme();
  const bandColor = colors[isMuted ? 'textMuted' : color];
  const hasWarning = !isMuted && value !== null && getRangePosition(value, range) !== 'inRange';
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
      <View style={[styles.band, { backgroundColor: getTint(bandColor, 0.45) }]} />
      {value !== null && (
        <View
          style={[
            styles.marker,
            {
              left: `${getMarkerPercent(value, range)}%`,
              borderColor: colors.surface,
              backgroundColor: hasWarning ? colors.warning : bandColor,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, justifyContent: 'center', borderRadius: radius.pill },
  band: {
    height: '100%',
    left: `${BAND_START_PERCENT}%`,
    width: `${BAND_WIDTH_PERCENT}%`,
    borderRadius: radius.pill,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
