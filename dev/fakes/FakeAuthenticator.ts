import type { AuthenticationResult, Authenticator, EnrollmentLevel } from '../../src/platform/authenticator';

type Prompt = Parameters<Authenticator['authenticate']>[0];

export class FakeAuthenticator implements Authenticator {
  enrollmentLevel: EnrollmentLevel = 'biometrics';
  /** Every prompt shown, oldest first. */
  readonly prompts: Prompt[] = [];

  private readonly pendingPrompts: { prompt: Prompt; resolve(result: AuthenticationResult): void }[] = [];
  private readonly listeners = new Set<() => void>();

  async getEnrollmentLevel(): Promise<EnrollmentLevel> {
    return this.enrollmentLevel;
  }

  /** Stays pending until `resolvePrompt` is called. */
  authenticate(prompt: Prompt): Promise<AuthenticationResult> {
    return new Promise((resolve) => {
      this.prompts.push(prompt);
      this.pendingPrompts.push({ prompt, resolve });
      this.notifyListeners();
    });
  }

  /** Returns the oldest unresolved prompt. */
  getPendingPrompt(): Prompt | null {
    return this.pendingPrompts[0]?.prompt ?? null;
  }

  resolvePrompt(result: AuthenticationResult): void {
    const pendingPrompt = this.pendingPrompts.shift();
    if (!pendingPrompt) {
      throw new Error(`resolvePrompt('${result}') requires a pending prompt`);
    }
    pendingPrompt.resolve(result);
    this.notifyListeners();
  }

  /** Calls `listener` when a prompt opens or is resolved. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
