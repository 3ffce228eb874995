import { createRecord } from '../../support/energyFixtures';
import { openTab, pressButton } from '../../support/userActions';
import { renderEnergy } from './renderEnergy';

describe('Share as CSV', () => {
  it('shares the records of the shown period', async () => {
    const { services } = await renderEnergy([
      createRecord(),
      createRecord({ channelId: 'relay2', date: '2026-05-19', kWh: null, runtimeMin: 90 }),
      createRecord({ date: '2026-05-01' }),
    ]);
    await openTab('7 d');

    await pressButton('Share as CSV');

    expect(services.fileSharer.sharedFiles).toEqual([
      {
        fileName: 'Main tent energy 2026-05-14 to 2026-05-20.csv',
        content: [
          '\uFEFFDate,Channel,Runtime (min),Energy (kWh),Cost (EUR),Source,Assumed power (W),Assumed level (%)',
          '2026-05-19,Heater,90,0.375,0.1125,estimated,250,100',
          '2026-05-20,Light 1,600,2,0.6,metered,,',
        ].join('\r\n'),
      },
    ]);
  });

  it('shares semicolons and decimal commas in a German locale', async () => {
    const { services } = await renderEnergy([createRecord()], {
      beforeLaunch({ services }) {
        services.deviceSettings.region.locale = 'de-DE';
      },
    });

    await pressButton('Share as CSV');

    expect(services.fileSharer.sharedFiles[0]!.content).toMatch(/\n2026-05-20;Light 1;600;2;0,6;metered;;$/);
  });

  it('reports a failure', async () => {
    const { services } = await renderEnergy([createRecord()]);
    services.fileSharer.shareError = new Error('No space left on device');

    await pressButton('Share as CSV');

    expect(services.toaster.toasts).toEqual([{ title: 'Couldn’t share the file', kind: 'error' }]);
  });
});
