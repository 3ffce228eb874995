import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ScreenFrame, useScreenContentStyle, type ScreenLayout } from './ScreenFrame';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScreenProps extends ScreenLayout {
  onRefresh?: RefreshHandler;
  children?: ReactNode;
}

export function Screen({ onRefresh, children, ...layout }: ScreenProps): ReactElement {
  const contentStyle = useScreenContentStyle(layout);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...layout}>
      <ScrollView
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
