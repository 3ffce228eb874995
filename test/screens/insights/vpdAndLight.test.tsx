import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { advanceTime } from '../../support/advanceTime';
import { drawChart, getChartLabels } from '../../support/charts';
import type { RenderOptions } from '../../support/renderApp';
import { stubResponse } from '../../support/stubResponse';
import { enterText, pressButton } from '../../support/userActions';
import { renderInsights, retryDownload } from './insightsActions';

function renderAir(temperatureC: number | null, humidity: number, options?: RenderOptions) {
  return renderInsights({
    ...options,
    hasNativeCharts: true,
    beforeLaunch({ simulator }) {
      simulator.faults.forceSensorValue('temperature', temperatureC);
      simulator.faults.forceSensorValue('humidity', humidity);
    },
  });
}

async function saveLeafOffset(text: string): Promise<void> {
  await pressButton(/Leaf temperature offset/);
  await enterText('Offset', text);
  await pressButton('Save');
}

describe('VPD chart', () => {
  it.each([
    [25, 50, 'VPD is too high. At 25.0 °C, raise humidity from 50 % to 63–74 %.'],
    [25, 85, 'VPD is too low. At 25.0 °C, lower humidity from 85 % to 63–74 %.'],
    [25, 68, 'VPD is in range. At 25.0 °C, keep humidity at 63–74 %.'],
    [2, 50, 'At 2.0 °C, no humidity brings VPD into range. Warm the air.'],
  ])('advises on %d °C and %d percent', async (temperatureC, humidity, advice) => {
    await renderAir(temperatureC, humidity);

    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  it('labels its axes in °F', async () => {
    await renderAir(25, 60, { settings: { temperatureUnit: 'F' } });

    expect(getChartLabels(drawChart(/temperature against humidity/))).toEqual(
      expect.arrayContaining(['70°', '80°', '60 %']),
    );
  });

  it('gives no advice while offline', async () => {
    const { simulator } = await renderAir(25, 50);

    simulator.faults.powerOff();
    await advanceTime(45_000);

    expect(screen.getByText('Not live. The last readings were 25.0 °C and 50.0 %.')).toBeOnTheScreen();
  });

  it('names the sensor that has no reading', async () => {
    await renderAir(null, 58.4);

    expect(screen.getByText(/^Temperature has no valid reading/)).toBeOnTheScreen();
  });
});

describe('leaf offset', () => {
  it('shows leaf VPD beside air VPD', async () => {
    await renderAir(24.9, 55);

    await saveLeafOffset('-2');

    expect(screen.getByLabelText('Air VPD: 1.42 kPa')).toBeOnTheScreen();
    expect(screen.getByLabelText('Leaf VPD: 1.06 kPa')).toBeOnTheScreen();
  });

  it('has a keypad with a minus key', async () => {
    await renderAir(24.9, 55);

    await pressButton(/Leaf temperature offset/);

    expect(screen.getByLabelText('Offset')).toHaveProp(
      'keyboardType',
      Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    );
  });

  it('stores −3,6 °F as −2 °C', async () => {
    const app = await renderAir(24.9, 55, { settings: { temperatureUnit: 'F' } });

    await saveLeafOffset('−3,6');

    expect(await app.getSavedControllers()).toMatchObject([{ leafOffsetC: -2 }]);
  });

  it('refuses a leaf temperature in place of an offset', async () => {
    await renderAir(24.9, 55);

    await saveLeafOffset('23');

    expect(screen.getByText('Enter -10 to 10 °C.')).toBeOnTheScreen();
  });

  it('hides leaf VPD once the offset is removed', async () => {
    await renderAir(24.9, 55, { savedController: { leafOffsetC: -2 } });
    await pressButton(/Leaf temperature offset/);

    await pressButton('Remove offset');

    expect(screen.queryByText('Leaf VPD')).toBeNull();
  });
});

describe('daily light integral', () => {
  // 416 µmol/m²/s for 18 h is 26.96 mol/m².
  it('shows each day, with today as partial', async () => {
    await renderInsights();

    expect(
      screen.getByRole('img', { name: /Tuesday (26\.9|27\.0)\. Wednesday 13\.\d, partial\.$/ }),
    ).toBeOnTheScreen();
  });

  it('is absent for a sensor that reports lux', async () => {
    const sensors = MAIN_TENT.sensors.map((sensor) =>
      sensor.id === 'light' ? { ...sensor, unit: 'lux' } : sensor,
    );

    await renderInsights({ definitions: [{ ...MAIN_TENT, sensors }] });

    expect(screen.queryByText('Daily light integral')).toBeNull();
  });

  it('does not call a failed download an empty record', async () => {
    await renderInsights({ beforeLaunch: ({ simulator }) => stubResponse(simulator, 'light/history', 500) });

    expect(screen.getByText('The history of Canopy light didn’t load.')).toBeOnTheScreen();
  });

  it('loads a failed day on request', async () => {
    const { simulator } = await renderInsights({
      beforeLaunch: ({ simulator }) => stubResponse(simulator, 'from=2026-05-16', 500),
    });
    expect(screen.getByRole('img', { name: /Saturday no readings/ })).toBeOnTheScreen();
    simulator.faults.setInterceptor(null);

    await retryDownload('Load missing days');

    expect(screen.getByRole('img', { name: /Saturday 2\d\.\d\./ })).toBeOnTheScreen();
  });
});
