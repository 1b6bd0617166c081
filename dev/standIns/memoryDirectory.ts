import { fromBase64 } from '@exodus/bytes/base64.js';

import type { FileDirectory } from '../../src/services/files';

interface MemoryFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemoryDirectory(): FileDirectory {
  const files = new Map<string, MemoryFile>();
  return {
    async listFiles() {
      return Array.from(files, ([name, { bytes, modifiedAtMs }]) => ({
        name,
        byteCount: bytes.length,
        modifiedAtMs,
      }));
    },
    async readFile(name) {
      const file = files.get(name);
      if (!file) {
        throw new Error(`File "${name}" does not exist`);
      }
      return file.bytes.slice();
    },
    async writeFile(name, base64Chunks) {
      const bytes = concatenateBytes(Array.from(base64Chunks, chunk => fromBase64(chunk)));
      files.set(name, { bytes, modifiedAtMs: Date.now() });
    },
    async deleteFile(name) {
      files.delete(name);
    },
  };
}
