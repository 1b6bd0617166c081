import { readFileSync } from 'node:fs';

import type { FontFileWeight } from '../../src/services/services';

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/barlow';
const FONT_PATHS: Record<FontFileWeight, string> = {
  regular: `${FONT_DIRECTORY}/400Regular/Barlow_400Regular.ttf`,
  semiBold: `${FONT_DIRECTORY}/600SemiBold/Barlow_600SemiBold.ttf`,
};

/** For tests and scripts, which run in the project's root. */
export async function readNodeFontFile(weight: FontFileWeight): Promise<Uint8Array> {
  return Uint8Array.from(readFileSync(FONT_PATHS[weight]));
}
