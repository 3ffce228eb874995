import type { ReactElement } from 'react';

import type { ChannelUsage, EnergySummary } from '../../domain/energy/summary';
import { hasEntries, isPartial } from '../../domain/energy/usage';
import { Notice } from '../../ui/Notice';

function listLabels(channels: ChannelUsage[]): string {
  return channels.map(({ label }) => label).join(', ');
}

/** Says what the total leaves out. */
export function EnergyNotes({ summary: { channels, days } }: { summary: EnergySummary }): ReactElement {
  const partialChannels = channels.filter(isPartial);
  const conflictingChannels = channels.filter(({ conflictCount }) => conflictCount > 0);
  const missingDayCount = days.filter((day) => !hasEntries(day)).length;
  return (
    <>
      {partialChannels.length > 0 && (
        <Notice
          tone="warning"
          title="The total is incomplete"
          message={`It leaves out unmetered use with no known wattage: ${listLabels(partialChannels)}.`}
        />
      )}
      {conflictingChannels.length > 0 && (
        <Notice
          message={`The controller sent different records for the same day for ${listLabels(conflictingChannels)}. Only the one with the longest runtime counts.`}
        />
      )}
      {missingDayCount > 0 && (
        <Notice message={`There are no records for ${missingDayCount} of these ${days.length} days.`} />
      )}
    </>
  );
}
