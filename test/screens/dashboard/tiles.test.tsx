import { screen } from '@testing-library/react-native';

import { MAIN_TENT, SEEDLING_SHELF, type ControllerDefinition } from '../../../dev/simulator/definitions';
import { MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { renderApp, type RenderOptions } from '../../support/renderApp';
import { getConnectionBadge, getTile } from '../../support/screenQueries';

function renderWithValues(values: Record<string, number | null>, options: RenderOptions = {}) {
  return renderApp({
    ...options,
    beforeLaunch: ({ simulator }) =>
      Object.entries(values).forEach(([sensorId, value]) =>
        simulator.faults.forceSensorValue(sensorId, value),
      ),
  });
}

function addSensor(sensor: ControllerDefinition['sensors'][number]): ControllerDefinition[] {
  return [{ ...MAIN_TENT, sensors: [...MAIN_TENT.sensors, sensor] }];
}

describe('position against the target', () => {
  it.each([
    [25, 'Target 25'],
    [27, 'Target 25'],
    [27.1, 'High · 23–27'],
    [22.9, 'Low · 23–27'],
  ])('describes %d °C by day as "%s"', async (temperature, expectedText) => {
    await renderWithValues({ temperature });

    expect(getTile('Temperature')).toHaveTextContent(expectedText, { exact: false });
  });

  it('uses the night target in the dark period', async () => {
    await renderWithValues({ temperature: 25 }, { now: '2026-05-20T01:00:00Z' });

    expect(getTile('Temperature')).toHaveTextContent(/High · 18–22/);
  });

  it('does not judge CO₂ in the dark period', async () => {
    await renderWithValues({ co2: 400 }, { now: '2026-05-20T01:00:00Z' });

    expect(getTile('CO₂')).toHaveTextContent(/Day target only/);
  });

  it('does not judge a second temperature sensor', async () => {
    await renderApp({
      definitions: addSensor({ id: 'water', type: 'Temperature', label: 'Reservoir', unit: '°C' }),
    });

    expect(getTile('Reservoir')).toHaveTextContent(/No target/);
  });
});

describe('values', () => {
  it('shows a new value within 5 s', async () => {
    const { simulator } = await renderApp();

    simulator.faults.forceSensorValue('co2', 1234);
    await advanceTime(5000);

    expect(getTile('CO₂')).toHaveTextContent(/1,234ppm/);
  });

  it('converts a sensor that reports °F', async () => {
    const sensors = [{ id: 'temperature', type: 'Temperature' as const, label: 'Air', unit: '°F' }];
    await renderWithValues({ temperature: 77 }, { definitions: [{ ...MAIN_TENT, sensors, rules: [] }] });

    expect(getTile('Air')).toHaveTextContent(/25\.0°C/);
  });

  it('shows a dash for a null temperature and its calculated VPD, and still shows humidity', async () => {
    await renderWithValues({ temperature: null, humidity: 58.4 }, { definitions: [SEEDLING_SHELF] });

    expect(getTile('Shelf air')).toHaveTextContent(/^Shelf air–No reading/);
    expect(getTile('VPD')).toHaveTextContent(/^VPDcalculated–No reading/);
    expect(getTile('Dome RH')).toHaveTextContent(/58\.4%/);
  });

  it('flags an impossible value as a sensor fault', async () => {
    await renderWithValues({ temperature: 85 });

    expect(getTile('Temperature')).toHaveTextContent(/^Temperature–Sensor fault/);
  });

  it('says so when the controller has no sensors', async () => {
    await renderApp({ definitions: [{ ...MAIN_TENT, sensors: [], rules: [] }] });

    expect(screen.getByText('No sensors connected')).toBeOnTheScreen();
  });
});

describe('trend', () => {
  it.each([
    [29, 'rising'],
    [21, 'falling'],
  ])('is seeded from history, so that %d °C is %s at launch', async (temperature, expectedTrend) => {
    await renderWithValues({ temperature });

    expect(getTile('Temperature')).toHaveAccessibleName(new RegExp(expectedTrend));
  });

  it('is steady once the value has been constant for 20 min', async () => {
    await renderWithValues({ temperature: 29 });

    await advanceTime(21 * MINUTE_MS, MINUTE_MS);

    expect(getTile('Temperature')).toHaveAccessibleName(/steady/);
  });
});

describe('a reading that is 10 min old while polls succeed', () => {
  beforeEach(async () => {
    const { simulator } = await renderApp({ definitions: [SEEDLING_SHELF] });
    simulator.faults.freezeSensor('temperature');
    await advanceTime(10.5 * MINUTE_MS, MINUTE_MS);
  });

  it('leaves the controller Online', () => {
    expect(getConnectionBadge()).toHaveTextContent('Online');
  });

  it('is outdated, with its age and no trend', () => {
    expect(getTile('Shelf air')).toHaveAccessibleName(/Outdated, not live, last updated 10 min ago$/);
  });

  it('makes calculated VPD outdated', () => {
    expect(getTile('VPD')).toHaveAccessibleName(/Outdated/);
  });

  it('leaves the other tiles live', () => {
    expect(getTile('Dome RH')).toHaveAccessibleName(/, updated now$/);
  });
});

describe('a controller whose clock is in 1970', () => {
  beforeEach(() =>
    renderApp({
      beforeLaunch({ simulator }) {
        simulator.faults.setClockOffset(-Date.now());
        simulator.faults.forceSensorValue('temperature', 24.5);
      },
    }),
  );

  it('shows the value as live, with no age in years', () => {
    expect(getTile('Temperature')).toHaveAccessibleName(/24\.5 °C.*, updated now$/);
  });

  it('warns that schedules may run at the wrong time', () => {
    expect(screen.getByText(/schedules may run at the wrong time/)).toBeOnTheScreen();
  });
});
