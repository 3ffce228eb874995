import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useAppRuntime } from '../../state/AppRuntimeContext';
import { LOCK_TIMEOUTS_MIN } from '../../state/lock/lockSettingsStore';
import { useReportedSave } from '../../state/useReportedSave';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { SectionHeader } from '../../ui/SectionHeader';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';

function formatTimeout(timeoutMin: number): string {
  return timeoutMin === 0 ? 'Immediately' : `After ${timeoutMin} min`;
}

const TIMEOUT_OPTIONS = LOCK_TIMEOUTS_MIN.map((value) => ({ value, label: formatTimeout(value) }));

/** Returns undefined until the first check ends. Checks again on each return from the phone's settings. */
function useHasBiometrics(): boolean | undefined {
  const { authenticator } = usePlatformServices();
  const isForeground = useStore(useAppRuntime().activityStore, (activity) => activity.isForeground);
  const [hasBiometrics, setHasBiometrics] = useState<boolean>();
  useEffect(() => {
    if (isForeground) {
      authenticator.getEnrollmentLevel().then(
        (level) => setHasBiometrics(level === 'biometrics'),
        () => setHasBiometrics(false),
      );
    }
  }, [authenticator, isForeground]);
  return hasBiometrics;
}

function LockTimeoutRow(): ReactElement {
  const { settingsStore } = useAppRuntime().appLock;
  const { timeoutMin } = useStore(settingsStore);
  const [isOpen, setIsOpen] = useState(false);
  const reportSave = useReportedSave();
  return (
    <>
      <ListRow
        icon={Timer}
        title="Auto-lock"
        value={formatTimeout(timeoutMin)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Lock after leaving the app"
        options={TIMEOUT_OPTIONS}
        selectedValue={timeoutMin}
        onSelect={(value) => {
          setIsOpen(false);
          void reportSave(settingsStore.saveState((settings) => ({ ...settings, timeoutMin: value })));
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function LockSettings(): ReactElement {
  const { appLock } = useAppRuntime();
  const { isEnabled } = useStore(appLock.settingsStore);
  const { isPrompting } = useStore(appLock.statusStore);
  const hasBiometrics = useHasBiometrics();
  const reportSave = useReportedSave();
  // A lock that is on can always be turned off, with the passcode.
  const isUnavailable = !isEnabled && hasBiometrics === false;
  return (
    <>
      <SectionHeader title="Security" />
      <Card gap="sm">
        <ListRow
          icon={LockKeyhole}
          color={isUnavailable ? 'textMuted' : 'accent'}
          title="App lock"
          subtitle="Face or fingerprint"
          trailing={
            <Switch
              label="App lock"
              value={isEnabled}
              disabled={isUnavailable}
              isBusy={isPrompting}
              onValueChange={(value) => void reportSave(appLock.requestEnabled(value))}
            />
          }
        />
        {isUnavailable && (
          <Text variant="caption" color="textMuted">
            To use the lock, set up face or fingerprint unlock in your phone’s settings, and allow this app to
            use it.
          </Text>
        )}
        {isEnabled && (
          <>
            <Divider />
            <LockTimeoutRow />
          </>
        )}
      </Card>
    </>
  );
}
