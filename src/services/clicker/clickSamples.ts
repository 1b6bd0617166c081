import { readWavData } from './wav';

export type ClickKind = 'plain' | 'accent';

/** The files in assets/sounds. Both native projects bundle them under these names. */
export const CLICK_SAMPLE_FILE_NAMES: Record<ClickKind, string> = {
  plain: 'click_plain.wav',
  accent: 'click_accent.wav',
};

/** PCM data that starts at the click's onset and is shorter than one beat at MAX_BPM. */
export type ClickSamples = Record<ClickKind, Uint8Array>;

/** Resolves to the bytes of a bundled WAV file. */
export type ReadSampleFile = (kind: ClickKind) => Promise<Uint8Array>;

export async function loadClickSamples(readSampleFile: ReadSampleFile): Promise<ClickSamples> {
  const [plain, accent] = await Promise.all([readSampleFile('plain'), readSampleFile('accent')]);
  return { plain: readWavData(plain), accent: readWavData(accent) };
}
