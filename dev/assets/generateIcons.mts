// Renders every launcher, notification and launch screen icon from icon.svg.
// Usage: npx tsx dev/assets/generateIcons.mts
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium';

interface Icon {
  path: string;
  pixelSize: number;
  /** The side of the central square to render, in the SVG's units. */
  viewSize: number;
  css?: string;
}

const GRID_SIZE = 108;
const VISIBLE_SIZE = 72;
const ARTWORK_SIZE = 58;

const TRANSPARENT = '#background { display: none }';
const MONOCHROME = `${TRANSPARENT} use { color: white }`;
const ROUNDED = 'svg { border-radius: 22.5% }';

const IOS_ASSETS = 'ios/Coatpeg/Images.xcassets';
const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Xcode derives the smaller app icons from the 1024-pixel ones. */
function listIosIcons(): Icon[] {
  const appearances = { light: '', dark: TRANSPARENT, tinted: MONOCHROME };
  return [
    ...Object.entries(appearances).map(([appearance, css]) => ({
      path: `${IOS_ASSETS}/AppIcon.appiconset/${appearance}.png`,
      pixelSize: 1024,
      viewSize: VISIBLE_SIZE,
      css,
    })),
    ...[2, 3].map(scale => ({
      path: `${IOS_ASSETS}/LaunchIcon.imageset/icon@${scale}x.png`,
      pixelSize: 96 * scale,
      viewSize: VISIBLE_SIZE,
      css: ROUNDED,
    })),
  ];
}

function listAndroidIcons(): Icon[] {
  const layers = {
    background: '#rail, use { display: none }',
    foreground: TRANSPARENT,
    monochrome: MONOCHROME,
  };
  return [
    {
      path: `${ANDROID_MAIN}/ic_launcher-playstore.png`,
      pixelSize: 512,
      viewSize: VISIBLE_SIZE,
    },
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
      ...Object.entries(layers).map(([layer, css]) => ({
        path: `${ANDROID_MAIN}/res/mipmap-${density}/ic_launcher_${layer}.png`,
        pixelSize: GRID_SIZE * scale,
        viewSize: GRID_SIZE,
        css,
      })),
      {
        path: `${ANDROID_MAIN}/res/drawable-${density}/ic_notification.png`,
        pixelSize: 24 * scale,
        viewSize: ARTWORK_SIZE,
        css: MONOCHROME,
      },
    ]),
  ];
}

const svg = readFileSync(new URL('icon.svg', import.meta.url), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const icon of [...listIosIcons(), ...listAndroidIcons()]) {
  const { path, pixelSize, viewSize, css = '' } = icon;
  const inset = (GRID_SIZE - viewSize) / 2;
  const viewBox = `viewBox="${inset} ${inset} ${viewSize} ${viewSize}"`;
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>` +
      svg.replace(/viewBox="[^"]*"/, viewBox),
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
