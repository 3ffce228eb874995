import type { Channel } from '../channel';
import { MINUTE_MS } from '../time';
import { isTurningOn } from './partialRule';
import type { Rule } from './rule';

function matchesChannel(rule: Rule, { id, on, level }: Channel): boolean {
  const matchesLevel = rule.action !== 'SetLevel' || !on || rule.level === level;
  return rule.enabled && rule.channelId === id && isTurningOn(rule) === on && matchesLevel;
}

/** Returns whether the latest run of `earlier` can continue after that of `later` has ended. */
function canOutlast(earlier: Rule, later: Rule): boolean {
  const earlierEndMs = (earlier.lastTriggeredAtMs ?? 0) + (earlier.durationMin ?? Infinity) * MINUTE_MS;
  return earlierEndMs > (later.lastTriggeredAtMs ?? 0) + (later.durationMin ?? 0) * MINUTE_MS;
}

/**
 * Returns the rule that drives `channel`, or null when it is not in Rule mode or the rule is ambiguous.
 * The controller does not report the rule, so it is inferred from the channel's state and the trigger times.
 */
export function findDrivingRule(channel: Channel, rules: Rule[]): Rule | null {
  const candidates = channel.mode === 'Rule' ? rules.filter((rule) => matchesChannel(rule, channel)) : [];
  if (candidates.length <= 1) {
    return candidates[0] ?? null;
  }
  const [latest, ...earlierRules] = candidates
    .filter(({ lastTriggeredAtMs }) => lastTriggeredAtMs !== null)
    .sort((a, b) => (b.lastTriggeredAtMs ?? 0) - (a.lastTriggeredAtMs ?? 0));
  return latest && !earlierRules.some((earlier) => canOutlast(earlier, latest)) ? latest : null;
}
