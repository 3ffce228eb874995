import fc from 'fast-check';

import { parseHistory } from './parseHistory';

const NOON_MS = Date.parse('2026-05-20T12:00:00Z');
const OPTIONS = {
  range: { startMs: NOON_MS, endMs: Date.parse('2026-05-20T13:00:00Z') },
  clockOffsetMs: 0,
  reportsFahrenheit: false,
};

const createPoint = (time: string, value: unknown) => ({ t: `2026-05-20T${time}`, value });
const parseValues = (body: unknown, options = OPTIONS) => [...parseHistory(body, options)!.values];

describe('parseHistory', () => {
  it.each([null, {}, '[]', 3])('returns null for the body %p', (body) => {
    expect(parseHistory(body, OPTIONS)).toBeNull();
  });

  it('sorts points by time', () => {
    expect(parseValues([createPoint('12:10:00Z', 2), createPoint('12:05:00Z', 1)])).toEqual([1, 2]);
  });

  it('keeps the last of two points with the same time', () => {
    expect(parseValues([createPoint('12:10:00Z', 1), createPoint('12:10:00Z', 2)])).toEqual([2]);
  });

  it('drops null and malformed points', () => {
    const body = [
      null,
      7,
      { value: 1 },
      createPoint('12:01:00Z', null),
      createPoint('12:02:00Z', '24'),
      createPoint('noon', 1),
      createPoint('12:03:00Z', 0),
    ];

    expect(parseValues(body)).toEqual([0]);
  });

  it('includes the start of the range and excludes its end', () => {
    const body = [createPoint('11:59:59Z', 1), createPoint('12:00:00Z', 2), createPoint('13:00:00Z', 3)];

    expect(parseValues(body)).toEqual([2]);
  });

  it.each(['12:00:00Z', '12:00:00', '12:00:00.000', '14:00:00+02:00', '07:00:00-05:00'])(
    'reads %s as noon UTC',
    (time) => {
      expect([...parseHistory([createPoint(time, 1)], OPTIONS)!.timesMs]).toEqual([NOON_MS]);
    },
  );

  it('applies the clock offset before the range filter', () => {
    const body = [{ t: '1970-01-01T00:00:01Z', value: 1 }];

    const series = parseHistory(body, { ...OPTIONS, clockOffsetMs: NOON_MS });

    expect([...series!.timesMs]).toEqual([NOON_MS + 1000]);
  });

  it('converts °F to °C', () => {
    expect(parseValues([createPoint('12:00:00Z', 77)], { ...OPTIONS, reportsFahrenheit: true })).toEqual([
      25,
    ]);
  });

  it('keeps sensor faults', () => {
    expect(parseValues([createPoint('12:00:00Z', -127)])).toEqual([-127]);
  });

  it('returns strictly increasing times and finite values for any array', () => {
    const point = fc.record({
      t: fc.integer({ min: -5, max: 65 }).map((minute) => new Date(NOON_MS + minute * 60_000).toISOString()),
      value: fc.oneof(fc.double(), fc.jsonValue()),
    });

    fc.assert(
      fc.property(fc.array(fc.oneof(point, fc.jsonValue())), (body) => {
        const { timesMs, values } = parseHistory(body, OPTIONS)!;

        expect([...timesMs]).toEqual([...new Set(timesMs)].sort((a, b) => a - b));
        expect(values.filter(Number.isFinite)).toHaveLength(timesMs.length);
      }),
    );
  });
});
