import { useState, type ReactElement } from 'react';

import { useAppRuntime } from '../../state/AppRuntimeContext';
import { useController } from '../../state/ControllerScope';
import { useReportedSave } from '../../state/useReportedSave';
import { Text } from '../../ui/Text';
import { WriteSheet } from '../../ui/WriteSheet';

const STORAGE_ERROR = {
  title: 'Not removed',
  message: 'This phone’s storage couldn’t be changed. Free up some storage and try again.',
};

export function RemoveControllerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { registry } = useAppRuntime();
  const { id, name } = useController();
  const reportSave = useReportedSave();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function removeController(): Promise<void> {
    setStatus('pending');
    if (!(await reportSave(registry.removeController(id)))) {
      setStatus('failed');
    }
  }

  return (
    <WriteSheet
      title={`Remove ${name}?`}
      confirmLabel="Remove"
      isDestructive
      isPending={status === 'pending'}
      error={status === 'failed' ? STORAGE_ERROR : null}
      onConfirm={() => void removeController()}
      onClose={onClose}
    >
      <Text>
        It keeps running its profile and rules, so lights, fans and pumps still switch on their own.
      </Text>
      <Text color="textMuted">
        This phone forgets it and its saved readings. You’ll need its password to add it again.
      </Text>
    </WriteSheet>
  );
}
