import { DateTime } from 'luxon';
import * as yup from 'yup';

import { TIME_OF_DAY_PATTERN } from '../domain/timeWindow';
import { isBoundedNumber, MAX_RECORD_COUNT, MAX_TEXT_LENGTH } from './limits';
import { RequestError } from './requestError';

// A required field invalidates the response. A lenient field falls back to null or empty text.

export const requiredText = yup.string().strict().required();
export const requiredNumber = yup
  .number()
  .strict()
  .required()
  .test((value) => isBoundedNumber(value));
export const requiredBoolean = yup.boolean().strict().required();
export const requiredTimeOfDay = requiredText.matches(TIME_OF_DAY_PATTERN);

/** `.` and `..` would address another resource, and `encodeURIComponent` throws on a lone surrogate. */
function isUsableInPath(id: string): boolean {
  try {
    return !/^\.\.?$/.test(encodeURIComponent(id));
  } catch {
    return false;
  }
}

export const requiredId = requiredText.max(MAX_TEXT_LENGTH).test(isUsableInPath);

export const lenientText = yup
  .mixed<string>()
  .transform((value: unknown) => (typeof value === 'string' ? value.slice(0, MAX_TEXT_LENGTH) : ''))
  .default('');

export const lenientNumber = yup
  .mixed<number>()
  .transform((value: unknown) => (isBoundedNumber(value) ? value : null))
  .nullable()
  .default(null);

/**
 * Parses an ISO timestamp into epoch milliseconds. A timestamp without a zone is UTC. The year has four digits,
 * so that adding a clock offset stays within the range of `Date`.
 */
export const lenientTimestamp = yup
  .mixed<number>()
  .transform((value: unknown) => {
    const dateTime = typeof value === 'string' ? DateTime.fromISO(value, { zone: 'utc' }) : null;
    return dateTime?.isValid && dateTime.year >= 0 && dateTime.year <= 9999 ? dateTime.toMillis() : null;
  })
  .nullable()
  .default(null);

export function createEnumField<Value extends string>(
  values: readonly Value[],
  fallback: Value,
): yup.MixedSchema<Value, yup.AnyObject, Value, 'd'> {
  return yup
    .mixed<Value>()
    .transform((value: unknown) => values.find((candidate) => candidate === value) ?? fallback)
    .default(fallback) as yup.MixedSchema<Value, yup.AnyObject, Value, 'd'>;
}

export function parseBody<Result>(schema: yup.Schema<Result>, body: unknown): Result {
  try {
    return schema.validateSync(body, { stripUnknown: true });
  } catch {
    throw new RequestError({ kind: 'unexpectedResponse' });
  }
}

function parseList<Item>(itemSchema: yup.Schema<Item>, body: unknown): Item[] {
  if (!Array.isArray(body) || body.length > MAX_RECORD_COUNT) {
    throw new RequestError({ kind: 'unexpectedResponse' });
  }
  return body.map((item) => parseBody(itemSchema, item));
}

export const recordFields = { id: requiredId, controllerId: lenientText };

/** Parses records with unique ids that belong to the controller with `serial`. */
export function parseRecords<Item extends { id: string; controllerId: string }>(
  itemSchema: yup.Schema<Item>,
  body: unknown,
  serial: string,
): Omit<Item, 'controllerId'>[] {
  const records = parseList(itemSchema, body);
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new RequestError({ kind: 'unexpectedResponse' });
  }
  return records.map(({ controllerId, ...record }) => {
    if (controllerId !== '' && controllerId !== serial) {
      throw new RequestError({ kind: 'differentController' });
    }
    return record;
  });
}

export interface ParseContext {
  serial: string;
  clockOffsetMs: number;
}

export function toPhoneTime(controllerTimeMs: number | null, { clockOffsetMs }: ParseContext): number | null {
  return controllerTimeMs === null ? null : controllerTimeMs + clockOffsetMs;
}
