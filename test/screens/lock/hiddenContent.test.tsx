import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { enterText, openTab, pressButton, pressElement } from '../../support/userActions';
import { openDiscoveredController } from '../pairing/pairingActions';
import {
  answerPrompt,
  leaveAndReturn,
  queryLockScreen,
  querySelectedTab,
  renderLockedApp,
  renderUnlockedApp,
} from './lockActions';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

async function editProfile(): Promise<void> {
  await openTab('Automation');
  await pressButton('Edit Chili 12/12');
  await enterText('Name', 'Habanero');
}

describe('at launch', () => {
  it('renders no content before the splash screen hides', async () => {
    const treesAtHide: string[] = [];
    await renderLockedApp({
      beforeLaunch({ services }) {
        services.hideSplashScreen = () => void treesAtHide.push(JSON.stringify(screen.toJSON()));
      },
    });

    expect(treesAtHide).toEqual([expect.not.stringContaining('Main tent')]);
  });

  it('sends no request', async () => {
    const app = await renderLockedApp();

    await advanceTime(10_000);

    expect(app.network.requestLog).toEqual([]);
  });
});

describe('on leaving the app', () => {
  it('covers the content before the timeout ends', async () => {
    const app = await renderUnlockedApp({ timeoutMin: 15 });

    await app.enterBackground();

    expect(screen.getByText('Tent RH', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  it('sends no request between the return and the lock', async () => {
    const app = await renderUnlockedApp();
    const requestCount = app.network.requestLog.length;

    await leaveAndReturn(app, MINUTE_MS);

    expect(app.network.requestLog).toHaveLength(requestCount);
  });
});

describe('while locked', () => {
  it('exposes only the unlock button above an editor with an open sheet', async () => {
    const app = await renderUnlockedApp();
    await editProfile();
    await pressButton('Phase');

    await leaveAndReturn(app);

    expect(screen.getAllByRole(/button|radio|switch|tab/)).toEqual([
      screen.getByRole('button', { name: 'Unlock' }),
    ]);
    expect(screen.getByDisplayValue('Habanero', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  it('has closed the time picker', async () => {
    const app = await renderUnlockedApp();
    await editProfile();
    await pressButton('Lights on');
    expect(screen.getByLabelText('Lights on picker')).toBeOnTheScreen();

    await leaveAndReturn(app);

    expect(screen.queryByLabelText('Lights on picker', INCLUDE_HIDDEN)).toBeNull();
  });

  it('has dismissed the keyboard', async () => {
    const app = await renderUnlockedApp();
    await editProfile();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await leaveAndReturn(app);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('shows no toast for a save that ends meanwhile', async () => {
    const app = await renderUnlockedApp();
    await editProfile();
    app.simulator.faults.setLatency(2000, 'PUT');
    await pressButton('Save');

    await leaveAndReturn(app);
    await advanceTime(5000);

    expect(app.simulator.state.profiles.map(({ name }) => name)).toContain('Habanero');
    expect(app.services.toaster.toasts).toEqual([]);
  });

  if (Platform.OS === 'android') {
    it('intercepts Back', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      const app = await renderUnlockedApp();
      await editProfile();
      await leaveAndReturn(app);

      // Android calls the newest listener first, and stops at one that returns true.
      const handleBack = addListener.mock.lastCall![1] as () => boolean;
      await act(async () => expect(handleBack()).toBe(true));

      expect(queryLockScreen()).toBeOnTheScreen();
      expect(screen.queryByText('Discard your changes?', INCLUDE_HIDDEN)).toBeNull();
    });
  }
});

describe('unlocking', () => {
  it('opens the Dashboard without the sheet that was open', async () => {
    const app = await renderUnlockedApp();
    await openTab('Control');
    await pressElement('switch', 'Pump');
    expect(screen.getByLabelText('Other time')).toBeOnTheScreen();

    await leaveAndReturn(app);
    await answerPrompt(app, 'success');

    expect(querySelectedTab('Dashboard')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Other time', INCLUDE_HIDDEN)).toBeNull();
  });

  it('opens the Dashboard from an editor without changes', async () => {
    const app = await renderUnlockedApp();
    await openTab('Automation');
    await pressButton('Edit Chili 12/12');

    await leaveAndReturn(app);
    await answerPrompt(app, 'success');

    expect(querySelectedTab('Dashboard')).toBeOnTheScreen();
  });

  it('returns to an editor with unsaved changes', async () => {
    const app = await renderUnlockedApp();
    await editProfile();

    await leaveAndReturn(app);
    await answerPrompt(app, 'success');

    expect(screen.getByDisplayValue('Habanero')).toBeVisible();
  });

  it('returns to a half-typed pairing', async () => {
    const app = await renderUnlockedApp({ isPaired: false });
    await openDiscoveredController();
    await enterText('Password', 'bas');

    await leaveAndReturn(app);
    await answerPrompt(app, 'success');

    expect(screen.getByDisplayValue('bas')).toBeVisible();
  });

  it('returns to the screen whose share sheet caused the lock', async () => {
    const app = await renderUnlockedApp();
    jest
      .spyOn(app.services.fileSharer, 'shareCsv')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await openTab('Energy');
    await pressButton('Share as CSV');

    await leaveAndReturn(app, 2000);
    await answerPrompt(app, 'success');

    expect(querySelectedTab('Energy')).toBeOnTheScreen();
  });
});
