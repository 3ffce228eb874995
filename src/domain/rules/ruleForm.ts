import type { Formatter } from '../formatter';
import { parseDecimal } from '../number';
import { findNumberError } from '../fieldSchemas';
import { findRuleSensor, type Equipment, type RuleSensor } from './equipment';
import type { PartialRule, RuleNumberField } from './partialRule';
import type { RuleDraft } from './rule';
import {
  getThresholdLimits,
  THRESHOLD_DECIMAL_COUNT,
  toDisplayThreshold,
  toStoredThreshold,
} from './threshold';

/** Numbers are the typed text, and the threshold is in the grower's unit. */
export type RuleFormValues = Omit<RuleDraft, RuleNumberField> & Record<RuleNumberField, string>;

export interface RuleFormContext {
  /** The rule that filled the form. */
  initialRule: PartialRule;
  equipment: Equipment;
  formatter: Formatter;
}

const NUMBER_LIMITS = {
  holdSec: { min: 0, max: 3600, unit: 's', isInteger: true },
  level: { min: 0, max: 100, unit: '%', isInteger: true },
  durationMin: { min: 1, max: 1440, unit: 'min', isInteger: true, isOptional: true },
  cooldownMin: { min: 0, max: 1440, unit: 'min', isInteger: true },
};

function toThresholdText(
  threshold: number | undefined,
  sensor: RuleSensor | undefined,
  formatter: Formatter,
): string {
  const { temperatureUnit } = formatter.options;
  return threshold === undefined
    ? ''
    : formatter.formatInput(toDisplayThreshold(threshold, sensor, temperatureUnit), THRESHOLD_DECIMAL_COUNT);
}

export function createRuleFormValues({
  initialRule: rule,
  equipment,
  formatter,
}: RuleFormContext): RuleFormValues {
  const toText = (value: number | null | undefined): string =>
    typeof value === 'number' ? formatter.formatInput(value) : '';
  return {
    name: rule.name,
    enabled: rule.enabled,
    sensorId: rule.sensorId,
    operator: rule.operator,
    threshold: toThresholdText(rule.threshold, findRuleSensor(rule, equipment), formatter),
    holdSec: toText(rule.holdSec),
    channelId: rule.channelId,
    action: rule.action,
    level: toText(rule.level),
    durationMin: toText(rule.durationMin),
    cooldownMin: toText(rule.cooldownMin),
    activeFrom: rule.activeFrom,
    activeTo: rule.activeTo,
  };
}

/** Returns the message for the text of `field`, or null when it is valid or the action does not use it. */
export function findRuleNumberError(
  field: RuleNumberField,
  values: RuleFormValues,
  { equipment, formatter }: RuleFormContext,
): string | null {
  if (field === 'threshold') {
    const sensor = findRuleSensor(values, equipment);
    const limits = getThresholdLimits(sensor, formatter.options.temperatureUnit);
    return findNumberError(values.threshold, { ...limits, unit: sensor && formatter.formatUnit(sensor) });
  }
  const isUnused = field === 'level' && values.action !== 'SetLevel';
  return isUnused ? null : findNumberError(values[field], NUMBER_LIMITS[field]);
}

function readNumber(
  field: RuleNumberField,
  values: RuleFormValues,
  context: RuleFormContext,
): number | undefined {
  const isValid = findRuleNumberError(field, values, context) === null;
  return isValid ? (parseDecimal(values[field]) ?? undefined) : undefined;
}

function readThreshold(values: RuleFormValues, context: RuleFormContext): number | undefined {
  const { initialRule, equipment, formatter } = context;
  const sensor = findRuleSensor(values, equipment);
  const value = readNumber('threshold', values, context);
  if (value === undefined) {
    return undefined;
  }
  // The text is rounded, so converting an unedited value back could change it.
  const isUnedited = values.threshold === toThresholdText(initialRule.threshold, sensor, formatter);
  return isUnedited
    ? initialRule.threshold
    : toStoredThreshold(value, sensor, formatter.options.temperatureUnit);
}

function readLevel(values: RuleFormValues, context: RuleFormContext): number | null | undefined {
  if (values.action === 'SetLevel') {
    return readNumber('level', values, context);
  }
  return values.action === context.initialRule.action ? context.initialRule.level : null;
}

/** Converts the form to the controller's units. */
export function readRuleForm(values: RuleFormValues, context: RuleFormContext): PartialRule {
  return {
    ...values,
    name: values.name.trim(),
    threshold: readThreshold(values, context),
    holdSec: readNumber('holdSec', values, context),
    level: readLevel(values, context),
    durationMin: values.durationMin.trim() === '' ? null : readNumber('durationMin', values, context),
    cooldownMin: readNumber('cooldownMin', values, context),
  };
}

/** Returns the text of the threshold field after the sensor changes from that of `values` to `sensorId`. */
export function getThresholdTextForSensor(
  sensorId: string,
  values: RuleFormValues,
  context: RuleFormContext,
): string {
  const previousSensor = findRuleSensor(values, context.equipment);
  const sensor = findRuleSensor({ sensorId }, context.equipment);
  if (previousSensor) {
    const isSameQuantity = previousSensor.type === sensor?.type && previousSensor.unit === sensor.unit;
    return isSameQuantity ? values.threshold : '';
  }
  // Without a sensor, the stored threshold was shown without conversion to the grower's unit.
  const { initialRule, equipment, formatter } = context;
  const isUnconverted =
    !findRuleSensor(initialRule, equipment) &&
    values.threshold === toThresholdText(initialRule.threshold, undefined, formatter);
  return isUnconverted ? toThresholdText(initialRule.threshold, sensor, formatter) : values.threshold;
}
