import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { radius, useTheme } from './theme';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  /** What is loading. Set it on one skeleton of a group; screen readers skip the others. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height, width, label, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      {...(label !== undefined && { accessible: true, role: 'progressbar', 'aria-label': label })}
      style={[
        { height, width, borderRadius: radius.card, backgroundColor: colors.surfaceRaised },
        !isMotionReduced && PULSE_ANIMATION,
        style,
      ]}
    />
  );
}
