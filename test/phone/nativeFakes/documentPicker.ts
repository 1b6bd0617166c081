// The native half of @react-native-documents/picker: FileOperations.kt and FileOperations.swift.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { fakeFileSystem } from './fileSystem';
import { registerNativeModule } from './registerNativeModule';

interface ProviderDocument {
  name: string | null;
  content: Uint8Array | string;
  /** The size that the provider reports. Defaults to the real size. */
  size?: number | null;
  /** Makes this an Android virtual file, readable only as this MIME type. */
  virtualMimeType?: string;
  copyError?: string;
}

let nextDocument: ProviderDocument | null = null;
let isPickerOpen = false;
const documentsByUri = new Map<string, ProviderDocument>();

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

function createDocumentUri(name: string | null) {
  const encodedName = encodeURIComponent(name ?? randomUUID());
  return Platform.select({
    ios: `file://${fakeFileSystem.constants.TemporaryDirectoryPath}Inbox/${encodedName}`,
    default: `content://com.android.externalstorage.documents/document/primary%3A${encodedName}`,
  });
}

function copyDocument({ uri, fileName, convertVirtualFileToType }) {
  const source = documentsByUri.get(uri);
  const createFailure = (copyError: string) => ({ status: 'error', sourceUri: uri, copyError });
  if (!source || source.virtualMimeType !== convertVirtualFileToType) {
    return createFailure('No input stream was found for the source file');
  }
  if (Platform.OS === 'android' && source.content.length === 0) {
    return createFailure('No data was copied to the destination file');
  }
  if (source.copyError) {
    return createFailure(source.copyError);
  }
  const path = `${fakeFileSystem.constants.CachesDirectoryPath}/${randomUUID()}/${fileName}`;
  fakeFileSystem.addFile(path, source.content);
  return { status: 'success', sourceUri: uri, localUri: `file://${encodeURI(path)}` };
}

const nativeModule = {
  pick: jest.fn(async () => {
    if (isPickerOpen) {
      throw createNativeError('ASYNC_OP_IN_PROGRESS');
    }
    isPickerOpen = true;
    const source = await Promise.resolve(nextDocument);
    isPickerOpen = false;
    nextDocument = null;
    if (!source) {
      throw createNativeError('OPERATION_CANCELED');
    }
    const { name, content, size = Buffer.byteLength(content), virtualMimeType } = source;
    const uri = createDocumentUri(name);
    documentsByUri.set(uri, source);
    return [{ uri, name, size, nativeType: null, isVirtual: virtualMimeType !== undefined }];
  }),
  keepLocalCopy: jest.fn(async ({ files }) => files.map(copyDocument)),
};

export const fakeDocumentPicker = {
  nativeModule,

  /** Sets the user's choice in the next picker. Without it, the user cancels. */
  selectNextDocument(source: ProviderDocument) {
    nextDocument = source;
  },
};

registerNativeModule('RNDocumentPicker', nativeModule);

beforeEach(() => {
  nextDocument = null;
  documentsByUri.clear();
  nativeModule.pick.mockClear();
  nativeModule.keepLocalCopy.mockClear();
});
