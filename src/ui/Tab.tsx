import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

interface TabProps {
  label: string;
  index: number;
  tabCount: number;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tab({ label, index, tabCount, isSelected, ...props }: TabProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      // React Native maps the tab role to no iOS trait, so VoiceOver would read the label alone.
      aria-valuetext={Platform.OS === 'ios' ? `tab, ${index + 1} of ${tabCount}` : undefined}
      {...props}
    />
  );
}
