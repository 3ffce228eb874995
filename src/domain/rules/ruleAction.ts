import type { RuleDraft } from '../rule';

/** Returns whether the channel is on while the rule runs. */
export function isTurningOn({ action, level }: Pick<RuleDraft, 'action' | 'level'>): boolean {
  return action === 'SetLevel' ? level !== 0 : action === 'On';
}
