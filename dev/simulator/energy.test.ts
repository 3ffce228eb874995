import { SEEDLING_SHELF } from './definitions';
import { createFixture } from './testFixture';

async function getRecord({ sendRequest }: ReturnType<typeof createFixture>, channelId: string, date: string) {
  const { body } = await sendRequest('GET', `/energy?from=${date}&to=${date}`);
  return body.find((record: { channelId: string }) => record.channelId === channelId);
}

describe('energy', () => {
  it('starts with 30 days for each of 8 channels', async () => {
    const { body } = await createFixture().sendRequest('GET', '/energy?from=2026-01-01&to=2026-12-31');

    expect(body).toHaveLength(240);
  });

  it('meters 60 W at 80 % for 18 h as 0.864 kWh', async () => {
    expect(await getRecord(createFixture(), 'light1', '2026-05-19')).toMatchObject({
      kWh: 0.864,
      runtimeMin: 1080,
    });
  });

  it('completes the first day to the same total as earlier days', async () => {
    const fixture = createFixture();

    fixture.advanceMinutes(24 * 60);

    expect(await getRecord(fixture, 'light1', '2026-05-20')).toMatchObject({ kWh: 0.864, runtimeMin: 1080 });
  });

  it('reports null kWh without metering', async () => {
    const fixture = createFixture(SEEDLING_SHELF);

    fixture.advanceMinutes(24 * 60);

    expect(await getRecord(fixture, 'light1', '2026-05-21')).toMatchObject({ kWh: null, runtimeMin: 360 });
  });

  it("splits a run at midnight in the controller's time zone", async () => {
    const fixture = createFixture(
      {},
      { startMs: Date.parse('2026-05-21T06:36:00Z'), timeZone: 'America/Los_Angeles' },
    );

    await fixture.sendRequest('PATCH', '/channels/relay2', { on: true, overrideMin: 60 });
    fixture.advanceMinutes(120);

    expect(await getRecord(fixture, 'relay2', '2026-05-20')).toMatchObject({ kWh: 0.1, runtimeMin: 24 });
    expect(await getRecord(fixture, 'relay2', '2026-05-21')).toMatchObject({ kWh: 0.15, runtimeMin: 36 });
  });
});
