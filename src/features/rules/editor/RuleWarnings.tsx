import type { ReactNode } from 'react';

import { findRuleChannel } from '../../../domain/rules/equipment';
import { findRuleWarnings, type RuleWarning } from '../../../domain/rules/ruleWarnings';
import { useActiveProfile } from '../../../state/queries/profiles';
import { useRules } from '../../../state/queries/rules';
import { Notice } from '../../../ui/Notice';
import { useDraftRule, type RuleFormProps } from '../useDraftRule';

function formatRuleNames([firstName, ...otherNames]: string[]): string {
  if (otherNames.length === 0) {
    return `“${firstName}”`;
  }
  return `“${firstName}” and ${otherNames.length === 1 ? `“${otherNames[0]}”` : `${otherNames.length} other rules`}`;
}

function describeWarning(warning: RuleWarning, channelLabel: string): { title: string; message: string } {
  switch (warning.kind) {
    case 'unlimitedRelay':
      return {
        title: `${channelLabel} has no time limit.`,
        message: 'If the sensor slips or sticks, it stays on. Set a duration.',
      };
    case 'darkPeriod':
      return {
        title: `This can turn ${channelLabel} on in the dark period.`,
        message: `Set active hours so that every run ends within the light hours of “${warning.profileName}”.`,
      };
    case 'oscillation':
      return {
        title: `${channelLabel} could switch back and forth.`,
        message: `${formatRuleNames(warning.ruleNames)} can do the opposite at the same time. Leave a gap between their values or their active hours.`,
      };
    case 'sharedChannel':
      return {
        title: `${formatRuleNames(warning.ruleNames)} also ${warning.ruleNames.length === 1 ? 'drives' : 'drive'} ${channelLabel}.`,
        message: 'The rule that triggered last wins.',
      };
  }
}

export function RuleWarnings({
  ruleId,
  ...props
}: RuleFormProps & { ruleId: string | undefined }): ReactNode {
  const rule = useDraftRule(props, { name: '', enabled: true, holdSec: '', cooldownMin: '' });
  const { data: rules = [] } = useRules();
  const activeProfile = useActiveProfile() ?? null;
  const channel = findRuleChannel(rule, props.context.equipment);
  if (!channel) {
    return null;
  }
  const otherRules = rules.filter(({ id }) => id !== ruleId);
  return findRuleWarnings(rule, { channel, otherRules, activeProfile }).map((warning) => (
    <Notice key={warning.kind} tone="warning" {...describeWarning(warning, channel.label)} />
  ));
}
