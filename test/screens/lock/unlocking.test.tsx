import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, pressElement } from '../../support/userActions';
import { openDiscoveredController } from '../pairing/pairingActions';
import {
  answerPrompt,
  editProfile,
  leaveAndReturn,
  querySelectedTab,
  renderUnlockedApp,
} from './lockActions';

describe('unlocking', () => {
  it('opens the Dashboard without the sheet that was open', async () => {
    const app = await renderUnlockedApp();
    await openTab('Control');
    await pressElement('switch', 'Pump');
    expect(screen.getByLabelText('Other time')).toBeOnTheScreen();

    await leaveAndReturn(app);
    await answerPrompt(app, 'success');

    expect(querySelectedTab('Dashboard')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Other time', { includeHiddenElements: true })).toBeNull();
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
