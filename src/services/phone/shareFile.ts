import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { encodeBase64Chunks } from '../encodeBase64Chunks';
import type { NamedFile, SharedFileKind, ShareResult } from '../files';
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

export async function shareFile(kind: SharedFileKind, file: NamedFile): Promise<ShareResult> {
  await deleteExpiredExports();
  await exportDirectory.writeFile(file.name, encodeBase64Chunks(file.bytes));
  const { success } = await Share.open({
    url: `file://${encodeURI(EXPORT_DIRECTORY_PATH)}/${encodeURIComponent(file.name)}`,
    type: MIME_TYPES[kind],
    failOnCancel: false,
  });
  return Platform.OS === 'ios' && !success ? 'cancelled' : 'closed';
}

export async function shareText(subject: string, text: string): Promise<void> {
  await Share.open({ subject, message: text, failOnCancel: false });
}
