import type { BackupFiles, PickedFile } from '../../services/types';

async function readUtf8Text(file: File): Promise<string | null> {
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
      bytes,
    );
  } catch {
    return null;
  }
}

/** Export downloads the file, and restore opens the browser's file chooser. */
export const browserFiles: BackupFiles = {
  async share(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' }),
    );
    link.download = fileName;
    link.click();
    return 'shared';
  },

  pick: () =>
    new Promise<PickedFile | null>(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? { byteCount: file.size, readText: () => readUtf8Text(file) }
            : null,
        );
      };
      input.click();
    }),

  // A download leaves no copy in the page.
  deleteCachedFiles: () => Promise.resolve(),
};
