import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Icon } from './Icon';
import { getTint, radius, useTheme } from './theme';

const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

const RINGS = [
  { scale: 1, opacity: 0.06, animationDelay: 200 },
  { scale: 0.735, opacity: 0.1, animationDelay: 0 },
];

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 0.88 }] } },
  animationDuration: 1100,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface HeroRingsProps {
  icon: LucideIcon;
  /** The largest diameter. It is reduced on short screens. */
  size?: number;
  isPulsing?: boolean;
}

function createCircleStyle(diameter: number, backgroundColor: string): ViewStyle {
  return {
    position: 'absolute',
    width: diameter,
    height: diameter,
    borderRadius: radius.pill,
    backgroundColor,
  };
}

export function HeroRings({ icon, size = 300, isPulsing = false }: HeroRingsProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const diameter = Math.min(size, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <View aria-hidden style={[styles.container, { width: diameter, height: diameter }]}>
      {RINGS.map(({ scale, opacity, animationDelay }) => (
        <Animated.View
          key={scale}
          style={[
            createCircleStyle(diameter * scale, getTint(colors.accent, opacity)),
            isPulsing && !isMotionReduced && { ...PULSE_ANIMATION, animationDelay },
          ]}
        />
      ))}
      <View style={createCircleStyle(diameter * 0.467, colors.accent)} />
      <Icon icon={icon} color="onAccent" size={diameter * 0.24} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
