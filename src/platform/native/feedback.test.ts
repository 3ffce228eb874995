import { Platform } from 'react-native';

import { haptics, toaster } from './feedback';

const mockShowIosToast = jest.fn();
const mockShowAndroidToast = jest.fn();

// The library reads its native module when it loads.
jest.mock('burnt', () => {
  globalThis.expo.modules.Burnt = { toastAsync: (options: object) => mockShowIosToast(options) };
  return jest.requireActual('burnt');
});
jest.mock('react-native/Libraries/Components/ToastAndroid/NativeToastAndroid', () => ({
  getConstants: () => ({}),
  showWithGravityAndOffset: mockShowAndroidToast,
}));
jest.mock('expo-haptics/src/ExpoHaptics', () => ({
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performHapticsAsync: jest.fn(),
}));

const nativeHaptics = jest.requireMock('expo-haptics/src/ExpoHaptics');

if (Platform.OS === 'ios') {
  it.each([
    ['success', 'done'],
    ['error', 'error'],
  ] as const)('shows a toast of kind %s with the preset %s', (kind, preset) => {
    toaster.showToast('Title', kind);

    expect(mockShowIosToast.mock.lastCall[0]).toMatchObject({ title: 'Title', preset });
  });

  it.each(['success', 'error'] as const)('plays %s as notification feedback', (kind) => {
    haptics.playFeedback(kind);

    expect(nativeHaptics.notificationAsync).toHaveBeenLastCalledWith(kind);
  });
} else {
  it('shows the title in a system toast', () => {
    toaster.showToast('Title', 'error');

    expect(mockShowAndroidToast.mock.lastCall[0]).toBe('Title');
  });

  it.each([
    ['selection', 'clock-tick'],
    ['success', 'confirm'],
    ['error', 'reject'],
  ] as const)('plays %s as the view feedback %s', (kind, expectedType) => {
    haptics.playFeedback(kind);

    expect(nativeHaptics.performHapticsAsync).toHaveBeenLastCalledWith(expectedType);
  });
}
