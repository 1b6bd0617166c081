// Installs every library's fake. Import this module before any module of the app. Each fake resets
// before each test to the state of a fresh installation.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fakeFileSystem } from './fileSystem';

export { fakeAsyncStorage } from './asyncStorage';
export { fakeDevice } from './device';
export { fakeDocumentPicker } from './documentPicker';
export { fakeShare } from './share';
export { fakeSound } from './sound';
export { fakeSqlite } from './sqlite';
export { fakeFileSystem };

const SOUND_DIRECTORY = path.join(__dirname, '../../../assets/sounds');

beforeEach(() => {
  for (const name of readdirSync(SOUND_DIRECTORY)) {
    fakeFileSystem.addBundledFile(name, readFileSync(path.join(SOUND_DIRECTORY, name)));
  }
});
