import * as yup from 'yup';

import { parseDecimal } from './number';

export const MAX_NAME_LENGTH = 40;
export const NAME_IN_USE_MESSAGE = 'That name is already in use.';

interface NumberFieldOptions {
  min: number;
  max: number;
  unit?: string;
  isInteger?: boolean;
  isOptional?: boolean;
}

/** Returns the message for invalid `text`, or null when it is valid. */
export function findNumberError(text: string, options: NumberFieldOptions): string | null {
  const { min, max, unit = '', isInteger = false, isOptional = false } = options;
  if (text.trim() === '') {
    return isOptional ? null : 'Enter a number.';
  }
  const value = parseDecimal(text);
  if (value === null) {
    return 'Use digits only, with one comma or point for decimals.';
  }
  if (value < min || value > max) {
    return `${`Enter ${min} to ${max} ${unit}`.trim()}.`;
  }
  return isInteger && !Number.isInteger(value) ? 'Enter a whole number.' : null;
}

/** Validates the text of a number field. The value stays text; `parseDecimal` converts it. */
export function createNumberTextSchema(options: NumberFieldOptions): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .test('number', (text, { createError }) => {
      const message = findNumberError(text, options);
      return message === null || createError({ message });
    });
}

export function isSameName(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}

/** Validates and trims a name. An empty name passes unless the caller adds `required`. */
export function createNameSchema(existingNames: string[]): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .trim()
    .test(
      'length',
      `Use at most ${MAX_NAME_LENGTH} characters.`,
      (name) => [...name].length <= MAX_NAME_LENGTH,
    )
    .test('unique', NAME_IN_USE_MESSAGE, (name) => !existingNames.some((other) => isSameName(other, name)));
}
