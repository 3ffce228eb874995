import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { History } from '../../domain/history/history';
import type { Reading } from '../../domain/reading';
import { getIsoDate } from '../../domain/time';
import { useController, useFormatter } from '../../state/ControllerScope';
import { useShareCsv } from '../../state/useShareCsv';
import { IconButton } from '../../ui/IconButton';
import { createHistoryCsv } from './historyCsv';

interface ShareHistoryButtonProps {
  reading: Reading;
  history: History | undefined;
}

export function ShareHistoryButton({ reading, history }: ShareHistoryButtonProps): ReactElement {
  const { timeZone } = useController();
  const formatter = useFormatter();
  const { shareCsv, isSharing } = useShareCsv();

  function shareHistory(sharedHistory: History): void {
    const { startMs, endMs } = sharedHistory.range;
    shareCsv({
      subject: reading.label,
      range: { firstDate: getIsoDate(startMs, timeZone), lastDate: getIsoDate(endMs, timeZone) },
      content: createHistoryCsv(reading, sharedHistory, formatter),
    });
  }

  return (
    <IconButton
      icon={Share}
      label="Share as CSV"
      disabled={isSharing || !history?.values.length}
      onPress={() => history && shareHistory(history)}
    />
  );
}
