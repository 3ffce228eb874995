import Sprout from 'lucide-react-native/icons/sprout';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { AppLock } from '../../state/lock/appLock';
import { IconBadge } from '../../ui/IconBadge';
import { Stack } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { LockScreen } from './LockScreen';
import { useScreenProtection } from './useScreenProtection';

function Cover({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useTheme().colors.background;

  // The newest listener runs first, so Back reaches neither the navigator nor a sheet.
  useEffect(() => {
    const subscription =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => true) : null;
    return () => subscription?.remove();
  }, []);

  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {children}
    </View>
  );
}

/** Covers `children` in the background. While locked, they are unmounted unless their screen is retained. */
export function LockGate({ appLock, children }: { appLock: AppLock; children: ReactNode }): ReactElement {
  const isLocked = useStore(appLock.activityStore, (activity) => activity.isLocked);
  const { isCovered, isScreenRetained } = useStore(appLock.statusStore);
  const isHidden = isLocked || isCovered;
  useScreenProtection(appLock);

  // `display: none` also removes a retained screen from a hardware keyboard's focus order.
  return (
    <Stack flex={1}>
      <Stack flex={1} collapsable={false} aria-hidden={isHidden} style={isLocked && { display: 'none' }}>
        {(!isLocked || isScreenRetained) && children}
      </Stack>
      {isHidden && (
        <Cover>
          {isLocked ? (
            <LockScreen appLock={appLock} />
          ) : (
            <Stack flex={1} align="center" justify="center">
              <IconBadge icon={Sprout} size={96} />
            </Stack>
          )}
        </Cover>
      )}
    </Stack>
  );
}
