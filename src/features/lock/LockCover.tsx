import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../../ui/theme';

/** An opaque layer above the app that takes all input. */
export function LockCover({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useTheme().colors.background;

  // The newest listener runs first, so Back reaches neither the navigator nor a sheet.
  useEffect(() => {
    const subscription =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => true) : null;
    return () => subscription?.remove();
  }, []);

  const cover = <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>{children}</View>;
  // iOS adds toasts and the share sheet to the window, above the root view, and burnt cannot dismiss a toast.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}
