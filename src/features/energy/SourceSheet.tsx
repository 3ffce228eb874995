import { Fragment, type ReactElement } from 'react';

import type { Assumption } from '../../domain/energy/estimate';
import type { ChannelUsage } from '../../domain/energy/summary';
import { sumUsage, type EnergySource } from '../../domain/energy/usage';
import type { Formatter } from '../../domain/formatter';
import { useFormatter } from '../../state/ControllerScope';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { formatAssumption, formatDayCount, formatKWhWithUnit, formatRuntime } from './energyText';

const SOURCES: { source: EnergySource; title: string }[] = [
  { source: 'metered', title: 'Metered' },
  { source: 'estimated', title: 'Estimated' },
  { source: 'unknown', title: 'Not counted' },
];

const LEVEL_EXPLANATIONS: Record<Assumption['levelSource'], string> = {
  profile: 'at its level in the active profile',
  channel: 'at its current level',
  default: 'at full power',
};

function explainSource(source: EnergySource, usage: ChannelUsage, formatter: Formatter): string {
  const { assumption, channel } = usage;
  switch (source) {
    case 'metered':
      return 'The controller measured this.';
    case 'estimated':
      return assumption
        ? `The controller didn’t measure this, so the estimate assumes ${formatAssumption(assumption, formatter)}: the channel’s rated power ${LEVEL_EXPLANATIONS[assumption.levelSource]}, for the whole runtime.`
        : 'The channel didn’t run.';
    case 'unknown':
      return channel
        ? 'The controller didn’t measure this and has no rated watts for the channel, so it can’t be estimated.'
        : 'The controller didn’t measure this and no longer has the channel, so it can’t be estimated.';
  }
}

/** Explains where a channel's figure comes from. */
export function SourceSheet({ usage, onClose }: { usage: ChannelUsage; onClose: () => void }): ReactElement {
  const formatter = useFormatter();
  return (
    <Sheet title={usage.label} onClose={onClose}>
      {SOURCES.filter(({ source }) => usage.entryCounts[source] > 0).map(({ source, title }, index) => {
        const { kWh, runtimeMin } = sumUsage(usage.entries.filter((entry) => entry.source === source));
        const extent = `${formatRuntime(runtimeMin, formatter)} on ${formatDayCount(usage.entryCounts[source])}.`;
        return (
          <Fragment key={source}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              value={formatKWhWithUnit(kWh, formatter)}
              subtitle={`${extent} ${explainSource(source, usage, formatter)}`}
            />
          </Fragment>
        );
      })}
    </Sheet>
  );
}
