import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from './theme';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  flex?: number;
}

export function Stack({ gap, align, justify, wrap, flex, style, ...props }: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex,
  };
  // React Native flattens a layout-only view out of the native tree, even with a role or a live region.
  const isCollapsable = props.role === undefined && props['aria-live'] === undefined;
  return <View collapsable={isCollapsable} style={[layout, style]} {...props} />;
}
