import { screen } from '@testing-library/react-native';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { enterText, pressButton, pressElement, selectTime } from '../../support/userActions';
import { getRuleRequests, openRuleEditor, openRuleList, openTemplate, selectOption } from './ruleActions';

const FAHRENHEIT = { settings: { temperatureUnit: 'F' } } as const;

it('sends every field of a new rule', async () => {
  const app = await openRuleList([]);
  await openTemplate('Start from scratch');

  await selectOption('Sensor', 'VPD');
  await selectOption('Is', 'At most');
  await enterText('Value', ' 0,8 ');
  await enterText('For at least', '45');
  await selectOption('Channel', 'Fan 1');
  await selectOption('Action', 'Set level');
  await enterText('Level', '60');
  await enterText('Duration', '20');
  await enterText('Cooldown', '5');
  await selectTime('From', '22:00');
  await selectTime('Until', '06:00');
  await enterText('Name', ' Night air ');
  await pressElement('switch', 'Enabled');
  await pressButton('Save');

  expect(getRuleRequests(app, 'POST').map(({ body }) => JSON.parse(body))).toEqual([
    {
      name: 'Night air',
      enabled: false,
      sensorId: 'vpd',
      operator: '<=',
      threshold: 0.8,
      holdSec: 45,
      channelId: 'fan1',
      action: 'SetLevel',
      level: 60,
      durationMin: 20,
      cooldownMin: 5,
      activeFrom: '22:00',
      activeTo: '06:00',
    },
  ]);
});

it('updates the sentence while the grower types', async () => {
  await openRuleEditor();

  await enterText('Value', '65');
  await enterText('Duration', '90');

  expect(screen.getByText('When Tent RH is above 65 %, turn Fan 1 on for 1 h 30 min.')).toBeVisible();
});

it('shows an edit in the list after saving', async () => {
  await openRuleEditor();

  await selectOption('Action', 'Turn off');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /turn Fan 1 off/ })).toBeVisible();
});

it('deletes a rule after a confirmation', async () => {
  const { simulator } = await openRuleEditor();

  await pressButton('Delete rule');
  await pressButton('Delete');

  expect(simulator.state.rules).toEqual([]);
  expect(screen.getByText('No rules yet')).toBeVisible();
});

it('does not offer calculated VPD as a sensor', async () => {
  const sensors = MAIN_TENT.sensors.filter(({ type }) => type !== 'VPD');
  await openRuleEditor({}, { definitions: [{ ...MAIN_TENT, sensors }] });

  await pressButton('Sensor');

  expect(screen.getAllByRole('radio')).toHaveLength(sensors.length);
  expect(screen.queryByRole('radio', { name: /VPD/ })).toBeNull();
});

it('clears the value when the sensor changes to another quantity', async () => {
  await openRuleEditor();

  await selectOption('Sensor', 'Temperature');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('');
});

describe('templates', () => {
  it.each([
    ['Vent when humid', 'When Tent RH is above 68 % for 30 s, turn Fan 1 on for 10 min.'],
    ['Cool when hot', 'When Temperature is above 27 °C for 1 min, turn Fan 1 on for 15 min.'],
    ['Water when dry', 'When Soil, pot 1 is below 35 % for 5 min, turn Pump on for 1 min.'],
  ])('saves "%s" without an edit', async (name, sentence) => {
    const { simulator } = await openRuleList([]);
    await openTemplate(name);

    await pressButton('Save');

    expect(simulator.state.rules).toMatchObject([{ name }]);
    expect(screen.getByText(sentence)).toBeVisible();
  });

  it('numbers a name that is in use', async () => {
    await openRuleList([{ name: 'vent when humid' }]);

    await openTemplate('Vent when humid');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vent when humid 2');
  });

  it('asks for the channel when no relay is labelled as a pump', async () => {
    const channels = MAIN_TENT.channels.map((channel) => ({
      ...channel,
      label: `${channel.kind} ${channel.index}`,
    }));
    await openRuleList([], { definitions: [{ ...MAIN_TENT, channels }] });
    await openTemplate('Water when dry');

    await pressButton('Save');

    expect(screen.getByText('Choose a channel.')).toBeVisible();
  });

  it('does not offer a template whose sensor the controller lacks', async () => {
    await openRuleList([], { beforeLaunch: ({ simulator }) => simulator.faults.removeSensor('soil') });

    await pressButton('New rule');

    expect(screen.getByText('Needs a soil moisture sensor.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Water when dry/ })).toBeNull();
  });
});

describe('temperature units', () => {
  it('sends 78 °F as 25.56 and shows 78 again', async () => {
    const { simulator } = await openRuleEditor({ sensorId: 'temperature', threshold: 30 }, FAHRENHEIT);

    await enterText('Value', '78');
    await pressButton('Save');
    await pressButton(/^Vent/);

    expect(simulator.state.rules[0]?.threshold).toBe(25.56);
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('78');
  });

  it('saves an unedited threshold unchanged', async () => {
    const { simulator } = await openRuleEditor({ sensorId: 'temperature', threshold: 27.123 }, FAHRENHEIT);

    await enterText('Name', 'Cooling');
    await pressButton('Save');

    expect(simulator.state.rules[0]).toMatchObject({ name: 'Cooling', threshold: 27.123 });
  });

  it('sends a threshold in °F for a sensor that reports °F', async () => {
    const sensors = [{ id: 'temperature', type: 'Temperature', label: 'Air', unit: '°F' } as const];
    const { simulator } = await openRuleEditor(
      { sensorId: 'temperature' },
      { definitions: [{ ...MAIN_TENT, sensors }] },
    );

    await enterText('Value', '30');
    await pressButton('Save');

    expect(simulator.state.rules[0]?.threshold).toBe(86);
  });

  it('converts the stored threshold when a missing sensor is replaced', async () => {
    await openRuleEditor({ sensorId: 'removed', threshold: 30, enabled: false }, FAHRENHEIT);

    await selectOption('Sensor', 'Temperature');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('86');
  });
});
