import { utf8fromString } from '@exodus/bytes/utf8.js';

import { BACKUP_FORMAT, BACKUP_VERSION } from '../backup';
import { type Preferences, preferencesSchema } from '../settings';
import { ignoreProgress, scaleProgress } from '../taskProgress';
import { computeChecksum } from './computeChecksum';
import { encodeLibrary, type LibrarySource } from './libraryCodec';

/** Does not check that the result can be restored; `createBackupBytes` does. */
export async function serializeBackup(
  source: LibrarySource,
  settings: Preferences,
  onProgress = ignoreProgress,
): Promise<Uint8Array> {
  const content = {
    createdAt: new Date().toISOString(),
    settings: preferencesSchema.parse(settings),
    library: await encodeLibrary(source, scaleProgress(onProgress, 0, 0.8)),
  };
  const checksum = await computeChecksum(content, scaleProgress(onProgress, 0.8, 1));
  return utf8fromString(
    JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, checksum, ...content }),
  );
}
