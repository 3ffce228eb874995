import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { createDiscovery } from './discovery';

// The library reads its native module when it loads.
jest.mock('react-native-zeroconf', () => {
  jest.requireActual('react-native').NativeModules.RNZeroconf = {
    scan: jest.fn(),
    stop: jest.fn(),
    checkLocalNetworkAccess: jest.fn(),
  };
  return jest.requireActual('react-native-zeroconf');
});

const nativeModule = NativeModules.RNZeroconf;

const SERVICE = {
  name: 'growctl-a1',
  fullName: 'growctl-a1._growctl._tcp.local.',
  host: 'growctl-a1.local.',
  port: 80,
  addresses: ['fe80::1', '192.168.1.20'],
  txt: { serial: 'GC:A1', fw: '1.4.2', name: 'Tent' },
};
const CONTROLLER = {
  serial: 'GC:A1',
  name: 'Tent',
  firmwareVersion: '1.4.2',
  host: '192.168.1.20',
  port: 80,
};
const PERMISSION_ERROR =
  Platform.OS === 'ios'
    ? { message: 'Local Network access denied', domain: 'DNSSD', code: -65570 }
    : { message: 'permission denied', domain: 'NsdManager', code: 7 };

function emitNativeEvent(eventName: string, payload: object) {
  DeviceEventEmitter.emit(eventName, { ...payload, scanId: nativeModule.scan.mock.lastCall[0] });
}

function startScan(discovery = createDiscovery()) {
  const listener = { onFound: jest.fn(), onFailure: jest.fn() };
  return { ...listener, discovery, stopScan: discovery.startScan(listener) };
}

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllMocks();
});

describe('scan results', () => {
  it('browses _growctl._tcp', () => {
    startScan();

    expect(nativeModule.scan.mock.lastCall.slice(1, 4)).toEqual(['growctl', 'tcp', 'local.']);
  });

  it.each([
    ['with its IPv4 address', {}, CONTROLLER],
    ['whose TXT keys are upper case', { txt: { SERIAL: 'GC:A1', FW: '1.4.2', Name: 'Tent' } }, CONTROLLER],
    [
      'under its service name when it advertises only a serial',
      { txt: { serial: 'GC:A1' } },
      { ...CONTROLLER, name: 'growctl-a1', firmwareVersion: '' },
    ],
  ])('reports a controller %s', (_description, overrides, expectedController) => {
    const { onFound } = startScan();

    emitNativeEvent('RNZeroconfResolved', { ...SERVICE, ...overrides });

    expect(onFound.mock.calls).toEqual([[expectedController]]);
  });

  it.each([
    ['no serial', { txt: {} }],
    ['only an IPv6 address', { addresses: ['fe80::1'] }],
    ['no address', { addresses: undefined, host: undefined }],
  ])('ignores a service with %s', (_description, overrides) => {
    const { onFound } = startScan();

    emitNativeEvent('RNZeroconfResolved', { ...SERVICE, ...overrides });

    expect(onFound).not.toHaveBeenCalled();
  });

  it('removes its native event listeners when stopped', () => {
    startScan().stopScan();

    expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
  });
});

describe('scan errors', () => {
  it.each([
    ['permissionDenied', PERMISSION_ERROR],
    ['unavailable', { message: 'Exception during scan', domain: 'RNZeroconf', code: 'EXCEPTION' }],
  ])('reports %s', (expectedFailure, error) => {
    const { onFailure } = startScan();

    emitNativeEvent('RNZeroconfError', error);

    expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
  });

  it('ignores the timeout of one service', () => {
    const { onFailure } = startScan();

    emitNativeEvent('RNZeroconfError', { domain: 'RNZeroconf', code: 'TIMEOUT', serviceName: 'growctl-b2' });

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('starts a new native scan after a failure', () => {
    const { discovery } = startScan();
    emitNativeEvent('RNZeroconfError', PERMISSION_ERROR);

    startScan(discovery);

    expect(nativeModule.scan).toHaveBeenCalledTimes(2);
  });
});

describe('concurrent scans', () => {
  it('share one native scan', () => {
    startScan(startScan().discovery);

    expect(nativeModule.scan).toHaveBeenCalledTimes(1);
  });

  it('give a later listener the controllers that are already resolved', async () => {
    const { discovery } = startScan();
    emitNativeEvent('RNZeroconfFound', { name: 'unresolved' });
    emitNativeEvent('RNZeroconfResolved', SERVICE);

    const { onFound } = startScan(discovery);
    await new Promise(setImmediate);

    expect(onFound.mock.calls).toEqual([[CONTROLLER]]);
  });

  it('stop the native scan with the last listener', () => {
    const firstScan = startScan();
    const secondScan = startScan(firstScan.discovery);

    firstScan.stopScan();
    expect(nativeModule.stop).not.toHaveBeenCalled();

    secondScan.stopScan();
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });
});

describe('local network access', () => {
  it.each(['granted', 'denied'])('reports %s', async (access) => {
    nativeModule.checkLocalNetworkAccess.mockResolvedValue(access);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    expect(await createDiscovery().checkLocalNetworkAccess()).toBe(access);
  });

  it('reports unknown when the check fails', async () => {
    nativeModule.checkLocalNetworkAccess.mockRejectedValue(new Error('Listener failed'));

    expect(await createDiscovery().checkLocalNetworkAccess()).toBe('unknown');
  });
});
