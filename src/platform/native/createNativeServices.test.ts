import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('burnt', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const splashScreen = jest.requireMock('expo-splash-screen');

it('keeps the splash screen until hideSplashScreen is called', () => {
  const services = createNativeServices();
  expect(splashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(splashScreen.hide).not.toHaveBeenCalled();

  services.hideSplashScreen();

  expect(splashScreen.hide).toHaveBeenCalled();
});

it('reports the version from the app config', () => {
  expect(createNativeServices().appVersion).toBe('1.2.3');
});

it('keeps a stored value for the next launch', async () => {
  await createNativeServices().keyValueStore.setItem('settings', '{}');

  expect(await createNativeServices().keyValueStore.getItem('settings')).toBe('{}');
});

it('passes the redirect and credentials policies to the native request', async () => {
  const { NativeRequest } = globalThis.expo.modules.ExpoFetchModule;
  const startRequest = jest.spyOn(NativeRequest.prototype, 'start').mockRejectedValue(new Error('Refused'));
  const policies = { redirect: 'error', credentials: 'omit' } as const;

  const response = createNativeServices().fetch('http://127.0.0.1/api/sensors', {
    method: 'GET',
    headers: {},
    signal: new AbortController().signal,
    ...policies,
  });

  await expect(response).rejects.toThrow('Refused');
  expect(startRequest.mock.lastCall?.[1]).toMatchObject(policies);
});
