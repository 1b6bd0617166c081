import { fromBase64 } from '@exodus/bytes/base64.js';
import { del, get, getMany, keys, set } from 'idb-keyval';

import type { FileDirectory } from '../../src/services/files';

const KEY_PREFIX = 'file:';

export const indexedDbDirectory: FileDirectory = {
  async listFiles() {
    const fileKeys = (await keys<string>()).filter(key => key.startsWith(KEY_PREFIX));
    const files = await getMany<File>(fileKeys);
    return files
      .filter(file => file !== undefined)
      .map(({ name, size, lastModified }) => ({
        name,
        byteCount: size,
        modifiedAtMs: lastModified,
      }));
  },

  async readFile(name) {
    const file = await get<File>(KEY_PREFIX + name);
    if (!file) {
      throw new Error(`File "${name}" does not exist`);
    }
    return new Uint8Array(await file.arrayBuffer());
  },

  writeFile(name, base64Chunks) {
    const parts = Array.from(base64Chunks, chunk => fromBase64(chunk));
    return set(KEY_PREFIX + name, new File(parts, name));
  },

  deleteFile: name => del(KEY_PREFIX + name),
};
