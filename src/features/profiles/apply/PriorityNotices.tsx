import Hand from 'lucide-react-native/icons/hand';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement, ReactNode } from 'react';

import type { Channel } from '../../../domain/channel';
import type { Profile } from '../../../domain/profiles/profile';
import { findDrivingRule } from '../../../domain/rules/drivingRule';
import type { Rule } from '../../../domain/rules/rule';
import { canLightDarkPeriod } from '../../../domain/rules/ruleWarnings';
import { MINUTE_MS } from '../../../domain/time';
import { useFormatter } from '../../../state/ControllerScope';
import { useLiveState } from '../../../state/liveHooks';
import { useRules } from '../../../state/queries/rules';
import { useNow } from '../../../state/useNow';
import { Notice } from '../../../ui/Notice';

function OverrideNotice({ channels }: { channels: Channel[] }): ReactNode {
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const lines = channels
    .filter(({ mode }) => mode === 'Manual')
    .map(({ label, on, overrideUntilMs }) => {
      const end =
        overrideUntilMs === null ? 'you release it' : formatter.formatTimestamp(overrideUntilMs, nowMs);
      return `${label} stays ${on ? 'on' : 'off'} until ${end}.`;
    });
  return (
    lines.length > 0 && (
      <Notice icon={Hand} title="Manual overrides keep priority" message={lines.join('\n')} />
    )
  );
}

/** Returns null when no rule drives `channel` or can drive it. */
function describeChannelRules(channel: Channel, rules: Rule[]): string | null {
  if (channel.mode === 'Rule') {
    const drivingRule = findDrivingRule(channel, rules);
    return `${drivingRule ? `“${drivingRule.name}”` : 'A rule'} is driving ${channel.label} now.`;
  }
  const [rule, ...otherRules] = rules.filter(({ enabled, channelId }) => enabled && channelId === channel.id);
  if (!rule) {
    return null;
  }
  return `${otherRules.length > 0 ? `${otherRules.length + 1} rules` : `“${rule.name}”`} can switch ${channel.label}.`;
}

function RuleNotice({ channels }: { channels: Channel[] }): ReactNode {
  const { data: rules, isError } = useRules();
  const lines = channels.flatMap((channel) => describeChannelRules(channel, rules ?? []) ?? []);
  if (!rules) {
    lines.push(
      isError ? 'The rules couldn’t be loaded to check which apply.' : 'Checking which rules apply…',
    );
  }
  return (
    lines.length > 0 && <Notice icon={Workflow} title="Rules keep priority" message={lines.join('\n')} />
  );
}

/** Active hours that suited the previous light schedule may not suit that of `profile`. */
function DarkPeriodNotice({ channels, profile }: { channels: Channel[]; profile: Profile }): ReactNode {
  const { data: rules = [] } = useRules();
  const lines = rules.flatMap((rule) => {
    const channel = channels.find(({ id }) => id === rule.channelId);
    return rule.enabled && channel && canLightDarkPeriod(rule, channel, profile)
      ? [`“${rule.name}” can turn ${channel.label} on. Check its active hours.`]
      : [];
  });
  return (
    lines.length > 0 && (
      <Notice tone="warning" title="Light is possible in the dark period" message={lines.join('\n')} />
    )
  );
}

/** Names the overrides and rules that take priority over `profile`. */
export function PriorityNotices({ profile }: { profile: Profile }): ReactElement {
  const channels = useLiveState((state) => state.channels);
  return (
    <>
      <DarkPeriodNotice channels={channels} profile={profile} />
      <OverrideNotice channels={channels} />
      <RuleNotice channels={channels} />
    </>
  );
}
