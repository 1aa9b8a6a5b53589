import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { BackupFiles, PickedFile } from './types';

// On Android, react-native-share can expose files in the cache directory only.
const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/backup-export`;
const IMPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/backup-import`;
const IMPORT_FILE_NAME = 'backup.json';
const IMPORT_PATH = `${IMPORT_DIRECTORY}/${IMPORT_FILE_NAME}`;

async function deleteDirectory(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Resolves to null when the user cancels. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Android providers label JSON inconsistently, so a type filter would hide backups.
    const [document] = await pick({ type: types.allFiles });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Copies the document at `uri` to `IMPORT_PATH`. */
async function importDocument(uri: string): Promise<void> {
  await deleteDirectory(IMPORT_DIRECTORY);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: IMPORT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // The copy's directory has a random name, which `deleteCachedFiles` could not find.
  const directoryUri = copy.localUri.slice(0, copy.localUri.lastIndexOf('/'));
  await RNFS.moveFile(decodeURIComponent(directoryUri), IMPORT_DIRECTORY);
}

/** Reads `IMPORT_PATH`, then deletes it. */
async function consumeImportedFile(): Promise<string | null> {
  try {
    return await RNFS.readFile(IMPORT_PATH, 'utf8');
  } catch (error) {
    // A native I/O error has a code. The library's UTF-8 decoder throws without one.
    if (isErrorWithCode(error)) {
      throw error;
    }
    return null;
  } finally {
    await deleteDirectory(IMPORT_DIRECTORY);
  }
}

async function openDocument({
  uri,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  if (size === 0) {
    // `keepLocalCopy` fails for an empty file on Android.
    return { byteCount: 0, readText: async () => '' };
  }
  if (size === null) {
    // The provider reports no size, so only a copy can be measured.
    await importDocument(uri);
    const { size: byteCount } = await RNFS.stat(IMPORT_PATH);
    return { byteCount, readText: consumeImportedFile };
  }
  return {
    byteCount: size,
    readText: () => importDocument(uri).then(consumeImportedFile),
  };
}

export const backupFiles: BackupFiles = {
  /** The file stays until the next export: Android's target app reads it after `open` resolves. */
  async share(fileName, text) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await deleteDirectory(EXPORT_DIRECTORY);
    await RNFS.mkdir(EXPORT_DIRECTORY);
    await RNFS.writeFile(path, text, 'utf8');
    const { success } = await Share.open({
      url: `file://${path}`,
      type: 'application/json',
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },

  async pick() {
    const document = await pickDocument();
    return document && openDocument(document);
  },

  async deleteCachedFiles() {
    await deleteDirectory(EXPORT_DIRECTORY);
    await deleteDirectory(IMPORT_DIRECTORY);
  },
};
