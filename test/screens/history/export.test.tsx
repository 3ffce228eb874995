import { MAIN_TENT } from '../../../dev/simulator/definitions';
import type { TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { createPoints, openSensor, selectPeriod, serveHistory } from './sensorDetail';

async function shareLines({ services }: TestApp): Promise<string[]> {
  await pressButton('Share as CSV');
  return services.fileSharer.sharedFiles[0]!.content.slice(1).split('\r\n');
}

describe('Sensor detail export', () => {
  it('shares ISO timestamps, numbers and the unit', async () => {
    const app = await openSensor('Temperature', serveHistory({ temperature: createPoints([-2.5, 24.25]) }));

    expect(await shareLines(app)).toEqual([
      'Time (UTC),Temperature (°C)',
      '2026-05-20T13:55:00.000Z,-2.5',
      '2026-05-20T14:00:00.000Z,24.25',
    ]);
  });

  it('shares °F when the app shows °F', async () => {
    const app = await openSensor('Temperature', {
      settings: { temperatureUnit: 'F' },
      ...serveHistory({ temperature: createPoints([24.1]) }),
    });

    expect(await shareLines(app)).toEqual(['Time (UTC),Temperature (°F)', '2026-05-20T14:00:00.000Z,75.38']);
  });

  it('keeps the label =1+1 as text', async () => {
    const sensors = [{ id: 'temperature', type: 'Temperature', label: '=1+1', unit: '°C' } as const];
    const app = await openSensor('=1+1', { definitions: [{ ...MAIN_TENT, sensors, rules: [] }] });

    expect((await shareLines(app))[0]).toBe("Time (UTC),'=1+1 (°C)");
  });

  it('shares every sample of the period, not only the drawn ones', async () => {
    const app = await openSensor('Temperature');
    await selectPeriod('7 d');

    expect(await shareLines(app)).toHaveLength(1 + 7 * 24 * 12);
  });

  it('names the file after the controller, the sensor and the period', async () => {
    const { services } = await openSensor('Temperature');
    await selectPeriod('7 d');

    await pressButton('Share as CSV');

    expect(services.fileSharer.sharedFiles[0]!.fileName).toBe(
      'Main tent Temperature 2026-05-13 to 2026-05-20.csv',
    );
  });

  it('reports a failure to share', async () => {
    const { services } = await openSensor('Temperature');
    services.fileSharer.shareError = new Error('The disk is full');

    await pressButton('Share as CSV');

    expect(services.toaster.toasts).toContainEqual({ title: 'Couldn’t share the file', kind: 'error' });
  });
});
