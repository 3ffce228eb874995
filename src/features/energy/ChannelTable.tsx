import { useState, type ReactElement } from 'react';

import type { ChannelUsage } from '../../domain/energy/summary';
import { useFormatter } from '../../state/ControllerScope';
import { Card } from '../../ui/Card';
import { formatAssumption, getChannelSourceLabel } from './energyText';
import { SourceSheet } from './SourceSheet';
import { UsageTable } from './UsageTable';

export function ChannelTable({
  channels,
  isLive,
}: {
  channels: ChannelUsage[];
  isLive: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const [openChannelId, setOpenChannelId] = useState<string | null>(null);
  const openUsage = channels.find(({ channelId }) => channelId === openChannelId);
  const rows = channels.map((usage) => ({
    id: usage.channelId,
    label: usage.label,
    usage,
    sourceLabel: getChannelSourceLabel(usage),
    detail:
      usage.assumption && usage.entryCounts.estimated > 0
        ? formatAssumption(usage.assumption, formatter)
        : undefined,
    onPress: () => setOpenChannelId(usage.channelId),
  }));
  return (
    <Card>
      <UsageTable title="Channel" rows={rows} isLive={isLive} hasRuntime />
      {openUsage && <SourceSheet usage={openUsage} onClose={() => setOpenChannelId(null)} />}
    </Card>
  );
}
