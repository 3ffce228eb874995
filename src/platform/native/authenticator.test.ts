import { authenticator } from './authenticator';

jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-local-authentication/build/ExpoLocalAuthentication');

const OPTIONS = { promptMessage: 'Unlock', allowPasscode: false };

it.each([
  [0, 'none'],
  [1, 'passcode'],
  [2, 'biometrics'],
  [3, 'biometrics'],
])('maps security level %i to %s', async (level, expectedLevel) => {
  nativeModule.getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await authenticator.getEnrollmentLevel()).toBe(expectedLevel);
});

it('reports success', async () => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true, error: null, warning: null });

  expect(await authenticator.authenticate(OPTIONS)).toBe('success');
});

it.each([
  ['user_cancel', 'failure'],
  ['authentication_failed', 'failure'],
  ['timeout', 'failure'],
  ['passcode_not_set', 'failure'],
  ['unknown: -1004, User interaction is required.', 'failure'],
  ['app_cancel', 'failure'],
  ['system_cancel', 'failure'],
  ['lockout', 'passcodeRequired'],
  ['not_available', 'passcodeRequired'],
  ['not_enrolled', 'passcodeRequired'],
  ['user_fallback', 'passcodeRequired'],
])('maps the error %s to %s', async (error, expectedResult) => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await authenticator.authenticate(OPTIONS)).toBe(expectedResult);
});

it('reports a failure when the native call rejects', async () => {
  nativeModule.authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await authenticator.authenticate(OPTIONS)).toBe('failure');
});

it.each([
  [false, true],
  [true, false],
])('passes allowPasscode %s as disableDeviceFallback %s', async (allowPasscode, disableDeviceFallback) => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true });

  await authenticator.authenticate({ ...OPTIONS, allowPasscode });

  expect(nativeModule.authenticateAsync.mock.lastCall[0]).toMatchObject({ disableDeviceFallback });
});
