import type { RuleDraft } from './rule';

export type RuleNumberField = 'threshold' | 'holdSec' | 'level' | 'durationMin' | 'cooldownMin';

/** A rule that is being edited. A number is undefined while its field is invalid; an unselected id is empty. */
export type PartialRule = Omit<RuleDraft, RuleNumberField> & Partial<Pick<RuleDraft, RuleNumberField>>;

export function hasAllNumbers(rule: PartialRule): rule is RuleDraft {
  return ![rule.threshold, rule.holdSec, rule.level, rule.durationMin, rule.cooldownMin].includes(undefined);
}

/** Returns whether the channel is on while the rule runs. */
export function isTurningOn({ action, level }: Pick<PartialRule, 'action' | 'level'>): boolean {
  return action === 'SetLevel' ? level !== 0 : action === 'On';
}
