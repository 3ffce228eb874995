// A response within these limits cannot exhaust the phone's memory, block its UI or overflow a calculation.

export const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;
/** Above what the densest history of `MAX_RESPONSE_BYTES` holds. */
export const MAX_JSON_VALUE_COUNT = 750_000;
export const MAX_RECORD_COUNT = 2000;
export const MAX_SCHEDULE_ENTRY_COUNT = 16;
export const MAX_FIELD_ERROR_COUNT = 50;
export const MAX_TEXT_LENGTH = 200;
const MAX_MAGNITUDE = 1e12;

/** Sums and unit conversions of such numbers stay finite. */
export function isBoundedNumber(value: unknown): value is number {
  return typeof value === 'number' && value <= MAX_MAGNITUDE && value >= -MAX_MAGNITUDE;
}
