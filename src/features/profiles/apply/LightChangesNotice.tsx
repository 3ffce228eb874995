import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { getImmediateLightChanges, type LightChange } from '../../../domain/profiles/applyEffects';
import type { LightScheduleEntry } from '../../../domain/profiles/profile';
import { SECOND_MS } from '../../../domain/time';
import { useController } from '../../../state/ControllerScope';
import { useLiveState } from '../../../state/liveHooks';
import { useNow } from '../../../state/useNow';
import { keepNumbersAttached } from '../../../ui/keepNumbersAttached';
import { Notice } from '../../../ui/Notice';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

function describeChange({ light, kind, level }: LightChange): string {
  switch (kind) {
    case 'turnsOn':
      return light.dimmable ? `Turning on at ${level} %` : 'Turning on';
    case 'turnsOff':
      return 'Turning off';
    case 'changesLevel':
      return `Changing to ${level} %`;
  }
}

/** Returns one line per distinct change, such as "Turning off: Light 1, Light 2". */
function describeChanges(changes: LightChange[]): string {
  return [...new Set(changes.map(describeChange))]
    .map((description) => {
      const matchingChanges = changes.filter((change) => describeChange(change) === description);
      return `${description}: ${matchingChanges.map(({ light }) => light.label).join(', ')}`;
    })
    .join('\n');
}

/** Says which lights switch at the moment that `schedule` is applied. */
export function LightChangesNotice({ schedule }: { schedule: LightScheduleEntry[] }): ReactElement {
  const { timeZone } = useController();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const channels = useLiveState((state) => state.channels);
  const isLive = useLiveState(({ status }) => status === 'Online');

  if (!isLive) {
    return (
      <Notice
        tone="warning"
        icon={Lightbulb}
        title="Lights may switch now"
        message="There is no live data from the controller to tell."
      />
    );
  }
  const changes = getImmediateLightChanges(schedule, channels, nowMs, timeZone);
  if (changes.length === 0) {
    return <Notice icon={Lightbulb} title="No light changes now" />;
  }
  return (
    <Notice
      tone="warning"
      icon={Lightbulb}
      title="Lights change now"
      message={keepNumbersAttached(describeChanges(changes))}
    />
  );
}
