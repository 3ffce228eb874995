import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import type { AuthenticationResult, Authenticator } from '../authenticator';

// Any other error is a failure. Android also reports a prompt that the system dismissed as `user_cancel`.
const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  lockout: 'passcodeRequired',
  not_available: 'passcodeRequired',
  not_enrolled: 'passcodeRequired',
  user_fallback: 'passcodeRequired',
};

export const authenticator: Authenticator = {
  async getEnrollmentLevel() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) {
      return 'none';
    }
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
  },

  async authenticate({ promptMessage, allowPasscode }) {
    try {
      const result = await authenticateAsync({ promptMessage, disableDeviceFallback: !allowPasscode });
      return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failure');
    } catch {
      // Android rejects when it has no activity or when its prompt has an internal error.
      return 'failure';
    }
  },
};
