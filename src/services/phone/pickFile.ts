import {
  type DocumentPickerOptions,
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { checkFileSize, type NamedFile, type PickedFileKind } from '../files';
import { MIME_TYPES } from './mimeTypes';
import { readDocument } from './readDocument';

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

export async function pickFile(
  kind: PickedFileKind,
  maxByteCount: number,
): Promise<NamedFile | null> {
  const selection = await selectDocument(kind);
  if (!selection) {
    return null;
  }
  const { uri, name, size, isVirtual } = selection;
  // Avoids the copy. readDocument checks again, because the provider's size may be null or wrong.
  checkFileSize(size ?? 0, maxByteCount);
  const conversion = isVirtual ? { convertVirtualFileToType: MIME_TYPES.spreadsheet } : {};
  const extension = isVirtual ? '.xlsx' : '';
  return {
    name: name ? `${name}${extension}` : '',
    bytes: await readDocument({ uri, ...conversion }, maxByteCount),
  };
}
