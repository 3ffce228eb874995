import { MINUTE_MS, SECOND_MS } from '../time';
import type { RuleDraft, RuleOperator } from './rule';

export type EvaluatedRule = Pick<
  RuleDraft,
  'operator' | 'threshold' | 'holdSec' | 'durationMin' | 'cooldownMin'
>;

/** What `evaluateRule` carries from one sample to the next. Times are infinite, not null, to stay unboxed. */
export interface RuleState {
  /** Whether the rule drives its channel. */
  isRunning: boolean;
  /** The first sample since which the condition has been met. Infinity while it is not met. */
  conditionStartMs: number;
  /** The start of the latest run. -Infinity before the first run. */
  runStartMs: number;
  /** The end of the latest run. Infinity while a run without a duration lasts, -Infinity before the first run. */
  runEndMs: number;
}

export function createRuleState(): RuleState {
  return { isRunning: false, conditionStartMs: Infinity, runStartMs: -Infinity, runEndMs: -Infinity };
}

function compareValue(value: number, operator: RuleOperator, threshold: number): boolean {
  switch (operator) {
    case '>':
      return value > threshold;
    case '<':
      return value < threshold;
    case '>=':
      return value >= threshold;
    case '<=':
      return value <= threshold;
  }
}

/**
 * Advances `state` by one sample and returns whether the rule triggers at `timeMs`. Samples must come in
 * time order, and `value` must be in the unit of `rule.threshold`. Only `state` is modified.
 *
 * - The condition is met when the sample is within the active hours and its value satisfies the operator.
 *   A null value never meets it.
 * - The rule triggers at the first sample at which the condition has been met without interruption for
 *   `holdSec`, no run is in progress and the cooldown is over. The hold time also elapses during a run
 *   and a cooldown.
 * - A run with a duration lasts exactly `durationMin`, whatever the condition and the active hours do.
 * - A run without a duration ends at the first sample that does not meet the condition.
 * - The cooldown starts when a run ends.
 */
export function evaluateRule(
  rule: EvaluatedRule,
  state: RuleState,
  timeMs: number,
  value: number | null,
  isWithinActiveHours: boolean,
): boolean {
  const isConditionMet =
    isWithinActiveHours && value !== null && compareValue(value, rule.operator, rule.threshold);
  state.conditionStartMs = isConditionMet ? Math.min(state.conditionStartMs, timeMs) : Infinity;
  if (!isConditionMet && state.runEndMs === Infinity) {
    state.runEndMs = timeMs;
  }

  const isTriggered =
    timeMs >= state.conditionStartMs + rule.holdSec * SECOND_MS &&
    timeMs >= state.runEndMs + rule.cooldownMin * MINUTE_MS;
  if (isTriggered) {
    state.runStartMs = timeMs;
    state.runEndMs = rule.durationMin === null ? Infinity : timeMs + rule.durationMin * MINUTE_MS;
  }
  state.isRunning = timeMs < state.runEndMs;
  return isTriggered;
}
