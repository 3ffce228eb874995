import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { getSwitcherLabel, openSwitcher, waitUntilOffline } from './controllerActions';
import { createTents, TWO_CONTROLLERS } from './controllerFixtures';

async function renderWithShelf(sensorValues = {}) {
  const app = await renderApp({ definitions: TWO_CONTROLLERS });
  const shelf = app.simulators[1]!;
  for (const [id, value] of Object.entries({ temperature: 23, humidity: 74, soil: 50, ...sensorValues })) {
    shelf.faults.forceSensorValue(id, value);
  }
  return shelf;
}

describe('the switcher', () => {
  it('shows the status and climate of a controller that is not active', async () => {
    await renderWithShelf();

    await openSwitcher();

    expect(getSwitcherLabel('Seedling shelf')).toBe(
      'Seedling shelf, Online, Temperature 23.0 °C, Humidity 74.0 %, VPD 0.73 kPa',
    );
  });

  it('marks the active controller', async () => {
    await renderWithShelf();

    await openSwitcher();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Main tent,/);
  });

  it.each([
    [{ soil: 20 }, 'Seed tray low'],
    [{ temperature: 30 }, 'Shelf air high'],
    [{ temperature: 85 }, 'Shelf air faulty'],
  ])('flags %j as "%s"', async (sensorValues, flag) => {
    await renderWithShelf(sensorValues);

    await openSwitcher();

    expect(screen.getByText(flag)).toBeOnTheScreen();
  });

  it('flags a running override', async () => {
    const shelf = await renderWithShelf();
    const pump = shelf.state.channels.find(({ label }) => label === 'Pump')!;
    Object.assign(pump, { on: true, mode: 'Manual', overrideUntil: '2026-05-20T14:30:00Z' });

    await openSwitcher();

    expect(screen.getByText('Pump manually on')).toBeOnTheScreen();
  });

  it('keeps a running pump visible among more flags than it shows', async () => {
    const shelf = await renderWithShelf({ soil: 20 });
    for (const channel of shelf.state.channels) {
      Object.assign(channel, { on: true, mode: 'Manual', overrideUntil: '2026-05-20T14:30:00Z' });
    }

    await openSwitcher();

    expect(getSwitcherLabel('Seedling shelf')).toMatch(/kPa, Pump manually on, .*, 3 more$/);
  });

  it('shows a dash for a null temperature and its VPD, beside the humidity', async () => {
    await renderWithShelf({ temperature: null, humidity: 58.4 });

    await openSwitcher();

    expect(getSwitcherLabel('Seedling shelf')).toContain('Temperature –, Humidity 58.4 %, VPD –');
  });

  it('marks only an outdated reading and the VPD derived from it as not live', async () => {
    const shelf = await renderWithShelf();
    shelf.faults.freezeSensor('temperature');
    jest.setSystemTime(Date.now() + 10 * 60_000);

    await openSwitcher();

    expect(getSwitcherLabel('Seedling shelf')).toMatch(
      /Online, .* °C \(not live\), Humidity 74.0 %, .* kPa \(not live\)/,
    );
  });

  it('marks the values of an Offline controller as not live, with their time', async () => {
    const shelf = await renderWithShelf();
    await openSwitcher();

    shelf.faults.powerOff();
    await waitUntilOffline();

    expect(getSwitcherLabel('Seedling shelf')).toContain(
      'Offline, Last seen 14:02, Temperature 23.0 °C (not live)',
    );
  });

  it('does not show a controller as Online on data from an earlier opening', async () => {
    const shelf = await renderWithShelf();
    await openSwitcher();
    await pressButton('Close');
    await advanceTime(35_000, 5000);
    shelf.faults.setHang(true);

    await openSwitcher();

    expect(getSwitcherLabel('Seedling shelf')).toContain('Connecting…, Last seen 14:02');
  });

  it('stops polling the other controllers when it closes', async () => {
    const shelf = await renderWithShelf();
    await openSwitcher();
    await pressButton('Close');
    const requestCount = shelf.requestLog.length;

    await advanceTime(15_000, 5000);

    expect(shelf.requestLog).toHaveLength(requestCount);
  });

  it('shows 20 controllers, each with its own status', async () => {
    const app = await renderApp({ definitions: createTents(20) });
    app.simulators.slice(10).forEach(({ faults }) => faults.setHang(true));

    await openSwitcher();

    const statuses = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel.split(', ')[1]);
    expect(statuses).toEqual([...Array(10).fill('Online'), ...Array(10).fill('Connecting…')]);
  });

  it('opens Discovery from Add controller', async () => {
    await renderApp();
    await openSwitcher();

    await pressButton('Add controller');

    expect(screen.getByRole('heading', { name: 'Find controllers' })).toBeOnTheScreen();
  });
});
