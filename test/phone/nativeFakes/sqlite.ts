// The native half of react-native-nitro-sqlite (operations.cpp), backed by sql.js. It has only the
// synchronous calls, so any use of the library's queue fails the test.
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';
import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import { createSqlJsConnection } from '../../../dev/standIns/sqlJsConnection';
import { fakeFileSystem } from './fileSystem';
import { registerNativeModule } from './registerNativeModule';

let sqlJs: SqlJsStatic;
let pendingFailure: { sqlPattern: RegExp; message: string } | null = null;
const handles = new Map<string, { database: Database; isFileUnlinked: boolean }>();

function getDatabasePath(name: string) {
  return `${fakeFileSystem.constants.DocumentDirectoryPath}/${name}`;
}

function getHandle(name: string) {
  const handle = handles.get(name);
  if (!handle) {
    throw new Error(`${name} is not open`);
  }
  return handle;
}

function tryRun(database: Database, sql: string) {
  try {
    database.run(sql);
    return true;
  } catch {
    return false;
  }
}

const nativeModule = {
  open(name: string) {
    if (handles.has(name)) {
      throw new Error(`Database ${name} is already open`);
    }
    const path = getDatabasePath(name);
    if (!fakeFileSystem.listFilePaths().includes(path)) {
      fakeFileSystem.addFile(path, '');
    }
    const database = new sqlJs.Database(Uint8Array.from(fakeFileSystem.readFile(path)));
    handles.set(name, { database, isFileUnlinked: false });
  },

  /** Rolls back an open transaction and writes the database to the fake file system. */
  close(name: string) {
    const { database, isFileUnlinked } = getHandle(name);
    tryRun(database, 'ROLLBACK');
    // sql.js cannot export a file that is not a database, and SQLite never writes to one.
    const isReadable = tryRun(database, 'PRAGMA schema_version');
    if (isReadable && !isFileUnlinked) {
      fakeFileSystem.addFile(getDatabasePath(name), database.export());
    }
    database.close();
    handles.delete(name);
  },

  execute(name: string, sql: string, parameters = []) {
    const { database } = getHandle(name);
    if (parameters.includes(undefined)) {
      throw new Error('Cannot convert "undefined" to any type in variant');
    }
    if (pendingFailure?.sqlPattern.test(sql)) {
      const { message } = pendingFailure;
      pendingFailure = null;
      throw new Error(message);
    }
    // Both sql.js and the native module prepare only the first statement of `sql`.
    return { results: createSqlJsConnection(database).execute(sql, parameters) };
  },
};

export const fakeSqlite = {
  nativeModule,
  getOpenHandleCount: () => handles.size,

  /** The next statement that matches `sqlPattern` throws without running. */
  failNextStatement(sqlPattern: RegExp, message = 'disk I/O error') {
    pendingFailure = { sqlPattern, message };
  },
};

const hybridObjects = { NitroSQLite: nativeModule, NitroSQLiteOnLoad: { init() {} } };

registerNativeModule('NitroModules', {
  install() {
    globalThis.NitroModulesProxy = {
      version: nitroVersion,
      createHybridObject: (name: string) => hybridObjects[name],
    };
  },
});

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(() => {
  pendingFailure = null;
  // The library's JavaScript still tracks the previous test's handle, so it must stay open.
  for (const handle of handles.values()) {
    handle.isFileUnlinked = true;
  }
});
