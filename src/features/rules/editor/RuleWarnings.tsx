import type { ReactNode } from 'react';

import type { ActiveHours } from '../../../domain/rules/activeHours';
import { findRuleChannel } from '../../../domain/rules/equipment';
import { findRuleWarnings, type RuleWarning } from '../../../domain/rules/ruleWarnings';
import { useActiveProfile } from '../../../state/queries/profiles';
import { useRules } from '../../../state/queries/rules';
import type { Action } from '../../../ui/Button';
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
    case 'relayWithoutCooldown':
      return {
        title: `${channelLabel} can run without a pause.`,
        message: 'If the sensor slips or sticks, each run follows the last at once. Set a cooldown.',
      };
    case 'darkPeriod':
      return {
        title: `This can turn ${channelLabel} on in the dark period.`,
        message: warning.lightHours
          ? `Every run should end within the light hours of “${warning.profileName}”.`
          : `No run fits within the light hours of “${warning.profileName}”.`,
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

function setActiveHours(form: RuleFormProps['form'], { activeFrom, activeTo }: ActiveHours): void {
  form.setValue('activeFrom', activeFrom, { shouldDirty: true });
  form.setValue('activeTo', activeTo, { shouldDirty: true });
  form.clearErrors(['activeFrom', 'activeTo']);
}

export function RuleWarnings({
  ruleId,
  ...props
}: RuleFormProps & { ruleId: string | undefined }): ReactNode {
  const rule = useDraftRule(props, { name: '', enabled: true, holdSec: '' });
  const { data: rules = [] } = useRules();
  const activeProfile = useActiveProfile() ?? null;
  const channel = findRuleChannel(rule, props.context.equipment);
  if (!channel) {
    return null;
  }

  function getActions(warning: RuleWarning): Action[] {
    const lightHours = warning.kind === 'darkPeriod' && warning.lightHours;
    return lightHours
      ? [{ label: 'Limit to light hours', onPress: () => setActiveHours(props.form, lightHours) }]
      : [];
  }

  const otherRules = rules.filter(({ id }) => id !== ruleId);
  return findRuleWarnings(rule, { channel, otherRules, activeProfile }).map((warning) => (
    <Notice
      key={warning.kind}
      tone="warning"
      {...describeWarning(warning, channel.label)}
      actions={getActions(warning)}
    />
  ));
}
