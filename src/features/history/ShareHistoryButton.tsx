import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { History } from '../../domain/history/history';
import type { Reading } from '../../domain/reading';
import { getIsoDate } from '../../domain/time';
import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useAppRuntime } from '../../state/AppRuntimeContext';
import { useController, useFormatter } from '../../state/ControllerScope';
import { IconButton } from '../../ui/IconButton';
import { createHistoryCsv } from './historyCsv';

interface ShareHistoryButtonProps {
  reading: Reading;
  history: History | undefined;
}

export function ShareHistoryButton({ reading, history }: ShareHistoryButtonProps): ReactElement {
  const { fileSharer } = usePlatformServices();
  const { showToast } = useAppRuntime();
  const { name, timeZone } = useController();
  const formatter = useFormatter();
  const { mutate: shareHistory, isPending } = useMutation({
    mutationFn: (sharedHistory: History) =>
      fileSharer.shareCsv(
        `${name} ${reading.label} ${getIsoDate(sharedHistory.range.endMs, timeZone)}.csv`,
        createHistoryCsv(reading, sharedHistory, formatter),
      ),
    onError: () => showToast('Couldn’t share the file', 'error'),
  });
  return (
    <IconButton
      icon={Share}
      label="Share as CSV"
      disabled={isPending || !history?.values.length}
      onPress={() => history && shareHistory(history)}
    />
  );
}
