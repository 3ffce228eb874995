import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { createEnergyCsv } from '../../domain/energy/energyCsv';
import type { EnergySummary } from '../../domain/energy/summary';
import { useSettings } from '../../state/AppRuntimeContext';
import { useController } from '../../state/ControllerScope';
import { useShareCsv } from '../../state/useShareCsv';
import { Button } from '../../ui/Button';

export function ExportButton({ summary }: { summary: EnergySummary }): ReactElement {
  const { name } = useController();
  const settings = useSettings();
  const { shareCsv, isSharing } = useShareCsv();
  const dates = new Set([summary.range.firstDate, summary.range.lastDate]);
  return (
    <Button
      variant="secondary"
      icon={Share}
      label="Share as CSV"
      isLoading={isSharing}
      onPress={() =>
        shareCsv({
          fileName: `${name} energy ${[...dates].join(' to ')}.csv`,
          content: createEnergyCsv(summary, settings),
        })
      }
    />
  );
}
