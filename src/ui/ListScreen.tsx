import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { ScreenFrame, useScreenContentStyle, type ScreenLayout } from './ScreenFrame';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ListScreenProps<Item> extends ScreenLayout, Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
}

/** A `Screen` whose body is a virtualized list. */
export function ListScreen<Item>({
  header,
  footer,
  isInsideTabs,
  onRefresh,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const layout = { header, footer, isInsideTabs };
  const contentStyle = useScreenContentStyle(layout);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...layout}>
      <FlatList
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </ScreenFrame>
  );
}
