import type { LucideIcon } from 'lucide-react-native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import type { AppLock } from '../../state/lock/appLock';
import { STORAGE_FAILURE_TOAST } from '../../state/storage/storageError';
import { Button } from '../../ui/Button';
import { HeroRings } from '../../ui/HeroRings';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const PROMPT_TEXTS = {
  initial: { message: 'Your controllers keep running.', buttonLabel: 'Unlock' },
  retry: { message: 'Use your face or fingerprint to unlock.', buttonLabel: 'Try again' },
  passcode: { message: 'You can also use this phone’s passcode.', buttonLabel: 'Use passcode' },
};

interface LockLayoutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  button: ReactElement;
}

function LockLayout({ icon, title, message, button }: LockLayoutProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen footer={<Stack style={styles.inset}>{button}</Stack>}>
      <Stack gap="xl" align="center" justify="center" style={[styles.inset, styles.content]}>
        <HeroRings icon={icon} size={240} />
        <Stack gap="sm" aria-live="polite" style={styles.text}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

export function LockScreen({ appLock }: { appLock: AppLock }): ReactElement {
  const { toaster } = usePlatformServices();
  const { isPrompting, verification, isPasscodeAllowed } = useStore(appLock.statusStore);

  useEffect(() => {
    Keyboard.dismiss();
    appLock.promptAutomatically();
  }, [appLock]);

  if (verification === 'noPasscode') {
    const disableLock = (): void =>
      void appLock.disableWithoutPasscode().catch(() => toaster.showToast(STORAGE_FAILURE_TOAST, 'error'));
    return (
      <LockLayout
        icon={LockKeyholeOpen}
        title="App lock is off"
        message="This phone no longer has a passcode. Set one up, with your face or fingerprint, then turn the lock on again in Settings."
        button={<Button label="Continue" onPress={disableLock} />}
      />
    );
  }

  const rejectionTexts = isPasscodeAllowed ? PROMPT_TEXTS.passcode : PROMPT_TEXTS.retry;
  const { message, buttonLabel } = verification === 'rejected' ? rejectionTexts : PROMPT_TEXTS.initial;
  return (
    <LockLayout
      icon={LockKeyhole}
      title="Your garden is locked"
      message={message}
      button={
        <Button label={buttonLabel} isLoading={isPrompting} onPress={() => void appLock.requestUnlock()} />
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.sm },
  content: { flexGrow: 1 },
  text: { width: '100%', maxWidth: 320 },
});
