import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import type { TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import {
  answerPrompt,
  editProfile,
  leaveAndReturn,
  queryLockScreen,
  renderLockedApp,
  renderUnlockedApp,
} from './lockActions';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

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
    // The Dashboard summary downloads its history first.
    await advanceTime(2000, 100);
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

  if (Platform.OS === 'ios') {
    it('draws the lock screen in the window, above toasts and the share sheet', async () => {
      await renderLockedApp();

      const overlay = within(screen.UNSAFE_getByType(FullWindowOverlay));

      expect(overlay.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    });

    describe('a notice that appears in a retained editor', () => {
      const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
      let app: TestApp;

      beforeEach(async () => {
        app = await renderUnlockedApp();
        await editProfile();
        app.simulator.faults.setHang(true);
        await pressButton('Save');
        announce.mockClear();
        await leaveAndReturn(app);
        await advanceTime(10_000);
      });

      it('is not announced', () => {
        expect(announce.mock.calls.map(([message]) => message)).toEqual([
          expect.stringContaining('Your garden is locked'),
        ]);
      });

      it('is announced after unlocking', async () => {
        await answerPrompt(app, 'success');

        expect(announce).toHaveBeenCalledWith('Profile not saved', { queue: true });
      });
    });
  }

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
