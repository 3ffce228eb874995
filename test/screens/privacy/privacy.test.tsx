import { getSimulatorAddress } from '../../support/fixture';
import { PASSWORD, recordFullRun, type RunRecord } from './fullRun';

let run: RunRecord;
let token: string;
let globalFetch: jest.SpyInstance;

beforeAll(async () => {
  globalFetch = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('The global fetch is not injected'));
  run = await recordFullRun();
  token = run.app.services.tokenStore.entries.get(run.app.simulator.definition.serial)!;
});

/** The wrong password contains the correct one, so this finds both. */
function findSecrets(texts: unknown): string[] {
  const text = JSON.stringify(texts);
  return [PASSWORD, token].filter((secret) => text.includes(secret));
}

describe('a full run through the app', () => {
  it('sends every kind of write and exports both files', () => {
    const { network, services } = run.app;
    const writes = network.requestLog
      .filter(({ method }) => method !== 'GET')
      .map(({ path }) => path.split('/')[2]);

    expect(new Set(writes)).toEqual(new Set(['login', 'channels', 'profiles', 'rules']));
    expect(services.fileSharer.sharedFiles).toHaveLength(2);
  });

  it('contacts only the paired address', () => {
    const origins = run.app.network.requestLog.map(({ url }) => new URL(url).origin);

    expect(new Set(origins)).toEqual(new Set([`http://${getSimulatorAddress(0).host}`]));
    expect(globalFetch).not.toHaveBeenCalled();
  });

  it('sends the password only in the body of a login', () => {
    const requests = run.app.network.requestLog.map((request) =>
      request.path === '/api/login' ? { ...request, body: '' } : request,
    );

    expect(findSecrets(requests)).toEqual([token]);
  });

  it('sends the token only in the Authorization header', () => {
    const requests = run.app.network.requestLog.map((request) => ({
      ...request,
      headers: { ...request.headers, authorization: '' },
    }));

    expect(findSecrets(requests)).toEqual([PASSWORD]);
  });

  it('writes only the token to secure storage', () => {
    expect(findSecrets(run.app.services.tokenStore.writeLog)).toEqual([token]);
  });

  it('writes no secret to ordinary storage', () => {
    const { writeLog } = run.app.services.keyValueStore;

    expect(JSON.stringify(writeLog)).toContain('Habanero');
    expect(findSecrets(writeLog)).toEqual([]);
  });

  it('renders no secret, error messages included', () => {
    expect(run.renderedTrees.join()).toContain('reported a problem of its own');
    expect(findSecrets(run.renderedTrees)).toEqual([]);
  });

  it('shows no secret in a toast', () => {
    const { toasts } = run.app.services.toaster;

    expect(toasts).toContainEqual(expect.objectContaining({ kind: 'error' }));
    expect(findSecrets(toasts)).toEqual([]);
  });

  it('exports no secret', () => {
    expect(findSecrets(run.app.services.fileSharer.sharedFiles)).toEqual([]);
  });

  it('logs no secret', () => {
    expect(findSecrets(run.consoleOutput)).toEqual([]);
  });
});
