import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import { renderApp, type TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { editProfile } from '../lock/lockActions';
import { getWrites } from '../profiles/profileActions';
import { openControllerDetail, switchController } from './controllerActions';
import { TWO_CONTROLLERS } from './controllerFixtures';

// An editor has no way to switch or remove a controller, so these tests open it during a slow storage write.
const WRITE_DELAY_MS = 3000;

function delayNextWrite({ services: { keyValueStore } }: TestApp) {
  const setItem = keyValueStore.setItem.bind(keyValueStore);
  jest.spyOn(keyValueStore, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
    await setItem(key, value);
  });
}

describe('a draft that is open when another controller becomes active', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderApp({ definitions: TWO_CONTROLLERS });
    delayNextWrite(app);
    await switchController('Seedling shelf');
    await pressButton('Close');
    await editProfile();
    await advanceTime(WRITE_DELAY_MS);
  });

  it('keeps its text', () => {
    expect(screen.getByDisplayValue('Habanero')).toBeVisible();
  });

  it('is saved to its own controller only', async () => {
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Seedling shelf, switch controller' })).toBeOnTheScreen();
    expect(app.simulators.map(getWrites)).toEqual([['PUT /api/profiles/chili'], []]);
  });
});

describe('a draft that is open when its controller is removed', () => {
  async function removeControllerUnderDraft(definitions = TWO_CONTROLLERS) {
    const app = await renderApp({ definitions });
    await openControllerDetail('Main tent');
    await pressButton('Remove controller');
    delayNextWrite(app);
    await pressButton('Remove');
    await pressButton('Close');
    await pressButton('Back');
    await pressButton('Back');
    await editProfile();
    await advanceTime(WRITE_DELAY_MS);
  }

  it('closes to the remaining controller', async () => {
    await removeControllerUnderDraft();

    expect(screen.getByRole('button', { name: 'Seedling shelf, switch controller' })).toBeOnTheScreen();
  });

  it('closes to Welcome when no controller remains', async () => {
    await removeControllerUnderDraft(TWO_CONTROLLERS.slice(0, 1));

    expect(screen.getByRole('button', { name: 'Find controllers' })).toBeOnTheScreen();
  });
});
