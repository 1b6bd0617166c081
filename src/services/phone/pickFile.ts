import { stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerOptions,
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { type FileKind, FileTooLargeError, type NamedFile } from '../files';
import { MIME_TYPES } from './mimeTypes';
import { readFileBytes } from './phoneFileDirectory';

// Fixed, because a provider's display name may be null or contain a path separator.
const LOCAL_COPY_NAME = 'import';

const PICKER_TYPES: Record<FileKind, string[]> = {
  spreadsheet: [types.xlsx, types.csv].flat(),
  backup: [types.json],
};

// Android providers report the type that the sender declared, which is often a generic one.
const GENERIC_MIME_TYPES = ['application/octet-stream', 'text/plain'];
const EXTRA_ANDROID_TYPES: Record<FileKind, string[]> = {
  spreadsheet: [
    ...GENERIC_MIME_TYPES,
    'application/csv',
    'text/x-csv',
    'application/vnd.ms-excel',
    'application/vnd.google-apps.spreadsheet',
  ],
  backup: GENERIC_MIME_TYPES,
};

// IN_PROGRESS is the second tap of a double tap. The first call receives the file.
const NO_SELECTION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function getPickerOptions(kind: FileKind): DocumentPickerOptions {
  if (Platform.OS === 'ios') {
    return { mode: 'import', type: PICKER_TYPES[kind] };
  }
  // A Google Sheets document is a virtual file, and only the 'open' mode lists those.
  return {
    mode: 'open',
    allowVirtualFiles: kind === 'spreadsheet',
    type: [...PICKER_TYPES[kind], ...EXTRA_ANDROID_TYPES[kind]],
  };
}

async function selectDocument(kind: FileKind): Promise<DocumentPickerResponse | null> {
  try {
    const [selection] = await pick(getPickerOptions(kind));
    return selection;
  } catch (error) {
    if (isErrorWithCode(error) && NO_SELECTION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of the copy, which is the only file in a new directory. */
async function copyToCache({ uri, isVirtual }: DocumentPickerResponse): Promise<string> {
  const conversion = isVirtual ? { convertVirtualFileToType: MIME_TYPES.spreadsheet } : {};
  const [copy] = await keepLocalCopy({
    destination: 'cachesDirectory',
    files: [{ uri, fileName: LOCAL_COPY_NAME, ...conversion }],
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  // react-native-fs does not percent-decode URIs.
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

function checkFileSize(byteCount: number | null, maxByteCount: number): void {
  if (byteCount !== null && byteCount > maxByteCount) {
    throw new FileTooLargeError(byteCount, maxByteCount);
  }
}

export async function pickFile(kind: FileKind, maxByteCount: number): Promise<NamedFile | null> {
  const selection = await selectDocument(kind);
  if (!selection) {
    return null;
  }
  checkFileSize(selection.size, maxByteCount);

  const path = await copyToCache(selection);
  try {
    // The provider's size may be null or wrong.
    checkFileSize((await stat(path)).size, maxByteCount);
    const extension = selection.isVirtual ? '.xlsx' : '';
    const name = selection.name ? `${selection.name}${extension}` : '';
    return { name, bytes: await readFileBytes(path) };
  } finally {
    await unlink(path.slice(0, path.lastIndexOf('/')));
  }
}
