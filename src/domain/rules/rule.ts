import type { TimeOfDay } from '../timeWindow';

export const RULE_OPERATORS = ['>', '<', '>=', '<='] as const;
export type RuleOperator = (typeof RULE_OPERATORS)[number];

export const RULE_ACTIONS = ['On', 'Off', 'SetLevel'] as const;
export type RuleAction = (typeof RULE_ACTIONS)[number];

/** The fields of a rule that a grower edits. */
export interface RuleDraft {
  name: string;
  enabled: boolean;
  sensorId: string;
  operator: RuleOperator;
  /** In the unit that the controller reports for the sensor. */
  threshold: number;
  holdSec: number;
  channelId: string;
  action: RuleAction;
  level: number | null;
  durationMin: number | null;
  cooldownMin: number;
  activeFrom: TimeOfDay | null;
  activeTo: TimeOfDay | null;
}

export interface Rule extends RuleDraft {
  id: string;
  lastTriggeredAtMs: number | null;
}
