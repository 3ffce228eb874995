import type { PartialRule } from './partialRule';

/** Returns whether the channel is on while the rule runs. */
export function isTurningOn({ action, level }: Pick<PartialRule, 'action' | 'level'>): boolean {
  return action === 'SetLevel' ? level !== 0 : action === 'On';
}
