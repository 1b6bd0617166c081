// Renders the launcher icons and splash logos of both platforms from assets/logo.svg.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import sharp, { type Sharp } from 'sharp';

const LOGO_PATH = 'assets/logo.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Setmark/Images.xcassets';

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

const BACKGROUND_SHAPES = {
  none: '',
  circle: '<circle cx="50%" cy="50%" r="46%" fill="black"/>',
  square: '<rect width="100%" height="100%" fill="black"/>',
};

/** Sizes are in density-independent pixels. */
interface ImageLayout {
  canvasSize: number;
  logoSize: number;
  background: keyof typeof BACKGROUND_SHAPES;
}

const SPLASH_LOGO_SIZE = 112;

const ANDROID_IMAGES: (ImageLayout & { type: string; name: string })[] = [
  // For Android 7, which has no adaptive icons.
  { type: 'mipmap', name: 'ic_launcher', canvasSize: 48, logoSize: 28, background: 'circle' },
  // A launcher's mask may remove everything outside the central 66 dp circle.
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    canvasSize: 108,
    logoSize: 44,
    background: 'none',
  },
  // The system clips the splash logo to the central 192 dp circle.
  {
    type: 'drawable',
    name: 'bootsplash_logo',
    canvasSize: 288,
    logoSize: SPLASH_LOGO_SIZE,
    background: 'none',
  },
];

async function renderImage(layout: ImageLayout, scale: number): Promise<Sharp> {
  const size = layout.canvasSize * scale;
  const shape = BACKGROUND_SHAPES[layout.background];
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${shape}</svg>`;
  const logo = await sharp(LOGO_PATH)
    .resize(layout.logoSize * scale)
    .toBuffer();
  return sharp(Buffer.from(canvas)).composite([{ input: logo }]);
}

async function writePng(path: string, image: Sharp): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

function writeAssetContents(directory: string, images: Record<string, string>[]): void {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFileSync(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    for (const { type, name, ...layout } of ANDROID_IMAGES) {
      const path = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;
      await writePng(path, await renderImage(layout, scale));
    }
  }
}

async function writeIosIcon(): Promise<void> {
  const directory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  const icon = await renderImage({ canvasSize: 1024, logoSize: 672, background: 'square' }, 1);
  // App Store Connect rejects an icon that has an alpha channel.
  await writePng(`${directory}/${filename}`, icon.removeAlpha());
  writeAssetContents(directory, [
    { filename, idiom: 'universal', platform: 'ios', size: '1024x1024' },
  ]);
}

async function writeIosSplashLogo(): Promise<void> {
  const directory = `${IOS_ASSET_DIRECTORY}/SplashLogo.imageset`;
  const layout: ImageLayout = {
    canvasSize: SPLASH_LOGO_SIZE,
    logoSize: SPLASH_LOGO_SIZE,
    background: 'none',
  };
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `SplashLogo-${scale}x.png`;
    await writePng(`${directory}/${filename}`, await renderImage(layout, scale));
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeAssetContents(directory, images);
}

async function generateAppIcons(): Promise<void> {
  await writeAndroidImages();
  await writeIosIcon();
  await writeIosSplashLogo();
  console.log(`Wrote images to ${ANDROID_RESOURCE_DIRECTORY} and ${IOS_ASSET_DIRECTORY}`);
}

generateAppIcons();
