import { screen } from '@testing-library/react-native';

import type { Simulator } from '../../../dev/simulator/simulator';
import { advanceTime } from '../../support/advanceTime';
import { dragSlider } from '../../support/dragSlider';
import { getCommandBodies, withinChannel } from '../../support/screenQueries';
import { pressButton, pressElement } from '../../support/userActions';
import { renderControl } from './renderControl';

function answerCommands(simulator: Simulator, createResponse: () => Response): void {
  simulator.faults.setInterceptor(({ method }, respond) =>
    method === 'PATCH' ? createResponse() : respond(),
  );
}

describe('a pending command', () => {
  let simulator: Simulator;

  beforeEach(async () => {
    ({ simulator } = await renderControl());
    simulator.faults.setLatency(2000, 'PATCH');
    await pressElement('switch', 'Light 1');
  });

  it('shows on its own channel only', () => {
    expect(screen.getAllByText('Sending…')).toEqual([withinChannel('light1').getByText('Sending…')]);
  });

  it('does not move the switch before the confirmation', () => {
    expect(screen.getByRole('switch', { name: 'Light 1' })).toBeChecked();
  });

  it('ignores a second press', async () => {
    await pressElement('switch', 'Light 1');
    await advanceTime(5000);

    expect(getCommandBodies(simulator)).toHaveLength(1);
  });
});

describe('a confirmed command', () => {
  it('is not overwritten by a poll that started before it', async () => {
    const { simulator } = await renderControl();
    simulator.faults.setLatency(3000, 'GET /api/channels');
    await advanceTime(5500);

    await dragSlider('Light 2 level', 40);
    await advanceTime(3000);

    expect(withinChannel('light2').getByText('40 %')).toBeOnTheScreen();
  });

  it('shows before the read-back when the response has no body', async () => {
    const { simulator } = await renderControl();
    simulator.faults.setLatency(3000, 'GET');
    answerCommands(simulator, () => new Response(null, { status: 204 }));

    await pressElement('switch', 'Light 1');

    expect(withinChannel('light1').getByText('Manual')).toBeOnTheScreen();
  });
});

describe('a refused command', () => {
  it("shows the controller's message at the channel", async () => {
    const { simulator } = await renderControl();
    answerCommands(simulator, () =>
      Response.json({ errors: { on: 'The driver is too hot.' } }, { status: 422 }),
    );

    await pressElement('switch', 'Light 1');

    expect(withinChannel('light1').getByText('The driver is too hot.')).toBeOnTheScreen();
  });

  it('returns the slider to the confirmed level', async () => {
    const { simulator } = await renderControl();
    answerCommands(simulator, () => new Response('', { status: 403 }));

    await dragSlider('Light 2 level', 40);
    await advanceTime();

    expect(withinChannel('light2').getByText('80 %')).toBeOnTheScreen();
  });
});

describe('a relay On whose response is lost', () => {
  let simulator: Simulator;

  beforeEach(async () => {
    ({ simulator } = await renderControl());
    simulator.faults.dropNextResponse('PATCH');
    await pressElement('switch', 'Pump');
    await pressButton('5 min');
    simulator.faults.setLatency(2000, 'GET /api/channels');
    await advanceTime(4000);
  });

  it('shows "May be running"', () => {
    expect(withinChannel('relay1').getByText('May be running')).toBeOnTheScreen();
  });

  it('keeps Off available', async () => {
    await pressButton('Turn off');

    expect(simulator.state.channels.find(({ id }) => id === 'relay1')).toMatchObject({ on: false });
  });

  it('shows the read-back state', async () => {
    await advanceTime(2000);

    expect(screen.getByRole('switch', { name: 'Pump' })).toBeChecked();
    expect(screen.queryByText('May be running')).toBeNull();
  });

  it('is never sent again', async () => {
    await advanceTime(20_000);

    expect(getCommandBodies(simulator)).toHaveLength(1);
  });
});

describe('a command that is not applied', () => {
  it('reports what the controller holds after a server error', async () => {
    const { simulator } = await renderControl();
    answerCommands(simulator, () => new Response('', { status: 500 }));

    await pressElement('switch', 'Light 1');

    expect(withinChannel('light1').getByText(/The controller has it on at 80 %/)).toBeOnTheScreen();
  });

  it('is not confirmed by a web page with status 200', async () => {
    const { simulator } = await renderControl();
    answerCommands(simulator, () => new Response('<html>Hotel Wi-Fi</html>'));

    await pressElement('switch', 'Light 1');

    expect(withinChannel('light1').getByText('Not changed')).toBeOnTheScreen();
  });
});

describe('a waiting command', () => {
  it('is rejected when the command before it times out', async () => {
    const { simulator } = await renderControl();
    simulator.faults.dropNextResponse('PATCH');
    await pressElement('switch', 'Light 1');
    await pressElement('switch', 'Light 2');

    await advanceTime(10_000);

    expect(withinChannel('light2').getByText(/Nothing was sent/)).toBeOnTheScreen();
  });

  it('is not sent after the app has been in the background', async () => {
    const app = await renderControl();
    app.simulator.faults.setLatency(2000, 'PATCH');
    await pressElement('switch', 'Light 1');
    await pressElement('switch', 'Light 2');

    await app.enterBackground();
    await app.enterForeground();
    await advanceTime(10_000);

    expect(getCommandBodies(app.simulator)).toHaveLength(1);
  });
});
