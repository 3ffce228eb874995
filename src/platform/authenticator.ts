export type EnrollmentLevel = 'none' | 'passcode' | 'biometrics';

export type AuthenticationResult =
  | 'success'
  /** The user cancelled, or the biometrics did not match. */
  | 'failure'
  /** The system dismissed the prompt, for example because the app left the foreground. */
  | 'interrupted'
  /** Biometrics are locked out or not enrolled, or the user asked for the passcode. */
  | 'passcodeRequired';

export interface Authenticator {
  getEnrollmentLevel(): Promise<EnrollmentLevel>;
  authenticate(options: { promptMessage: string; allowPasscode: boolean }): Promise<AuthenticationResult>;
}
