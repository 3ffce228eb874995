import { REQUEST_TIMEOUT_MS } from '../../src/api/deadline';
import { getProfile, isEditorOpen, openNewProfileEditor } from '../screens/profiles/profileActions';
import { advanceTime } from '../support/advanceTime';
import { enterText, pressButton } from '../support/userActions';

/** The first POST times out and arrives during the second, which has a new humidity and is lost. */
async function saveTwiceWithLateFirstRequest() {
  const { simulator } = await openNewProfileEditor();
  let applyFirstRequest: (() => Promise<Response>) | undefined;
  simulator.faults.setInterceptor(async ({ method }, respond) => {
    if (method !== 'POST') {
      return respond();
    }
    await applyFirstRequest?.();
    applyFirstRequest = respond;
    return new Promise(() => undefined);
  });
  for (const humidity of ['51', '52']) {
    await enterText('Day humidity', humidity);
    await pressButton('Save');
    await advanceTime(REQUEST_TIMEOUT_MS);
  }
  simulator.faults.setInterceptor(null);
  return simulator;
}

describe('An earlier version of a new profile that arrives late', () => {
  it('does not confirm the newer draft', async () => {
    await saveTwiceWithLateFirstRequest();

    expect(isEditorOpen()).toBe(true);
  });

  it('is updated by the next save', async () => {
    const simulator = await saveTwiceWithLateFirstRequest();

    await pressButton('Save');

    expect(getProfile(simulator, 'Flowering').humDay).toBe(52);
  });
});
