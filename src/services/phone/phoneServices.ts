import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createPedals } from '../pedals';
import type { Services } from '../services';
import { readFontFile } from './bundledFiles';
import { capturePhoneKeys } from './capturePhoneKeys';
import { createPhoneClicker } from './phoneClicker';
import { phoneDevice } from './phoneDevice';
import { createPhoneFileDirectory } from './phoneFileDirectory';
import { createPhoneIncomingFiles } from './phoneIncomingFiles';
import { phoneSqlDriver } from './phoneSqlDriver';
import { pickFile } from './pickFile';
import { shareFile, shareText } from './shareFile';

// Must contain no spaces: react-native-sound does not escape paths on iOS.
const TRACK_DIRECTORY_PATH = `${CachesDirectoryPath}/click-tracks`;
const SNAPSHOT_DIRECTORY_PATH = `${DocumentDirectoryPath}/snapshots`;

export function createPhoneServices(): Services {
  const trackDirectory = createPhoneFileDirectory(TRACK_DIRECTORY_PATH);
  return {
    sqlDriver: phoneSqlDriver,
    settingsStorage: createAsyncStorage('settings'),
    clicker: createPhoneClicker(trackDirectory, TRACK_DIRECTORY_PATH),
    pedals: createPedals(capturePhoneKeys),
    // Wrapped, so that Metro's inline requires evaluate their libraries on first use.
    fileExchange: {
      pickFile: (...args) => pickFile(...args),
      shareFile: (...args) => shareFile(...args),
      shareText: (...args) => shareText(...args),
    },
    incomingFiles: createPhoneIncomingFiles(),
    readFontFile,
    snapshotDirectory: createPhoneFileDirectory(SNAPSHOT_DIRECTORY_PATH),
    device: phoneDevice,
  };
}
