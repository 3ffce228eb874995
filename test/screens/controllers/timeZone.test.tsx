import { screen } from '@testing-library/react-native';
import { IANAZone, SystemZone } from 'luxon';

import { renderApp } from '../../support/renderApp';
import { enterText, pressButton, pressElement } from '../../support/userActions';
import { openControllerDetail, queryBadge } from './controllerActions';
import { TWO_CONTROLLERS } from './controllerFixtures';

async function searchTimeZones(query: string) {
  const app = await renderApp({ definitions: TWO_CONTROLLERS });
  await openControllerDetail('Seedling shelf');
  await pressButton(/^Time zone/);
  await enterText('Search', query);
  return app;
}

/** Makes Intl throw for `rejectedZone`, as Hermes does for a name that the phone's database lacks. */
function rejectTimeZone(rejectedZone: string) {
  const { DateTimeFormat } = Intl;
  IANAZone.resetCache();
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === rejectedZone) {
      throw new RangeError('Invalid timezone name!');
    }
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

describe('the time zone list', () => {
  it('saves the selected zone for that controller only', async () => {
    const app = await searchTimeZones('los an');

    await pressElement('radio', /^Los Angeles/);

    const zones = (await app.getSavedControllers()).map(({ timeZone }) => timeZone);
    expect(zones).toEqual(['UTC', 'America/Los_Angeles']);
  });

  it('shows the time in each zone', async () => {
    await searchTimeZones('Kathmandu');

    expect(screen.getByText('Asia · 19:47')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await searchTimeZones('Atlantis');

    expect(screen.getByText('No time zone found')).toBeOnTheScreen();
  });

  it('saves the former name of a zone whose current name the phone rejects', async () => {
    const app = await searchTimeZones('Berlin');
    rejectTimeZone('Europe/Kyiv');
    await enterText('Search', 'Kyiv');

    await pressElement('radio', /^Kyiv/);

    expect((await app.getSavedControllers())[1]?.timeZone).toBe('Europe/Kiev');
  });

  it('disables a zone that the phone does not know', async () => {
    await searchTimeZones('Berlin');
    rejectTimeZone('America/Ciudad_Juarez');

    await enterText('Search', 'Juarez');

    expect(screen.getByRole('radio', { name: /Not available on this phone/ })).toBeDisabled();
  });

  it('lists a zone that is saved by its former name once, as selected', async () => {
    await renderApp({ savedController: { timeZone: 'Asia/Calcutta' } });
    await openControllerDetail('Main tent');
    await pressButton(/^Time zone/);

    await enterText('Search', 'Calcutta');

    expect(screen.getByRole('radio')).toBeChecked();
  });
});

describe('a saved time zone that the phone rejects', () => {
  it('does not prevent the launch', async () => {
    await renderApp({ savedController: { timeZone: 'Mars/Olympus' } });

    expect(queryBadge('Online')).toBeOnTheScreen();
  });

  it("is replaced by the phone's zone", async () => {
    const app = await renderApp({ savedController: { timeZone: 'Mars/Olympus' } });

    expect((await app.getSavedControllers())[0]?.timeZone).toBe(SystemZone.instance.name);
  });
});
