import type { FileSharer } from '../../src/platform/device';

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: { fileName: string; content: string }[] = [];
  /** When set, `shareCsv` rejects with this error. */
  shareError: Error | null = null;

  async shareCsv(fileName: string, content: string): Promise<void> {
    if (this.shareError) {
      throw this.shareError;
    }
    this.sharedFiles.push({ fileName, content });
  }
}
