import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { createEnergyCsv } from '../../domain/energy/energyCsv';
import type { EnergySummary } from '../../domain/energy/summary';
import { useSettings } from '../../state/AppRuntimeContext';
import { useFormatter } from '../../state/ControllerScope';
import { useShareCsv } from '../../state/useShareCsv';
import { Button } from '../../ui/Button';

export function ShareEnergyButton({ summary }: { summary: EnergySummary }): ReactElement {
  const formatter = useFormatter();
  const settings = useSettings();
  const { shareCsv, isSharing } = useShareCsv();
  return (
    <Button
      variant="secondary"
      icon={Share}
      label="Share as CSV"
      isLoading={isSharing}
      onPress={() =>
        shareCsv({
          subject: 'energy',
          range: summary.range,
          content: createEnergyCsv(summary, settings, formatter),
        })
      }
    />
  );
}
