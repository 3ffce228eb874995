import isEqual from 'fast-deep-equal';

import { parseDecimal } from '../number';
import { findRuleChannel } from './equipment';
import { createRuleFormValues, type RuleFormContext, type RuleFormValues } from './ruleForm';
import { RULE_TEMPLATES } from './ruleTemplates';

type RunLimits = Pick<RuleFormValues, 'durationMin' | 'cooldownMin'>;

const PUMP_LIMITS: RunLimits = {
  durationMin: String(RULE_TEMPLATES.water.fields.durationMin),
  cooldownMin: String(RULE_TEMPLATES.water.fields.cooldownMin),
};

function getRunLimits({ durationMin, cooldownMin }: RuleFormValues): RunLimits {
  return { durationMin, cooldownMin };
}

/**
 * Returns the duration and cooldown after the channel or the action in `values` has changed. A relay may be a
 * pump, so turning one on without a duration gets `PUMP_LIMITS`. Any other action loses them again, because
 * they would end a rule that turns a heater off after 1 min.
 */
export function getRunLimitsForAction(values: RuleFormValues, context: RuleFormContext): RunLimits {
  const limits = getRunLimits(values);
  const isTurningRelayOn =
    values.action === 'On' && findRuleChannel(values, context.equipment)?.kind === 'Relay';
  if (!isTurningRelayOn) {
    return isEqual(limits, PUMP_LIMITS) ? getRunLimits(createRuleFormValues(context)) : limits;
  }
  if (limits.durationMin.trim() !== '') {
    return limits;
  }
  const hasCooldown = Boolean(parseDecimal(limits.cooldownMin));
  return hasCooldown ? { ...limits, durationMin: PUMP_LIMITS.durationMin } : PUMP_LIMITS;
}
