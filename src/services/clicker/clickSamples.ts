import type { BeatAccent } from '../../model/meter';
import { readWavData } from './wav';

/** The files in assets/sounds. Both native projects bundle them under these names. */
export const CLICK_SAMPLE_FILE_NAMES: Record<BeatAccent, string> = {
  plain: 'click_plain.wav',
  lightAccent: 'click_light_accent.wav',
  accent: 'click_accent.wav',
};

/** PCM data that starts at the click's onset and is shorter than one beat at MAX_BPM. */
export type ClickSamples = Record<BeatAccent, Uint8Array>;

/** Resolves to the bytes of a bundled WAV file. */
export type ReadSampleFile = (accent: BeatAccent) => Promise<Uint8Array>;

export async function loadClickSamples(readSampleFile: ReadSampleFile): Promise<ClickSamples> {
  const [plain, lightAccent, accent] = await Promise.all([
    readSampleFile('plain').then(readWavData),
    readSampleFile('lightAccent').then(readWavData),
    readSampleFile('accent').then(readWavData),
  ]);
  return { plain, lightAccent, accent };
}
