import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { IsOnSurfaceContext } from './surface';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

const FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 180,
};

const SLIDE_IN: CSSAnimationProperties = {
  animationName: { from: { transform: [{ translateY: '100%' }] }, to: { transform: [{ translateY: '0%' }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
};

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  useAndroidBack(onClose);
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, isAnimated && FADE_IN]}>
        <Pressable testID="sheet-backdrop" accessible={false} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        style={[styles.panel, { backgroundColor: colors.surface }, isAnimated && SLIDE_IN]}
      >
        <Row gap="sm" aria-live="polite" style={styles.header}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    paddingStart: spacing.xl,
    paddingEnd: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, fontSize: 20, lineHeight: 26 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
