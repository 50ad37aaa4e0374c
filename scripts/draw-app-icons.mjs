// Draws the app icon and the Android adaptive icon, whose foreground is also the splash image.
// The mark is a map pin that holds ሰ, the first letter of ሰፈር.
import { createRequire } from 'node:module';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { openSync } from 'fontkit';

import settings from '../e2e/support/settings.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../mobile/assets');
const SIZE = 1024;
const COLORS = {
  brand: '#078930',
  brandDeep: '#065F46',
  yellow: '#FCDD09',
  red: '#DA121A',
  white: '#FFFFFF',
};
// Android crops an adaptive icon, and the splash image, to a circle of about 60% of its width.
const ANDROID_MARK_SCALE = 0.66;

const PIN_PATH =
  'M512 132a268 268 0 0 1 268 268c0 150-150 268-268 386C394 668 244 550 244 400a268 268 0 0 1 268-268Z';

const drawLetter = () => {
  const fontPath = createRequire(import.meta.url).resolve(
    '@expo-google-fonts/noto-sans-ethiopic/700Bold/NotoSansEthiopic_700Bold.ttf',
  );
  const { path: outline, bbox } = openSync(fontPath).glyphForCodePoint('ሰ'.codePointAt(0));
  const scale = 310 / bbox.height;
  return outline
    .translate(-bbox.minX - bbox.width / 2, -bbox.minY - bbox.height / 2)
    .scale(scale, -scale)
    .translate(SIZE / 2, 392)
    .toSVG();
};

const drawDiamond = (x, radius, fill) =>
  `<path d="M${x} ${850 - radius}l${radius} ${radius}-${radius} ${radius}-${radius}-${radius}Z" fill="${fill}"/>`;

const drawMark = ({ scale = 1, isMonochrome = false } = {}) => {
  const [yellow, red] = isMonochrome ? [COLORS.white, COLORS.white] : [COLORS.yellow, COLORS.red];
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <mask id="letter"><path d="${PIN_PATH}" fill="white"/><path d="${drawLetter()}" fill="black"/></mask>
    <path d="${PIN_PATH}" fill="${COLORS.white}" mask="url(#letter)"/>
    ${drawDiamond(512, 46, yellow)}${drawDiamond(422, 28, red)}${drawDiamond(602, 28, red)}
    ${drawDiamond(346, 32, yellow)}${drawDiamond(678, 32, yellow)}
  </g>`;
};

const BACKGROUND = `
  <linearGradient id="gradient" x2="1" y2="1">
    <stop stop-color="${COLORS.brand}"/><stop offset="1" stop-color="${COLORS.brandDeep}"/>
  </linearGradient>
  <pattern id="weave" width="256" height="256" patternUnits="userSpaceOnUse">
    <path d="M128 0 256 128 128 256 0 128Z" fill="none" stroke="${COLORS.white}" stroke-opacity="0.08" stroke-width="7"/>
  </pattern>
  <rect width="100%" height="100%" fill="url(#gradient)"/><rect width="100%" height="100%" fill="url(#weave)"/>`;

const IMAGES = {
  'icon.png': BACKGROUND + drawMark(),
  'adaptive-icon-background.png': BACKGROUND,
  'adaptive-icon-foreground.png': drawMark({ scale: ANDROID_MARK_SCALE }),
  'adaptive-icon-monochrome.png': drawMark({ scale: ANDROID_MARK_SCALE, isMonochrome: true }),
};

const browser = await chromium.launch({ executablePath: settings.findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [fileName, content] of Object.entries(IMAGES)) {
  await page.setContent(
    `<svg style="position: fixed; inset: 0" width="${SIZE}" height="${SIZE}">${content}</svg>`,
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
