import regularUrl from '@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf?url';
import semiBoldUrl from '@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf?url';

import type { FontFileWeight } from '../../src/services/services';

const FONT_URLS: Record<FontFileWeight, string> = { regular: regularUrl, semiBold: semiBoldUrl };

export async function readBrowserFontFile(weight: FontFileWeight): Promise<Uint8Array> {
  const response = await fetch(FONT_URLS[weight]);
  return new Uint8Array(await response.arrayBuffer());
}
