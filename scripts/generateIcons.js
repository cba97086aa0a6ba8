/** Renders every app icon and launch image from src/assets/mark.svg. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { PROJECT_ROOT } from './projectRoot.js';

const NAVY = '#233E55';
const PNG_COLOR_TYPE_RGB = 2;
const LAUNCH_MARK_SIZE = 128;

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Sizes are in density-independent pixels. */
const ANDROID_IMAGES = [
  // A launcher may mask an adaptive icon down to its central 66 dp circle.
  { type: 'mipmap', name: 'ic_launcher_foreground', size: 108, markSize: 54 },
  // Android 7 has no adaptive icons.
  {
    type: 'mipmap',
    name: 'ic_launcher',
    size: 48,
    markSize: 32,
    background: `<rect x="2" y="2" width="44" height="44" rx="9" fill="${NAVY}"/>`,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    size: 48,
    markSize: 32,
    background: `<circle cx="24" cy="24" r="22" fill="${NAVY}"/>`,
  },
  // The system launch screen scales its icon to 288 dp.
  {
    type: 'drawable',
    name: 'launch_mark',
    size: 288,
    markSize: LAUNCH_MARK_SIZE,
  },
];

const IOS_ASSETS = 'ios/Brimful/Images.xcassets';
const IOS_SCALES = [2, 3];

const markSvg = readFileSync(
  path.join(PROJECT_ROOT, 'src/assets/mark.svg'),
  'utf8',
);

/** Returns a square PNG, `size` × `scale` pixels wide, with the mark centered on `background`. */
function renderImage({ size, markSize, scale = 1, background = '' }) {
  const offset = (size - markSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      ${background}
      <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}">${markSvg}</svg>
    </svg>`;
  const options = {
    fitTo: { mode: 'zoom', value: scale },
    font: { loadSystemFonts: false },
  };
  return new Resvg(svg, options).render().asPng();
}

function removeAlphaChannel(png) {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

function writeImage(relativePath, png) {
  const outputPath = path.join(PROJECT_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, png);
}

function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const { type, name, ...layout } of ANDROID_IMAGES) {
      writeImage(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        renderImage({ ...layout, scale }),
      );
    }
  }
}

function writeIosImages() {
  // Xcode derives every icon size from this one. The App Store rejects an alpha channel.
  const icon = renderImage({
    size: 1024,
    markSize: 760,
    background: `<rect width="100%" height="100%" fill="${NAVY}"/>`,
  });
  writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    removeAlphaChannel(icon),
  );

  for (const scale of IOS_SCALES) {
    writeImage(
      `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      renderImage({
        size: LAUNCH_MARK_SIZE,
        markSize: LAUNCH_MARK_SIZE,
        scale,
      }),
    );
  }
}

writeAndroidImages();
writeIosImages();
