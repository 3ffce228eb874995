import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { getTint, radius, useTheme, type ColorName } from './theme';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function IconBadge({ icon, color = 'accent', size = 40 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: getTint(colors[color]) }]}>
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
