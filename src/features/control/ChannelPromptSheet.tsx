import type { ReactNode } from 'react';

import type { Channel } from '../../domain/channel';
import { formatDuration } from '../../domain/formatter';
import { describeOutput, getChannelOutput } from '../../domain/override';
import { useSettings } from '../../state/AppRuntimeContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DarkPeriodAheadSheet } from './DarkPeriodAheadSheet';
import { OverrideTimeSheet } from './OverrideTimeSheet';
import type { ChannelControls } from './useChannelControls';

export function ChannelPromptSheet({
  channel,
  controls,
}: {
  channel: Channel;
  controls: ChannelControls;
}): ReactNode {
  const { defaultOverrideMin } = useSettings();
  const { prompt, confirmPrompt, closePrompt } = controls;

  switch (prompt?.type) {
    case undefined:
      return null;
    case 'relayTime':
      return (
        <OverrideTimeSheet
          title={`Turn on ${channel.label} for how long?`}
          message="It starts as soon as you pick a time. Afterwards your profile and rules take over, and they may leave it on."
          submitLabel="Turn on"
          onSelect={confirmPrompt}
          onClose={closePrompt}
        />
      );
    case 'changeTime':
      return (
        <OverrideTimeSheet
          title={`Keep ${channel.label} ${describeOutput(getChannelOutput(channel))} for how long?`}
          message="Counted from now. Afterwards your profile and rules take over."
          submitLabel="Set time"
          onSelect={confirmPrompt}
          onClose={closePrompt}
        />
      );
    case 'darkPeriodAhead':
      return (
        <DarkPeriodAheadSheet
          channelLabel={channel.label}
          darkStartMs={prompt.darkStartMs}
          onSelect={confirmPrompt}
          onClose={closePrompt}
        />
      );
    case 'darkPeriod':
    case 'unknownSchedule':
      return (
        <ConfirmSheet
          title={prompt.type === 'darkPeriod' ? 'It’s the dark period' : 'It may be the dark period'}
          message={`Light at night can stress plants and delay flowering. ${channel.label} would stay on for ${formatDuration(defaultOverrideMin)}.`}
          confirmLabel="Turn on anyway"
          onConfirm={() => confirmPrompt()}
          onClose={closePrompt}
        />
      );
  }
}
