// The native half of @dr.pogodin/react-native-fs: ReactNativeFs.mm and ReactNativeFsModule.kt.
import { posix } from 'node:path';
import { Platform } from 'react-native';

import { registerNativeModule } from './registerNativeModule';

const IOS_CONTAINER_PATH = '/var/mobile/Containers/Data/Application/5E7A';

const constants = Platform.select({
  ios: {
    CachesDirectoryPath: `${IOS_CONTAINER_PATH}/Library/Caches`,
    DocumentDirectoryPath: `${IOS_CONTAINER_PATH}/Documents`,
    TemporaryDirectoryPath: `${IOS_CONTAINER_PATH}/tmp/`,
    MainBundlePath: '/var/containers/Bundle/Application/91C4/Setmark.app',
    FileTypeRegular: 'NSURLFileResourceTypeRegular',
    FileTypeDirectory: 'NSURLFileResourceTypeDirectory',
  },
  default: {
    CachesDirectoryPath: '/data/user/0/com.setmark.app/cache',
    DocumentDirectoryPath: '/data/user/0/com.setmark.app/files',
    TemporaryDirectoryPath: '/data/user/0/com.setmark.app/cache',
    MainBundlePath: undefined,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  },
});

const files = new Map<string, { bytes: Buffer; modifiedAtMs: number }>();
const directories = new Set<string>();
const androidAssets = new Map<string, Buffer>();
const androidContent = new Map<string, Buffer>();

function createNotFoundError(path: string) {
  const error = new Error(`ENOENT: no such file or directory, open '${path}'`);
  return Object.assign(error, { code: 'ENOENT' });
}

function getFile(path: string) {
  const file = files.get(path);
  if (!file) {
    throw createNotFoundError(path);
  }
  return file;
}

function storeFile(path: string, bytes: Buffer, modifiedAtMs = Date.now()) {
  if (!directories.has(posix.dirname(path))) {
    throw createNotFoundError(path);
  }
  files.set(path, { bytes, modifiedAtMs });
}

function createDirectory(path: string) {
  directories.add(path);
  if (!directories.has(posix.dirname(path))) {
    createDirectory(posix.dirname(path));
  }
}

function listAllPaths() {
  return [...directories, ...files.keys()];
}

function getAttributes(path: string) {
  if (directories.has(path)) {
    return { type: constants.FileTypeDirectory, size: 64, mtime: Date.now() / 1000 };
  }
  const { bytes, modifiedAtMs } = getFile(path);
  return { type: constants.FileTypeRegular, size: bytes.length, mtime: modifiedAtMs / 1000 };
}

const nativeModule = {
  getConstants: () => constants,
  exists: async (path: string) => listAllPaths().includes(path),
  mkdir: async (path: string) => createDirectory(path),
  stat: async (path: string) => getAttributes(path),
  readFile: async (path: string) => getFile(path).bytes.toString('base64'),
  writeFile: async (path: string, base64: string) => storeFile(path, Buffer.from(base64, 'base64')),

  async appendFile(path: string, base64: string) {
    const existingBytes = files.get(path)?.bytes ?? Buffer.alloc(0);
    storeFile(path, Buffer.concat([existingBytes, Buffer.from(base64, 'base64')]));
  },

  async readDir(directoryPath: string) {
    if (!directories.has(directoryPath)) {
      throw createNotFoundError(directoryPath);
    }
    return listAllPaths()
      .filter(path => posix.dirname(path) === directoryPath)
      .map(path => ({ path, name: posix.basename(path), ...getAttributes(path) }));
  },

  async copyFile(source: string, targetPath: string) {
    storeFile(targetPath, androidContent.get(source) ?? getFile(source).bytes);
  },

  async moveFile(sourcePath: string, targetPath: string) {
    // NSFileManager refuses to overwrite; File.renameTo overwrites.
    if (Platform.OS === 'ios' && files.has(targetPath)) {
      throw new Error(`An item with the same name already exists: ${targetPath}`);
    }
    const { bytes, modifiedAtMs } = getFile(sourcePath);
    storeFile(targetPath, bytes, modifiedAtMs);
    files.delete(sourcePath);
  },

  async unlink(rootPath: string) {
    const paths = listAllPaths().filter(path => `${path}/`.startsWith(`${rootPath}/`));
    if (paths.length === 0) {
      throw createNotFoundError(rootPath);
    }
    for (const path of paths) {
      files.delete(path);
      directories.delete(path);
    }
  },

  async readFileAssets(name: string) {
    if (Platform.OS === 'ios') {
      throw new Error('NOT_IMPLEMENTED: readFileAssets()');
    }
    const bytes = androidAssets.get(name);
    if (!bytes) {
      throw createNotFoundError(name);
    }
    return bytes.toString('base64');
  },
};

export const fakeFileSystem = {
  /** Exposed for failure injection with `jest.spyOn`. */
  nativeModule,
  constants,

  listFilePaths: () => [...files.keys()].sort(),
  readFile: (path: string) => getFile(path).bytes,

  /** Creates missing parent directories. */
  addFile(path: string, content: Uint8Array | string, modifiedAtMs?: number) {
    createDirectory(posix.dirname(path));
    storeFile(path, Buffer.from(content), modifiedAtMs);
  },

  /** Adds a file to the root of the APK's assets or of the iOS main bundle. */
  addBundledFile(name: string, content: Uint8Array | string) {
    if (Platform.OS === 'ios') {
      fakeFileSystem.addFile(`${constants.MainBundlePath}/${name}`, content);
    } else {
      androidAssets.set(name, Buffer.from(content));
    }
  },

  /** Adds a document of another Android app. It can be copied, but has no path for `stat`. */
  addContentUri(uri: string, content: string) {
    androidContent.set(uri, Buffer.from(content));
  },

  reset() {
    androidContent.clear();
    files.clear();
    directories.clear();
    androidAssets.clear();
    createDirectory(constants.CachesDirectoryPath);
    createDirectory(constants.DocumentDirectoryPath);
  },
};

registerNativeModule('ReactNativeFs', nativeModule);
beforeEach(fakeFileSystem.reset);
