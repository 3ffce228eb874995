import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { useState, type ReactElement } from 'react';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { STORAGE_FAILURE_TOAST, type StorageReadError } from '../../state/storage/storageError';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { SheetHost } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { RecoveryLayout } from './RecoveryLayout';

const ITEM_TEXTS = {
  controllers: {
    title: 'Can’t open your saved controllers',
    resetLabel: 'Reset saved controllers',
    resetMessage:
      'This phone forgets its controllers, and you pair each one again with its password. Their profiles and rules stay, and so do your settings.',
  },
  settings: {
    title: 'Can’t open your settings',
    resetLabel: 'Reset settings',
    resetMessage:
      'The temperature unit, energy price, currency and override time go back to their defaults. Your controllers and the app lock stay.',
  },
};

const REASON_MESSAGES: Record<StorageReadError['reason'], string> = {
  unavailable: 'This phone’s storage didn’t answer. Try again, or restart the phone. Nothing was changed.',
  corrupt: 'The copy on this phone is damaged. If trying again doesn’t help, reset it.',
  newerVersion: 'A newer version of the app saved them. Update the app to open them. Nothing was changed.',
};

const RETRY_FAILURE_TEXT = 'That didn’t help.';

interface StorageRecoveryScreenProps {
  error: StorageReadError;
  onRetry: () => void;
}

export function StorageRecoveryScreen({ error, onRetry }: StorageRecoveryScreenProps): ReactElement {
  const { key, reason } = error;
  const { keyValueStore, toaster } = usePlatformServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, resetLabel, resetMessage } =
    key === 'settings' ? ITEM_TEXTS.settings : ITEM_TEXTS.controllers;
  const [retriedError, setRetriedError] = useState<StorageReadError | null>(null);
  const hasRetryFailed = retriedError?.key === key && retriedError !== error;
  useAnnouncement(hasRetryFailed ? RETRY_FAILURE_TEXT : undefined);

  function retryLaunch(): void {
    setRetriedError(error);
    onRetry();
  }

  function resetItem(): void {
    setIsConfirming(false);
    keyValueStore.removeItem(key).then(onRetry, () => toaster.showToast(STORAGE_FAILURE_TOAST, 'error'));
  }

  return (
    <SheetHost>
      <RecoveryLayout
        icon={reason === 'newerVersion' ? CircleArrowUp : DatabaseBackup}
        title={title}
        message={REASON_MESSAGES[reason]}
      >
        {hasRetryFailed && (
          <Text role="alert" variant="caption" color="danger" align="center">
            {RETRY_FAILURE_TEXT}
          </Text>
        )}
        <Button label="Try again" onPress={retryLaunch} />
        <Button label={resetLabel} variant="text" onPress={() => setIsConfirming(true)} />
      </RecoveryLayout>
      <ConfirmSheet
        isOpen={isConfirming}
        title={`${resetLabel}?`}
        message={resetMessage}
        confirmLabel="Reset"
        isDestructive
        onConfirm={resetItem}
        onClose={() => setIsConfirming(false)}
      />
    </SheetHost>
  );
}
