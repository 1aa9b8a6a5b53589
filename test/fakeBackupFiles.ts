import type { BackupFiles, PickedFile } from '../services/types';

export class FakeBackupFiles implements BackupFiles {
  /** The exports that are still in the app's cache directory, oldest first. */
  cachedFiles: { fileName: string; text: string }[] = [];
  shareOutcome: 'shared' | 'cancelled' = 'shared';
  /** What the next `pick` returns. Null cancels. */
  pickedFile: PickedFile | null = null;

  setPickedText(text: string): void {
    this.pickedFile = {
      byteCount: Buffer.byteLength(text),
      readText: async () => text,
    };
  }

  async share(fileName: string, text: string) {
    this.cachedFiles.push({ fileName, text });
    return this.shareOutcome;
  }

  async pick() {
    return this.pickedFile;
  }

  async deleteCachedFiles() {
    this.cachedFiles = [];
  }
}
