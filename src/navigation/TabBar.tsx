import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Workflow from 'lucide-react-native/icons/workflow';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Tab } from '../ui/Tab';
import { Text } from '../ui/Text';
import { spacing, useTheme } from '../ui/theme';

const TAB_ICONS: Record<string, LucideIcon> = {
  Dashboard: LayoutGrid,
  Control: SlidersHorizontal,
  Automation: Workflow,
  Energy: Zap,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.surfaceRaised,
  };
  return (
    <Row role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        const icon = TAB_ICONS[name];
        return (
          <Tab
            key={key}
            label={name}
            index={index}
            tabCount={state.routes.length}
            isSelected={isSelected}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            {icon && <Icon icon={icon} color={color} size={22} />}
            <Text
              variant="tag"
              color={color}
              weight={isSelected ? 'bold' : 'semibold'}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {name}
            </Text>
          </Tab>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});
