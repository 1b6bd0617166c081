import { MainBundlePath, readFileAssets } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';

import type { FontFileWeight } from '../services';
import { readFileBytes } from './localFiles';

// Android finds a font by its file name, so android/app/build.gradle renames the files.
const FONT_PATHS: Record<FontFileWeight, { android: string; ios: string }> = {
  regular: { android: 'fonts/Barlow-Regular.ttf', ios: 'Barlow_400Regular.ttf' },
  semiBold: { android: 'fonts/Barlow-SemiBold.ttf', ios: 'Barlow_600SemiBold.ttf' },
};

/** `relativePath` starts at Android's assets directory or at the iOS main bundle. */
export async function readBundledFile(relativePath: string): Promise<Uint8Array> {
  return Platform.OS === 'android'
    ? fromBase64(await readFileAssets(relativePath, 'base64'))
    : readFileBytes(`${MainBundlePath}/${relativePath}`);
}

export function readFontFile(weight: FontFileWeight): Promise<Uint8Array> {
  const { android, ios } = FONT_PATHS[weight];
  return readBundledFile(Platform.OS === 'android' ? android : ios);
}
