import { unlink } from '@dr.pogodin/react-native-fs';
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

import { checkFileSize, type NamedFile, type PickedFileKind } from '../files';
import { getFilePath, readFileWithinLimit } from './localFiles';
import { MIME_TYPES } from './mimeTypes';

// Fixed, because a provider's display name may be null or contain a path separator.
const LOCAL_COPY_NAME = 'import';

// On iOS, Markdown is plain text by its declaration in Info.plist.
const PICKER_TYPES: Record<PickedFileKind, string[]> = {
  spreadsheet: [types.xlsx, types.csv, types.plainText, types.json].flat(),
  backup: [types.json],
};

// Android providers report the type that the sender declared, which is often a generic one.
const EXTRA_ANDROID_TYPES: Record<PickedFileKind, string[]> = {
  spreadsheet: [
    'application/octet-stream',
    'application/csv',
    'text/x-csv',
    'text/markdown',
    'text/x-markdown',
    'application/vnd.ms-excel',
    'application/vnd.google-apps.spreadsheet',
  ],
  backup: ['application/octet-stream', 'text/plain'],
};

// IN_PROGRESS is the second tap of a double tap. The first call receives the file.
const NO_SELECTION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function getPickerOptions(kind: PickedFileKind): DocumentPickerOptions {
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

async function selectDocument(kind: PickedFileKind): Promise<DocumentPickerResponse | null> {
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
  return getFilePath(copy.localUri);
}

export async function pickFile(
  kind: PickedFileKind,
  maxByteCount: number,
): Promise<NamedFile | null> {
  const selection = await selectDocument(kind);
  if (!selection) {
    return null;
  }
  checkFileSize(selection.size ?? 0, maxByteCount);

  const path = await copyToCache(selection);
  try {
    const extension = selection.isVirtual ? '.xlsx' : '';
    const name = selection.name ? `${selection.name}${extension}` : '';
    // Checks the size again, because the provider's may be null or wrong.
    return { name, bytes: await readFileWithinLimit(path, maxByteCount) };
  } finally {
    await unlink(path.slice(0, path.lastIndexOf('/')));
  }
}
