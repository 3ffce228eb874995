import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampNumber } from '../domain/number';
import { Row } from './Row';
import { Text } from './Text';
import {
  DISABLED_OPACITY,
  getTint,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
  type ColorName,
} from './theme';

const MAX_LEVEL = 100;
const ACCESSIBILITY_STEP = 10;
const DRAG_THRESHOLD = 10;

interface SliderProps {
  label: string;
  /** From 0 to 100. */
  value: number;
  color: ColorName;
  disabled?: boolean;
  /** Ignores input. */
  isBusy?: boolean;
  /** Formats the level beside the track, which follows the drag. Without it, only the track shows. */
  formatValue?: (level: number) => string;
  /** Receives each level during a drag, and `value` when the drag is cancelled. */
  onChange?: (level: number) => void;
  /** Called once per completed drag or screen reader adjustment. */
  onCommit: (level: number) => void;
}

export function Slider({
  label,
  value,
  color,
  disabled = false,
  isBusy = false,
  formatValue,
  onChange,
  onCommit,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const [draggedLevel, setDraggedLevel] = useState<number | null>(null);
  const level = draggedLevel ?? value;
  const acceptsInput = !disabled && !isBusy;

  function getLevelAt(x: number): number {
    return clampNumber(Math.round((x / trackWidth) * MAX_LEVEL), 0, MAX_LEVEL);
  }

  function adjustLevel({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    const nextLevel = clampNumber(value + step, 0, MAX_LEVEL);
    if (acceptsInput && nextLevel !== value) {
      onCommit(nextLevel);
    }
  }

  const panGesture = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .enabled(acceptsInput && trackWidth > 0)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      setDraggedLevel(getLevelAt(x));
      onChange?.(getLevelAt(x));
    })
    .onEnd(({ x }, isCompleted) => {
      setDraggedLevel(null);
      if (isCompleted) {
        onCommit(getLevelAt(x));
      } else {
        onChange?.(value);
      }
    });

  return (
    <Row gap="sm" style={styles.slider}>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View
          accessible
          // iOS derives the adjustable trait from this role name only, not from role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={MAX_LEVEL}
          aria-valuenow={level}
          aria-disabled={disabled}
          aria-busy={isBusy}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={adjustLevel}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={[
            styles.track,
            { backgroundColor: getTint(colors[color], 0.16) },
            !acceptsInput && styles.inactive,
          ]}
        >
          <View
            style={[
              styles.fill,
              { width: `${level}%`, backgroundColor: getTint(colors[color], level > 0 ? 1 : 0.3) },
            ]}
          >
            <View style={[styles.handle, { backgroundColor: colors.surface }]} />
          </View>
        </View>
      </GestureDetector>
      {formatValue && (
        <Text weight="bold" align="right" color={disabled ? 'textMuted' : 'text'} style={styles.value}>
          {formatValue(level)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1 },
  track: { flex: 1, height: MIN_TOUCH_SIZE, borderRadius: 14, overflow: 'hidden' },
  inactive: { opacity: DISABLED_OPACITY },
  fill: { flex: 1, minWidth: spacing.xl, alignItems: 'flex-end', justifyContent: 'center', borderRadius: 14 },
  handle: { width: 4, height: 20, marginEnd: 10, borderRadius: radius.pill },
  value: { minWidth: 54, flexShrink: 0, fontSize: 16 },
});
