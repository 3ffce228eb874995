import { advanceTime } from '../support/advanceTime';
import { dragSlider } from '../support/dragSlider';
import { renderApp, type TestApp } from '../support/renderApp';
import { withinChannel } from '../support/screenQueries';
import { openTab } from '../support/userActions';

describe('Manual light control', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderApp();
    await openTab('Control');
    await dragSlider('Light 2 level', 40);
    await advanceTime();
  });

  it('sets the level on the device', () => {
    expect(app.simulator.state.channels.find(({ id }) => id === 'light2')).toMatchObject({
      on: true,
      level: 40,
    });
  });

  it('changes the mode tag to Manual', () => {
    expect(withinChannel('light2').getByText('Manual')).toBeOnTheScreen();
  });

  it('shows the end time of the override', () => {
    expect(withinChannel('light2').getByText('Until 15:02 · 60 min left')).toBeOnTheScreen();
  });
});
