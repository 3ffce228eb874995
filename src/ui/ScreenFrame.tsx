import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from './theme';

export interface ScreenLayout {
  /** Covers the top safe area. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** The tab navigator's header and tab bar cover the safe areas. */
  isInsideTabs?: boolean;
}

/** Returns the style for the content container of the scroll view inside a `ScreenFrame`. */
export function useScreenContentStyle({ footer, isInsideTabs }: ScreenLayout): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg + (footer || isInsideTabs ? 0 : insets.bottom),
  };
}

interface ScreenFrameProps extends ScreenLayout {
  onFooterHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The part that `Screen`, `ListScreen` and `FormScreen` share: everything around the scroll view. */
export function ScreenFrame({
  header,
  footer,
  isInsideTabs,
  onFooterHeightChange,
  children,
}: ScreenFrameProps): ReactElement {
  const backgroundColor = useTheme().colors.background;
  const insets = useSafeAreaInsets();
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  return (
    <View style={[styles.frame, { backgroundColor, paddingTop: header || isInsideTabs ? 0 : insets.top }]}>
      {header}
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} enabled={!isInsideTabs}>
          <View
            onLayout={({ nativeEvent }) => onFooterHeightChange?.(nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { backgroundColor, paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
