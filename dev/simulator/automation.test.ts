import { createLightSchedule, MAIN_TENT } from './definitions';
import { createFixture, HUMIDITY_RULE } from './testFixture';

describe('profile execution', () => {
  it.each([
    ['17:59', false],
    ['18:00', true],
    ['00:00', true],
    ['09:59', true],
    ['10:00', false],
  ])('with lights from 18:00 to 10:00, at %s on is %s', (time, expected) => {
    const profiles = [
      { ...MAIN_TENT.profiles[0]!, lightSchedule: createLightSchedule('18:00', '10:00', 70) },
    ];
    const { getChannel } = createFixture({ profiles }, { startMs: Date.parse(`2026-05-20T${time}:00Z`) });

    expect(getChannel('light3')).toMatchObject({ on: expected, level: 70, mode: 'Profile' });
  });

  it('follows the wall clock across a daylight saving change', () => {
    const startMs = Date.parse('2026-10-24T22:00:00Z');
    const { getChannel, advanceMinutes } = createFixture({}, { startMs, timeZone: 'Europe/Berlin' });

    advanceMinutes(6 * 60 - 1);
    expect(getChannel('light1').on).toBe(false);
    advanceMinutes(1);

    expect(getChannel('light1').on).toBe(true);
  });

  it('executes an applied profile at once', async () => {
    const { sendRequest, getChannel } = createFixture();

    await sendRequest('POST', '/profiles/chili/apply');

    expect(getChannel('light1').level).toBe(100);
  });

  it('keeps every channel off without an active profile', () => {
    const { simulator } = createFixture({ profiles: [] });

    expect(simulator.state.channels.filter(({ on }) => on)).toEqual([]);
  });

  it('runs the pump when the soil is below the minimum', () => {
    const { simulator, getChannel } = createFixture();

    Object.assign(simulator.state.profiles[0]!, { soilMin: 70, soilMax: 80 });

    expect(getChannel('relay1')).toMatchObject({ on: true, mode: 'Profile' });
  });

  it('never runs the pump for thresholds of 0 to 1 %', () => {
    const { simulator, advanceMinutes } = createFixture();
    Object.assign(simulator.state.profiles[0]!, { soilMin: 0, soilMax: 1 });
    simulator.state.energy = [];

    advanceMinutes(5 * 24 * 60);

    expect(simulator.state.energy.filter(({ channelId }) => channelId === 'relay1')).toEqual([]);
  });
});

describe('rule execution', () => {
  function createHumidFixture(...ruleOverrides: Partial<typeof HUMIDITY_RULE>[]) {
    const fixture = createFixture({
      rules: ruleOverrides.map((overrides, index) => ({
        ...HUMIDITY_RULE,
        id: `rule${index}`,
        ...overrides,
      })),
    });
    fixture.faults.forceSensorValue('humidity', 72);
    return fixture;
  }

  it('turns the channel on in Rule mode', () => {
    expect(createHumidFixture({}).getChannel('fan1')).toMatchObject({ on: true, mode: 'Rule' });
  });

  it('records a trigger that happened between two reads', () => {
    const { simulator, advanceMinutes } = createHumidFixture({ holdSec: 90 });

    advanceMinutes(10);

    expect(simulator.state.rules[0]?.lastTriggeredAt).toBe('2026-05-20T12:01:30Z');
  });

  it.each([
    ['disabled', { enabled: false }],
    ['outside its active hours', { activeFrom: '22:00', activeTo: '06:00' }],
  ])('ignores a rule that is %s', (_title, overrides) => {
    expect(createHumidFixture(overrides).getChannel('fan1')).toMatchObject({ on: false, mode: 'Profile' });
  });

  it('gives the channel to the last triggered rule', () => {
    const { getChannel, advanceMinutes } = createHumidFixture(
      { action: 'SetLevel', level: 30, holdSec: 60 },
      { action: 'SetLevel', level: 90 },
    );

    advanceMinutes(1);

    expect(getChannel('fan1').level).toBe(30);
  });

  it('returns the channel to the profile when the rule is deleted', async () => {
    const { getChannel, sendRequest } = createHumidFixture({});

    await sendRequest('DELETE', '/rules/rule0');

    expect(getChannel('fan1')).toMatchObject({ on: false, mode: 'Profile' });
  });

  it('triggers no built-in rule in a normal week', () => {
    const { simulator, advanceMinutes } = createFixture();

    advanceMinutes(7 * 24 * 60);

    expect(simulator.state.rules.map(({ lastTriggeredAt }) => lastTriggeredAt)).toEqual([null, null]);
  });
});

describe('channel priority', () => {
  async function createOverriddenFixture() {
    const fixture = createFixture({
      rules: [{ ...HUMIDITY_RULE, channelId: 'light1', action: 'SetLevel', level: 50 }],
    });
    fixture.faults.forceSensorValue('humidity', 72);
    await fixture.sendRequest('PATCH', '/channels/light1', { on: true, level: 20, overrideMin: 5 });
    return fixture;
  }

  it('prefers Manual to Rule until the override ends', async () => {
    const { getChannel, advanceMinutes } = await createOverriddenFixture();

    advanceMinutes(4.9);

    expect(getChannel('light1')).toMatchObject({
      mode: 'Manual',
      level: 20,
      overrideUntil: '2026-05-20T12:05:00Z',
    });
  });

  it('prefers Rule to Profile when the override ends', async () => {
    const { getChannel, advanceMinutes } = await createOverriddenFixture();

    advanceMinutes(5);

    expect(getChannel('light1')).toMatchObject({ mode: 'Rule', level: 50, overrideUntil: null });
  });

  it('returns to Profile when the override and the rule have ended', async () => {
    const { getChannel, advanceMinutes, faults } = await createOverriddenFixture();

    faults.restoreSensor('humidity');
    advanceMinutes(5);

    expect(getChannel('light1')).toMatchObject({ mode: 'Profile', level: 80 });
  });

  it('answers a release with the automated state', async () => {
    const { sendRequest } = await createOverriddenFixture();

    const { body } = await sendRequest('PATCH', '/channels/light1', { overrideMin: 0 });

    expect(body).toMatchObject({ mode: 'Rule', level: 50, overrideUntil: null });
  });
});
