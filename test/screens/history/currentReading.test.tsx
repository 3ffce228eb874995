import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { openSensor } from './sensorDetail';

describe('Sensor detail current reading', () => {
  it.each([
    [25, '25.0', 'In range'],
    [27.1, '27.1', 'High'],
    [22.9, '22.9', 'Low'],
    [85, '85.0', 'Sensor fault'],
    [null, '–', 'No reading'],
  ])('shows %p as %s with the tag %s', async (value, valueText, tag) => {
    await openSensor('Temperature', {
      beforeLaunch: ({ simulator }) => simulator.faults.forceSensorValue('temperature', value),
    });

    expect(screen.getByText(valueText)).toBeOnTheScreen();
    expect(screen.getAllByText(tag)[0]).toBeOnTheScreen();
  });

  it('shows the night target in the dark period', async () => {
    await openSensor('Temperature', { now: '2026-05-20T02:00:00Z' });

    expect(screen.getByText('Night target 20 °C · updated now')).toBeOnTheScreen();
  });

  it('marks an outdated reading, with its age', async () => {
    const { simulator } = await openSensor('Soil, pot 1');

    simulator.faults.freezeSensor('soil');
    await advanceTime(6.5 * MINUTE_MS, 5000);

    expect(screen.getByText('Not live')).toBeOnTheScreen();
    expect(screen.getByText('Target 35–65 % · updated 6 min ago')).toBeOnTheScreen();
  });

  it('says when the controller no longer has the sensor', async () => {
    const { simulator } = await openSensor('CO₂');

    simulator.faults.removeSensor('co2');
    await advanceTime(5000);

    expect(screen.getByText('This sensor is gone')).toBeOnTheScreen();
  });
});
