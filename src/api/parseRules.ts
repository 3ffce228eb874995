import * as yup from 'yup';
import { RULE_ACTIONS, RULE_OPERATORS, type Rule } from '../domain/rules/rule';

import { TIME_OF_DAY_PATTERN } from '../domain/timeWindow';
import {
  lenientNumber,
  lenientText,
  lenientTimestamp,
  parseRecords,
  recordFields,
  requiredBoolean,
  requiredNumber,
  requiredText,
  toPhoneTime,
  type ParseContext,
} from './schemaFields';

const optionalTimeOfDay = yup.string().matches(TIME_OF_DAY_PATTERN).nullable().default(null);

const ruleSchema = yup.object({
  ...recordFields,
  name: lenientText,
  enabled: requiredBoolean,
  // A controller may clear the id of a sensor that it has removed.
  sensorId: lenientText,
  operator: requiredText.oneOf(RULE_OPERATORS),
  threshold: requiredNumber,
  holdSec: requiredNumber,
  channelId: lenientText,
  action: requiredText.oneOf(RULE_ACTIONS),
  level: lenientNumber,
  durationMin: lenientNumber,
  cooldownMin: requiredNumber,
  activeFrom: optionalTimeOfDay,
  activeTo: optionalTimeOfDay,
  lastTriggeredAt: lenientTimestamp,
});

export function parseRules(body: unknown, context: ParseContext): Rule[] {
  return parseRecords(ruleSchema, body, context.serial).map(({ lastTriggeredAt, ...rule }) => ({
    ...rule,
    lastTriggeredAtMs: toPhoneTime(lastTriggeredAt, context),
  }));
}
