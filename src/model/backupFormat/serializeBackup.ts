import { utf8fromString } from '@exodus/bytes/utf8.js';

import { BACKUP_FORMAT, BACKUP_VERSION, checkBackupSize } from '../backup';
import { type ProgressListener, runStepsWithProgress } from '../runSteps';
import { parsePreferences, type Preferences } from '../settings';
import { scaleSteps, type Steps } from '../steps';
import { computeChecksum } from './computeChecksum';
import {
  decodeLibrary,
  type EncodedLibrary,
  encodeLibrary,
  type LibrarySource,
} from './libraryCodec';
import { validateLibrary } from './validateLibrary';

function* validateEncodedLibrary(library: EncodedLibrary): Steps<void> {
  const tables = yield* scaleSteps(decodeLibrary(library), 0, 0.5);
  yield* scaleSteps(validateLibrary(tables), 0.5, 1);
}

function* writeBackup(source: LibrarySource, settings: Preferences): Steps<Uint8Array> {
  const library = yield* scaleSteps(encodeLibrary(source), 0, 0.5);
  yield* scaleSteps(validateEncodedLibrary(library), 0.5, 0.9);

  const createdAt = new Date().toISOString();
  const content = { createdAt, settings: parsePreferences(settings), library };
  const checksum = yield* scaleSteps(computeChecksum(content), 0.9, 1);
  const file = { format: BACKUP_FORMAT, version: BACKUP_VERSION, checksum, ...content };
  const bytes = utf8fromString(JSON.stringify(file));
  checkBackupSize({ byteCount: bytes.length });
  yield;
  return bytes;
}

/** Rejects with BackupError if `parseBackup` would refuse the rows or the file's size. */
export function serializeBackup(
  source: LibrarySource,
  settings: Preferences,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  return runStepsWithProgress(writeBackup(source, settings), onProgress);
}
