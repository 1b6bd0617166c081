import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import type { FileDirectory } from '../files';
import { deleteIfExists, readFileBytes } from './localFiles';

const PARTIAL_FILE_NAME = '.partial';

export function createPhoneFileDirectory(directoryPath: string): FileDirectory {
  // Writes are serialized and share one partial file, so a killed write leaves at most one orphan.
  const partialPath = `${directoryPath}/${PARTIAL_FILE_NAME}`;
  let previousWrite: Promise<unknown> = Promise.resolve();

  async function writeAndRename(path: string, base64Chunks: Iterable<string>): Promise<void> {
    await fileSystem.mkdir(directoryPath);
    try {
      await fileSystem.writeFile(partialPath, '', 'base64');
      for (const chunk of base64Chunks) {
        await fileSystem.appendFile(partialPath, chunk, 'base64');
      }
      if (Platform.OS === 'ios') {
        // moveFile replaces an existing file only on Android.
        await deleteIfExists(path);
      }
      await fileSystem.moveFile(partialPath, path);
    } finally {
      await deleteIfExists(partialPath);
    }
  }

  return {
    async listFiles() {
      if (!(await fileSystem.exists(directoryPath))) {
        return [];
      }
      const entries = await fileSystem.readDir(directoryPath);
      return entries
        .filter(entry => entry.isFile() && entry.name !== PARTIAL_FILE_NAME)
        .map(entry => ({
          name: entry.name,
          byteCount: entry.size,
          modifiedAtMs: entry.mtime?.getTime() ?? 0,
        }));
    },

    readFile: name => readFileBytes(`${directoryPath}/${name}`),

    writeFile(name, base64Chunks) {
      const path = `${directoryPath}/${name}`;
      const write = previousWrite.then(() => writeAndRename(path, base64Chunks));
      previousWrite = Promise.allSettled([write]);
      return write;
    },

    deleteFile: name => deleteIfExists(`${directoryPath}/${name}`),
  };
}
