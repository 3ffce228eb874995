import type { Authenticator } from '../../platform/authenticator';

const MAX_BIOMETRIC_PROMPT_COUNT = 3;

/** `noPasscode` means that the phone cannot authenticate anyone, so no prompt was shown. */
export type Verification = 'verified' | 'rejected' | 'noPasscode';

/** Shows the system prompt. It is biometric only until three have failed or biometrics are unavailable. */
export class OwnerVerifier {
  private failureCount = 0;
  private areBiometricsUnavailable = false;

  constructor(private readonly authenticator: Authenticator) {}

  get isPasscodeAllowed(): boolean {
    return this.areBiometricsUnavailable || this.failureCount >= MAX_BIOMETRIC_PROMPT_COUNT;
  }

  async verifyOwner(promptMessage: string): Promise<Verification> {
    const enrollmentLevel = await this.authenticator.getEnrollmentLevel().catch(() => 'unknown');
    if (enrollmentLevel === 'none') {
      return 'noPasscode';
    }
    this.areBiometricsUnavailable ||= enrollmentLevel !== 'biometrics';

    const allowPasscode = this.isPasscodeAllowed;
    let result = await this.authenticator.authenticate({ promptMessage, allowPasscode });
    if (result === 'passcodeRequired' && !allowPasscode) {
      this.areBiometricsUnavailable = true;
      result = await this.authenticator.authenticate({ promptMessage, allowPasscode: true });
    }

    if (result !== 'success') {
      this.failureCount += 1;
      return 'rejected';
    }
    this.failureCount = 0;
    this.areBiometricsUnavailable = false;
    return 'verified';
  }
}
