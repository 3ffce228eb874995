import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IsOnSurfaceContext } from './surface';
import { Text } from './Text';
import { radius, spacing, useTheme, type SpacingName } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  gap?: SpacingName;
  /** Makes the card one button, so it must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  gap = 'md',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { gap: spacing[gap], backgroundColor: colors.surface }, style];
  const content = (
    <IsOnSurfaceContext value>
      {title !== undefined && (
        <Text role="heading" weight="bold">
          {title}
        </Text>
      )}
      {children}
    </IsOnSurfaceContext>
  );
  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible={accessibilityLabel !== undefined} aria-label={accessibilityLabel} style={cardStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, borderCurve: 'continuous' },
});
