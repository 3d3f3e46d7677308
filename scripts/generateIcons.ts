// Draws the app icons and launch images from the brand mark.
import {
  BRAND_COLOR,
  BRAND_MARK_RADIUS,
  BRAND_MARK_RECTS,
  BRAND_MARK_SIZE,
} from '@styles/brand';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Suiteday/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** `foreground` is the transparent layer of an Android adaptive icon, of which only the middle two thirds show. */
type IconShape = 'rounded' | 'square' | 'foreground';

async function writeIcon(
  filePath: string,
  size: number,
  shape: IconShape,
): Promise<void> {
  const margin = shape === 'foreground' ? BRAND_MARK_SIZE / 3 : 0;
  const viewSize = BRAND_MARK_SIZE + 2 * margin;
  const background = `<rect width="${BRAND_MARK_SIZE}" height="${BRAND_MARK_SIZE}" rx="${shape === 'rounded' ? BRAND_MARK_RADIUS : 0}" fill="${BRAND_COLOR}"/>`;
  const rects = BRAND_MARK_RECTS.map(
    ({x, y, width, height}) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="2" fill="white"/>`,
  );
  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${viewSize} ${viewSize}">
    ${shape === 'foreground' ? '' : background}${rects.join('')}</svg>`),
  );
  await mkdir(path.dirname(filePath), {recursive: true});
  // The App Store refuses an icon with an alpha channel.
  await (shape === 'square' ? image.removeAlpha() : image).toFile(filePath);
}

async function generateIcons(): Promise<void> {
  await writeIcon(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    1024,
    'square',
  );
  await writeIcon(
    `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark.png`,
    96 * 3,
    'rounded',
  );
  await writeIcon(
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`,
    96 * 4,
    'rounded',
  );
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writeIcon(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      48 * scale,
      'rounded',
    );
    await writeIcon(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      108 * scale,
      'foreground',
    );
  }
}

void generateIcons();
