export type EnrollmentLevel = 'none' | 'passcode' | 'biometrics';

export type AuthenticationResult =
  | 'success'
  /** The user or the system dismissed the prompt, or the biometrics did not match. */
  | 'failure'
  /** Biometrics are locked out or not enrolled, or the user asked for the passcode. */
  | 'passcodeRequired';

export interface Authenticator {
  getEnrollmentLevel(): Promise<EnrollmentLevel>;
  authenticate(options: { promptMessage: string; allowPasscode: boolean }): Promise<AuthenticationResult>;
}
