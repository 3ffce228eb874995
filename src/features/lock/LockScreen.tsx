import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import type { AppLock } from '../../state/lock/appLock';
import { STORAGE_FAILURE_TOAST } from '../../state/storage/storageError';
import { Button } from '../../ui/Button';
import { HeroRings } from '../../ui/HeroRings';
import { MessageScreen } from '../../ui/MessageScreen';

const RINGS_SIZE = 240;

const PROMPT_TEXTS = {
  initial: { message: 'Your controllers keep running.', buttonLabel: 'Unlock' },
  retry: { message: 'Use your face or fingerprint to unlock.', buttonLabel: 'Try again' },
  passcode: { message: 'You can also use this phone’s passcode.', buttonLabel: 'Use passcode' },
};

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
      <MessageScreen
        illustration={<HeroRings icon={LockKeyholeOpen} size={RINGS_SIZE} />}
        title="App lock is off"
        message="This phone no longer has a passcode. Set one up, with your face or fingerprint, then turn the lock on again in Settings."
      >
        <Button label="Continue" onPress={disableLock} />
      </MessageScreen>
    );
  }

  const rejectionTexts = isPasscodeAllowed ? PROMPT_TEXTS.passcode : PROMPT_TEXTS.retry;
  const { message, buttonLabel } = verification === 'rejected' ? rejectionTexts : PROMPT_TEXTS.initial;
  return (
    <MessageScreen
      illustration={<HeroRings icon={LockKeyhole} size={RINGS_SIZE} />}
      title="Your garden is locked"
      message={message}
    >
      <Button label={buttonLabel} isLoading={isPrompting} onPress={() => void appLock.requestUnlock()} />
    </MessageScreen>
  );
}
