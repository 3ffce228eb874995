import * as yup from 'yup';

import { createNameSchema } from '../fieldSchemas';
import { findRuleChannel } from './equipment';
import type { RuleNumberField } from './partialRule';
import { RULE_ACTIONS, RULE_OPERATORS } from './rule';
import { findRuleNumberError, type RuleFormContext, type RuleFormValues } from './ruleForm';

const ACTIVE_HOURS_MESSAGE = 'Set both times, or clear both.';

const DEPENDENT_FIELDS: Record<string, keyof RuleFormValues> = {
  sensorId: 'threshold',
  channelId: 'action',
  activeFrom: 'activeTo',
  activeTo: 'activeFrom',
};

function createNumberSchema(field: RuleNumberField, context: RuleFormContext): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .test('number', (_text, { parent, createError }) => {
      const message = findRuleNumberError(field, parent, context);
      return message === null || createError({ message });
    });
}

function createReferenceSchema(records: { id: string }[], message: string): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .test('exists', message, (id) => records.some((record) => record.id === id));
}

/** The save checks that the name is unique, against the controller's current rules. */
export function createRuleFormSchema(context: RuleFormContext): yup.ObjectSchema<RuleFormValues> {
  const { equipment } = context;
  const timeSchema = yup.string().nullable().defined();
  return yup.object({
    name: createNameSchema([]).required('Enter a name.'),
    enabled: yup.boolean().defined(),
    sensorId: createReferenceSchema(equipment.sensors, 'Choose a sensor.'),
    operator: yup.string().defined().oneOf(RULE_OPERATORS),
    threshold: createNumberSchema('threshold', context),
    holdSec: createNumberSchema('holdSec', context),
    channelId: createReferenceSchema(equipment.channels, 'Choose a channel.'),
    action: yup
      .string()
      .defined()
      .oneOf(RULE_ACTIONS)
      .test(
        'dimmable',
        'This channel only turns on or off.',
        (action, { parent }) =>
          action !== 'SetLevel' || findRuleChannel(parent, equipment)?.dimmable !== false,
      ),
    level: createNumberSchema('level', context),
    durationMin: createNumberSchema('durationMin', context),
    cooldownMin: createNumberSchema('cooldownMin', context),
    activeFrom: timeSchema.test(
      'pair',
      ACTIVE_HOURS_MESSAGE,
      (time, { parent }) => time !== null || parent.activeTo === null,
    ),
    activeTo: timeSchema
      .test('pair', ACTIVE_HOURS_MESSAGE, (time, { parent }) => time !== null || parent.activeFrom === null)
      .test(
        'distinct',
        'Choose two different times.',
        (time, { parent }) => time === null || time !== parent.activeFrom,
      ),
  });
}

/** Returns the field whose validity depends on the field `name`, or null. */
export function findDependentField(name: string): keyof RuleFormValues | null {
  return DEPENDENT_FIELDS[name] ?? null;
}

/** Returns the visible field for a key of a 422 response. The `enabled` switch cannot show an error. */
export function findErrorField(errorKey: string, values: RuleFormValues): keyof RuleFormValues | null {
  const canShowError = errorKey !== 'enabled' && (errorKey !== 'level' || values.action === 'SetLevel');
  return canShowError && Object.hasOwn(values, errorKey) ? (errorKey as keyof RuleFormValues) : null;
}
