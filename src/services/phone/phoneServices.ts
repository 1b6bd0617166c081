import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import { createPhoneClicker } from './phoneClicker';
import { phoneDevice } from './phoneDevice';
import { createPhoneFileDirectory } from './phoneFileDirectory';
import { phoneSqlDriver } from './phoneSqlDriver';
import { pickFile } from './pickFile';
import { shareFile } from './shareFile';

// Must contain no spaces: react-native-sound does not escape paths on iOS.
const TRACK_DIRECTORY_PATH = `${CachesDirectoryPath}/click-tracks`;
const SNAPSHOT_DIRECTORY_PATH = `${DocumentDirectoryPath}/snapshots`;

export function createPhoneServices(): Services {
  const trackDirectory = createPhoneFileDirectory(TRACK_DIRECTORY_PATH);
  return {
    sqlDriver: phoneSqlDriver,
    settingsStorage: createAsyncStorage('settings'),
    clicker: createPhoneClicker(trackDirectory, TRACK_DIRECTORY_PATH),
    fileExchange: { pickFile, shareFile },
    snapshotDirectory: createPhoneFileDirectory(SNAPSHOT_DIRECTORY_PATH),
    device: phoneDevice,
  };
}
