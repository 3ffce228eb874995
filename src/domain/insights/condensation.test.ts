import { listEventKinds, recordDay, REPORT_DAY } from '../../../test/support/reportFixtures';
import { calculateDewPoint } from './condensation';
import { createReport } from './report';

describe('calculateDewPoint', () => {
  it.each([
    [25, 10, -8.77],
    [50, 90, 47.9],
  ])('converts %d °C and %d percent to %d °C', (temperatureC, humidity, expectedC) => {
    expect(calculateDewPoint(temperatureC, humidity)).toBeCloseTo(expectedC, 2);
  });

  it('equals the temperature for a humidity above 100 percent', () => {
    expect(calculateDewPoint(20, 104)).toBeCloseTo(20);
  });

  it('is finite for a humidity of 0', () => {
    expect(calculateDewPoint(20, 0)).toBeGreaterThan(-100);
  });
});

describe('condensation risk', () => {
  // At 20 °C, the dew point is 18 °C at 88.3 %.
  it.each([
    [88, []],
    [89, ['condensation']],
  ])('judges 20 °C and %d percent as %j, without a profile', (humidity, expectedKinds) => {
    const recordings = [recordDay('Temperature'), recordDay('Humidity', [['02:00', '03:00', humidity]])];

    expect(listEventKinds(createReport(recordings, REPORT_DAY, null))).toEqual(expectedKinds);
  });

  it('is found in the coldest air that a sensor can report', () => {
    const recordings = [
      recordDay('Temperature', [['00:00', '24:00', -40]]),
      recordDay('Humidity', [['02:00', '03:00', 82]]),
    ];

    expect(listEventKinds(createReport(recordings, REPORT_DAY, null))).toEqual(['condensation']);
  });

  it.each([
    ['23:57', false],
    ['24:00', true],
  ])('that lasts until %s is ongoing: %s', (endTime, isOngoing) => {
    const recordings = [recordDay('Temperature'), recordDay('Humidity', [['23:00', endTime, 95]])];

    expect(createReport(recordings, REPORT_DAY, null).groups).toMatchObject([{ events: [{ isOngoing }] }]);
  });
});
