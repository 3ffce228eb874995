import { parseSensors } from './parseSensors';

const SENSOR = {
  id: 's3',
  type: 'Humidity',
  label: 'Tent RH',
  unit: '%',
  value: 58.4,
  updatedAt: '2026-05-20T21:14:05Z',
};

function parseSensor(changes: object) {
  return parseSensors([{ ...SENSOR, ...changes }], 'GC:1')[0];
}

describe('parseSensors', () => {
  it('parses a record without a controllerId', () => {
    expect(parseSensor({})).toEqual({
      id: 's3',
      type: 'Humidity',
      label: 'Tent RH',
      unit: '%',
      reportsFahrenheit: false,
      value: 58.4,
      updatedAtMs: Date.UTC(2026, 4, 20, 21, 14, 5),
    });
  });

  it.each(['Wind', null, 7])('maps the type %p to Other', (type) => {
    expect(parseSensor({ type })?.type).toBe('Other');
  });

  it.each(['NaN', '58', {}, true, undefined])('maps the value %p to null', (value) => {
    expect(parseSensor({ value })?.value).toBeNull();
  });

  it('uses the id for a null label', () => {
    expect(parseSensor({ label: null })?.label).toBe('s3');
  });

  it('reads a timestamp without a zone as UTC', () => {
    expect(parseSensor({ updatedAt: '2026-05-20T21:14:05' })?.updatedAtMs).toBe(Date.parse(SENSOR.updatedAt));
  });

  it.each(['°F', 'F', ' °f ', 'degF', '℉'])('converts a temperature with the unit %p', (unit) => {
    expect(parseSensor({ type: 'Temperature', unit, value: 77 })).toMatchObject({ unit: '°C', value: 25 });
  });

  it('maps a negative VPD to 0', () => {
    expect(parseSensor({ type: 'VPD', value: -0.04 })?.value).toBe(0);
  });

  it('refuses duplicate ids', () => {
    expect(() => parseSensors([SENSOR, SENSOR], 'GC:1')).toThrow('unexpectedResponse');
  });
});
