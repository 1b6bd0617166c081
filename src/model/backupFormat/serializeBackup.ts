import { utf8fromString } from '@exodus/bytes/utf8.js';

import { BACKUP_FORMAT, BACKUP_VERSION, checkBackupSize } from '../backup';
import { parsePreferences, type Preferences } from '../settings';
import { ignoreProgress, scaleProgress } from '../taskProgress';
import { computeChecksum } from './computeChecksum';
import { decodeLibrary, encodeLibrary, type LibrarySource } from './libraryCodec';
import { validateLibrary } from './validateLibrary';

/** Rejects with BackupError if `parseBackup` would refuse the rows or the file's size. */
export async function serializeBackup(
  source: LibrarySource,
  settings: Preferences,
  onProgress = ignoreProgress,
): Promise<Uint8Array> {
  const library = await encodeLibrary(source, scaleProgress(onProgress, 0, 0.5));
  await validateLibrary(
    await decodeLibrary(library, scaleProgress(onProgress, 0.5, 0.7)),
    scaleProgress(onProgress, 0.7, 0.9),
  );

  const createdAt = new Date().toISOString();
  const content = { createdAt, settings: parsePreferences(settings), library };
  const checksum = await computeChecksum(content, scaleProgress(onProgress, 0.9, 1));
  const file = { format: BACKUP_FORMAT, version: BACKUP_VERSION, checksum, ...content };
  const bytes = utf8fromString(JSON.stringify(file));
  checkBackupSize({ byteCount: bytes.length });
  return bytes;
}
