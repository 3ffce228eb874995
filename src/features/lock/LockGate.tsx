import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement, ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { AppLock } from '../../state/lock/appLock';
import { IconBadge } from '../../ui/IconBadge';
import { Stack } from '../../ui/Stack';
import { AreAnnouncementsMutedContext } from '../../ui/useAnnouncement';
import { LockCover } from './LockCover';
import { LockScreen } from './LockScreen';
import { useScreenProtection } from './useScreenProtection';

// On iOS, Fabric deletes the native views under `display: none`, and their scroll positions with them.
// Android keeps them, and needs it to remove them from a hardware keyboard's focus order.
const LOCKED_CONTENT_STYLE = Platform.select<ViewStyle>({
  ios: { opacity: 0, pointerEvents: 'none' },
  default: { display: 'none' },
});

/** Covers `children` in the background. While locked, they are unmounted unless their screen is retained. */
export function LockGate({ appLock, children }: { appLock: AppLock; children: ReactNode }): ReactElement {
  const isLocked = useStore(appLock.activityStore, (activity) => activity.isLocked);
  const { isCovered, isScreenRetained } = useStore(appLock.statusStore);
  const isHidden = isLocked || isCovered;
  useScreenProtection(appLock);

  return (
    <Stack flex={1}>
      <Stack flex={1} collapsable={false} aria-hidden={isHidden} style={isLocked && LOCKED_CONTENT_STYLE}>
        <AreAnnouncementsMutedContext value={isHidden}>
          {(!isLocked || isScreenRetained) && children}
        </AreAnnouncementsMutedContext>
      </Stack>
      {isHidden && (
        <LockCover>
          {isLocked ? (
            <LockScreen appLock={appLock} />
          ) : (
            <Stack flex={1} align="center" justify="center">
              <IconBadge icon={Sprout} size={96} />
            </Stack>
          )}
        </LockCover>
      )}
    </Stack>
  );
}
