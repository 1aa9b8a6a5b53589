import { keepLocalCopy, pick } from '@react-native-documents/picker';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { backupFiles } from './backupFiles';

// Runs on a temporary directory whose name needs percent-encoding in a URI.
jest.mock('react-native-fs', () => {
  const { mkdtempSync, existsSync, promises } = require('node:fs');
  const { tmpdir } = require('node:os');
  return {
    CachesDirectoryPath: mkdtempSync(`${tmpdir()}/app cache-`),
    exists: async path => existsSync(path),
    mkdir: path => promises.mkdir(path),
    unlink: path => promises.rm(path, { recursive: true }),
    moveFile: (source, destination) =>
      promises.rename(source.replace('file://', ''), destination),
    stat: promises.stat,
    writeFile: promises.writeFile,
    readFile: jest.fn(promises.readFile),
  };
});
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const CACHE_DIRECTORY = RNFS.CachesDirectoryPath;
const TEXT = '{"name":"Crêpes"}';
const BYTE_COUNT = Buffer.byteLength(TEXT);

function listCacheEntries() {
  return fs.readdirSync(CACHE_DIRECTORY, { recursive: true });
}

function buildNativeError(code) {
  return Object.assign(new Error(code), { code });
}

function pickFile(size = BYTE_COUNT) {
  pick.mockResolvedValue([{ uri: 'content://provider/1', size }]);
  return backupFiles.pick();
}

beforeEach(() => {
  jest.clearAllMocks();
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  Share.open.mockResolvedValue({ success: true });
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const path = `${fs.mkdtempSync(`${CACHE_DIRECTORY}/copy-`)}/${fileName}`;
    fs.writeFileSync(path, TEXT);
    return [{ status: 'success', localUri: pathToFileURL(path).href }];
  });
});

afterEach(() => fs.rmSync(CACHE_DIRECTORY, { recursive: true }));

describe('share', () => {
  test('leaves the named file for the target app to read', async () => {
    await backupFiles.share('monday.json', TEXT);

    const path = fileURLToPath(Share.open.mock.lastCall[0].url);
    expect(path).toMatch(/\/monday\.json$/);
    expect(fs.readFileSync(path, 'utf8')).toBe(TEXT);
  });

  test('reports a completed share', async () => {
    expect(await backupFiles.share('monday.json', TEXT)).toBe('shared');
  });

  test('reports a dismissed sheet as cancelled', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    });

    expect(await backupFiles.share('monday.json', TEXT)).toBe('cancelled');
  });

  test('deletes the previous export', async () => {
    await backupFiles.share('monday.json', TEXT);

    await backupFiles.share('tuesday.json', TEXT);

    expect(listCacheEntries().join()).not.toContain('monday.json');
  });
});

describe('pick', () => {
  test('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue(buildNativeError('OPERATION_CANCELED'));

    expect(await backupFiles.pick()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    pick.mockRejectedValue(buildNativeError('NULL_PRESENTER'));

    await expect(backupFiles.pick()).rejects.toThrow('NULL_PRESENTER');
  });

  test('reports a known size without copying the file', async () => {
    const file = await pickFile(4e9);

    expect(file.byteCount).toBe(4e9);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('measures an unknown size without reading the file', async () => {
    const file = await pickFile(null);

    expect(file.byteCount).toBe(BYTE_COUNT);
    expect(RNFS.readFile).not.toHaveBeenCalled();
  });

  test('replaces an earlier copy that was never read', async () => {
    await pickFile(null);

    const file = await pickFile();

    expect(await file.readText()).toBe(TEXT);
  });
});

describe('readText', () => {
  test.each([BYTE_COUNT, null])('reads a file of size %s', async size => {
    const file = await pickFile(size);

    expect(await file.readText()).toBe(TEXT);
  });

  test('reads an empty file as empty text', async () => {
    const file = await pickFile(0);

    expect(await file.readText()).toBe('');
  });

  test('deletes the copy', async () => {
    const file = await pickFile();

    await file.readText();

    expect(listCacheEntries()).toEqual([]);
  });

  test('resolves to null for content that is not UTF-8', async () => {
    RNFS.readFile.mockRejectedValueOnce(new Error('Invalid UTF-8 detected'));
    const file = await pickFile();

    expect(await file.readText()).toBeNull();
  });

  test('rejects when reading fails', async () => {
    RNFS.readFile.mockRejectedValueOnce(buildNativeError('EUNSPECIFIED'));
    const file = await pickFile();

    await expect(file.readText()).rejects.toThrow('EUNSPECIFIED');
  });

  test('rejects when copying fails', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'offline' },
    ]);
    const file = await pickFile();

    await expect(file.readText()).rejects.toThrow('offline');
  });
});

describe('deleteCachedFiles', () => {
  test('deletes exports and unread copies', async () => {
    await backupFiles.share('monday.json', TEXT);
    await pickFile(null);

    await backupFiles.deleteCachedFiles();

    expect(listCacheEntries()).toEqual([]);
  });

  test('succeeds when nothing is cached', async () => {
    await expect(backupFiles.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
