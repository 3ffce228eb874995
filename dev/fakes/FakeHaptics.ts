import type { Haptics } from '../../src/platform/device';

type FeedbackKind = Parameters<Haptics['playFeedback']>[0];

export class FakeHaptics implements Haptics {
  readonly playedFeedback: FeedbackKind[] = [];

  playFeedback(kind: FeedbackKind): void {
    this.playedFeedback.push(kind);
  }
}
