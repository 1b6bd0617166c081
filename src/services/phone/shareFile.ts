import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import Share from 'react-native-share';

import type { NamedFile, SharedFileKind } from '../files';
import { MIME_TYPES } from './mimeTypes';
import { createPhoneFileDirectory } from './phoneFileDirectory';

// react-native-share's FileProvider serves the cache directory, not the files directory.
const EXPORT_DIRECTORY_PATH = `${CachesDirectoryPath}/exports`;

// The receiving app may read the file long after the share sheet has closed.
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

const exportDirectory = createPhoneFileDirectory(EXPORT_DIRECTORY_PATH);

async function deleteExpiredExports(): Promise<void> {
  for (const { name, modifiedAtMs } of await exportDirectory.listFiles()) {
    if (Date.now() - modifiedAtMs > EXPORT_RETENTION_MS) {
      await exportDirectory.deleteFile(name);
    }
  }
}

export async function shareFile(kind: SharedFileKind, file: NamedFile): Promise<void> {
  await deleteExpiredExports();
  await exportDirectory.writeFile(file.name, [toBase64(file.bytes)]);
  await Share.open({
    url: `file://${encodeURI(EXPORT_DIRECTORY_PATH)}/${encodeURIComponent(file.name)}`,
    type: MIME_TYPES[kind],
    failOnCancel: false,
  });
}

export async function shareText(subject: string, text: string): Promise<void> {
  await Share.open({ subject, message: text, failOnCancel: false });
}
