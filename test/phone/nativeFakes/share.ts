// The native half of react-native-share: RNShare.mm and ShareIntent.java.
import { posix } from 'node:path';
import { Platform } from 'react-native';

import { fakeFileSystem } from './fileSystem';
import { registerNativeModule } from './registerNativeModule';

const nativeModule = {
  getConstants: () => ({}),
  isBase64File: async (url: string) => url.startsWith('data:'),

  async open(options) {
    // Throws for a bare path, which Android would share as text.
    const url = new URL(Platform.OS === 'ios' ? options.urls[0] : options.url);
    const path = decodeURIComponent(url.pathname);
    const isInCache = path.startsWith(`${fakeFileSystem.constants.CachesDirectoryPath}/`);
    if (Platform.OS === 'android' && !isInCache) {
      throw new Error(`Failed to find configured root that contains ${path}`);
    }
    if (fakeShare.isCanceled) {
      return { success: false, message: 'CANCELED' };
    }
    const bytes = fakeFileSystem.readFile(path);
    fakeShare.sharedFiles.push({ name: posix.basename(path), mimeType: options.type, bytes });
    return { success: true, message: 'OK' };
  },
};

export const fakeShare = {
  nativeModule,
  /** When true, the user dismisses the share sheet. */
  isCanceled: false,
  sharedFiles: [] as { name: string; mimeType: string; bytes: Buffer }[],
};

registerNativeModule('RNShare', nativeModule);

beforeEach(() => {
  fakeShare.isCanceled = false;
  fakeShare.sharedFiles = [];
});
