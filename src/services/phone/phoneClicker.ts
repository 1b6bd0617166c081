import type { Clicker } from '../clicker/clicker';
import { CLICK_SAMPLE_FILE_NAMES } from '../clicker/clickSamples';
import { createClicker } from '../clicker/createClicker';
import type { FileDirectory } from '../files';
import { readBundledFile } from './bundledFiles';
import { loadSoundPlayer } from './soundPlayer';

/** `trackDirectoryPath` is the absolute path of `trackDirectory`, which holds only click tracks. */
export function createPhoneClicker(
  trackDirectory: FileDirectory,
  trackDirectoryPath: string,
): Clicker {
  return createClicker({
    trackDirectory,
    readSampleFile: accent => readBundledFile(CLICK_SAMPLE_FILE_NAMES[accent]),
    loadPlayer: trackName => loadSoundPlayer(`${trackDirectoryPath}/${trackName}`),
  });
}
