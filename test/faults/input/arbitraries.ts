import fc from 'fast-check';

const EDGE_CASE_TEXTS = [
  ...['', ' ', '.', '..', '\ud800', '__proto__', 'constructor', '${path}', '\u0000', 'x'.repeat(5000)],
  ...['+275760-09-13T00:00:00Z', '-271821-04-20T00:00:00Z', '9999-12-31T23:59:59Z', '0000-01-01T00:00:00Z'],
  ...['2026-05-99', '24:00', '°F', 'Temperature', 'SetLevel'],
];
const EDGE_CASE_NUMBERS = [
  0,
  -1,
  0.5,
  101,
  1e11,
  -1e11,
  Number.MAX_VALUE,
  -Number.MAX_VALUE,
  Number.MIN_VALUE,
];

/** Any text, with extra weight on text that is close to a number. */
export const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
  fc.string({ unit: fc.constantFrom(...'0123456789'), maxLength: 5 }),
  fc.string({ unit: fc.constantFrom(...'01259 .,-−+e'), maxLength: 6 }),
  fc.constantFrom(...EDGE_CASE_TEXTS),
);

/** Returns every copy of `value` in which one field, at any depth, is `replacement`. */
function listVariants(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, field]) =>
    [replacement, ...listVariants(field, replacement)].map((newField) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: newField }),
    ),
  );
}

/** Returns `validBody` with each edge case, and with nothing, in each of its fields. */
export function listEdgeCaseBodies(validBody: object): unknown[] {
  const values = [...EDGE_CASE_TEXTS, ...EDGE_CASE_NUMBERS, undefined, null];
  return values.flatMap((value) => listVariants(validBody, value));
}

/** Generates `validBody` with arbitrary JSON in one field. */
export function createVariantArbitrary(validBody: object): fc.Arbitrary<unknown> {
  return fc
    .tuple(fc.oneof(fc.jsonValue(), fc.double(), textArbitrary), fc.nat())
    .map(([replacement, choice]) => {
      const variants = listVariants(validBody, replacement);
      return variants[choice % variants.length];
    });
}
