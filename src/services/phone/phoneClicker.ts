import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';

import type { Clicker } from '../clicker/clicker';
import { CLICK_SAMPLE_FILE_NAMES, type ClickKind } from '../clicker/clickSamples';
import { createClicker } from '../clicker/createClicker';
import type { FileDirectory } from '../files';
import { loadSoundPlayer } from './soundPlayer';

async function readSampleFile(kind: ClickKind): Promise<Uint8Array> {
  const fileName = CLICK_SAMPLE_FILE_NAMES[kind];
  const base64 =
    Platform.OS === 'android'
      ? await readFileAssets(fileName, 'base64')
      : await readFile(`${MainBundlePath}/${fileName}`, 'base64');
  return fromBase64(base64);
}

/** `trackDirectoryPath` is the absolute path of `trackDirectory`, which holds only click tracks. */
export function createPhoneClicker(
  trackDirectory: FileDirectory,
  trackDirectoryPath: string,
): Clicker {
  return createClicker({
    trackDirectory,
    readSampleFile,
    loadPlayer: trackName => loadSoundPlayer(`${trackDirectoryPath}/${trackName}`),
  });
}
