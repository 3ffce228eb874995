import { Platform } from 'react-native';

import { createScreenPrivacy } from './screenPrivacy';

const mockWindow = { protection: 'none' };

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => (mockWindow.protection = 'secure flag'),
  allowScreenCapture: async () => (mockWindow.protection = 'none'),
  enableAppSwitcherProtection: async (intensity: number) => (mockWindow.protection = `blur ${intensity}`),
  disableAppSwitcherProtection: async () => (mockWindow.protection = 'none'),
}));

const EXPECTED_PROTECTION = Platform.OS === 'ios' ? 'blur 1' : 'secure flag';

const screenPrivacy = createScreenPrivacy();

afterEach(() => screenPrivacy.setProtected(false));

it('protects the window', async () => {
  await screenPrivacy.setProtected(true);

  expect(mockWindow.protection).toBe(EXPECTED_PROTECTION);
});

it('protects a window that the system recreated', async () => {
  await screenPrivacy.setProtected(true);
  mockWindow.protection = 'none';

  await screenPrivacy.setProtected(true);

  expect(mockWindow.protection).toBe(EXPECTED_PROTECTION);
});

it('applies the last of several concurrent calls', async () => {
  await Promise.all([true, true, false].map(screenPrivacy.setProtected));

  expect(mockWindow.protection).toBe('none');
});
