import * as yup from 'yup';

import { OVERRIDE_MINUTES } from '../../src/domain/channel';
import { PHASES } from '../../src/domain/profiles/profile';
import { RULE_ACTIONS, RULE_OPERATORS } from '../../src/domain/rules/rule';
import { TIME_OF_DAY_PATTERN } from '../../src/domain/timeWindow';
import type { ControllerState, WireChannel } from './wireFormat';

// The limits are stated here apart from the app's forms, so that a wrong limit in a form fails a test.

/** Answered with status 422 and `{ errors }`. */
export class FieldErrors extends Error {
  constructor(readonly errors: Record<string, string>) {
    super(`Invalid fields: ${Object.keys(errors).join(', ')}.`);
  }
}

/** Throws `FieldErrors` with the first message of each invalid field. Nothing is coerced. */
export function validateBody<Body>(schema: yup.Schema<Body>, body: unknown): Body {
  try {
    return schema.validateSync(body, { strict: true, abortEarly: false });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) {
      throw error;
    }
    const entries = error.inner.map(({ path, message }) => [path || 'body', message]);
    throw new FieldErrors(Object.fromEntries(entries.reverse()));
  }
}

function createRangeSchema(min: number, max: number) {
  const message = `Must be ${min} to ${max}`;
  return yup.number().typeError(message).required(message).min(min, message).max(max, message);
}

function createNameSchema(otherRecords: { name: string }[]) {
  const normalizeName = (name: string): string => name.trim().toLowerCase();
  return yup
    .string()
    .required('Must be 1 to 40 characters')
    .test('length', 'Must be 1 to 40 characters', (name) => name.trim() !== '' && [...name].length <= 40)
    .test('unique', 'Name is already in use', (name) =>
      otherRecords.every((other) => normalizeName(other.name) !== normalizeName(name)),
    );
}

const percentSchema = createRangeSchema(0, 100);
const timeSchema = yup.string().required().matches(TIME_OF_DAY_PATTERN, 'Must be HH:mm');

export function createCommandSchema({ dimmable }: WireChannel) {
  const { min, max } = OVERRIDE_MINUTES;
  return yup
    .object({
      on: yup.boolean(),
      level: percentSchema
        .optional()
        .test('dimmable', 'Channel is not dimmable', (level) => dimmable || level === undefined),
      overrideMin: yup
        .number()
        .test(
          'range',
          `Must be ${min} to ${max}`,
          (minutes) => !minutes || (minutes >= min && minutes <= max),
        ),
    })
    .required();
}

export function createProfileSchema(otherProfiles: { name: string }[]) {
  return yup
    .object({
      name: createNameSchema(otherProfiles),
      phase: yup.string().required().oneOf(PHASES),
      lightSchedule: yup
        .array(
          yup
            .object({
              channelIndex: createRangeSchema(1, 4).integer(),
              onTime: timeSchema,
              offTime: timeSchema.notOneOf([yup.ref('onTime')], 'Must differ from the on time'),
              level: percentSchema,
            })
            .required(),
        )
        .required(),
      tempDayC: createRangeSchema(5, 40),
      tempNightC: createRangeSchema(5, 40),
      humDay: percentSchema,
      humNight: percentSchema,
      vpdMin: createRangeSchema(0, 3),
      vpdMax: createRangeSchema(0, 3).test(
        'order',
        'Must be above the minimum',
        (max, { parent }) => !(max <= parent.vpdMin),
      ),
      co2Target: createRangeSchema(300, 2000),
      soilMin: percentSchema,
      soilMax: percentSchema.test(
        'order',
        'Must be above the minimum',
        (max, { parent }) => !(max <= parent.soilMin),
      ),
    })
    .required();
}

export function createRuleSchema(otherRules: { name: string }[], { sensors, channels }: ControllerState) {
  return yup
    .object({
      name: createNameSchema(otherRules),
      enabled: yup.boolean().required(),
      sensorId: yup
        .string()
        .required()
        .test(
          'exists',
          'Unknown sensor',
          (sensorId, { parent }) => !parent.enabled || sensors.some(({ id }) => id === sensorId),
        ),
      operator: yup.string().required().oneOf(RULE_OPERATORS),
      threshold: yup.number().required(),
      holdSec: createRangeSchema(0, 3600),
      channelId: yup
        .string()
        .required()
        .oneOf(
          channels.map(({ id }) => id),
          'Unknown channel',
        ),
      action: yup
        .string()
        .required()
        .oneOf(RULE_ACTIONS)
        .test(
          'dimmable',
          'Channel is not dimmable',
          (action, { parent }) =>
            action !== 'SetLevel' || channels.some(({ id, dimmable }) => id === parent.channelId && dimmable),
        ),
      level: percentSchema
        .nullable()
        .test(
          'required',
          'Required for SetLevel',
          (level, { parent }) => parent.action !== 'SetLevel' || level !== null,
        ),
      durationMin: createRangeSchema(1, 1440).nullable(),
      cooldownMin: createRangeSchema(0, 1440),
      activeFrom: timeSchema.nullable(),
      activeTo: timeSchema
        .nullable()
        .test('window', 'Set two different times or neither', (activeTo, { parent: { activeFrom } }) =>
          activeTo === null ? activeFrom === null : activeFrom !== null && activeFrom !== activeTo,
        ),
    })
    .required();
}
