// Renders every PNG in assets/icons/ and assets/splash/. Usage: node scripts/generateIcons.js
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const ASSETS_DIRECTORY = path.join(path.dirname(require.resolve('../package.json')), 'assets');

// Each arrow has a face gradient, top to bottom, and a darker edge below it.
const CYAN = { top: '#8CF6FB', bottom: '#22D5E2', edge: '#0E8F9B' };
const VIOLET = { top: '#B9BCFF', bottom: '#8187F2', edge: '#5055BC' };
const DEEP_CYAN = { top: '#12A9B8', bottom: '#078593', edge: '#05606B' };
const DEEP_VIOLET = { top: '#757BF0', bottom: '#555BD8', edge: '#3B40A6' };
const LIGHT_VIOLET = { top: '#E6E7FF', bottom: '#B4B8FF', edge: '#767BDD' };

const THEMES = {
  Default: { background: ['#222936', '#0B0D12'], shadow: '#00000099', arrows: [CYAN, VIOLET] },
  Daylight: {
    background: ['#FFFFFF', '#E9EEF5'],
    shadow: '#1B2A4A38',
    arrows: [DEEP_CYAN, DEEP_VIOLET],
  },
  Indigo: {
    background: ['#4044AE', '#1C1E55'],
    shadow: '#090A2E99',
    arrows: [CYAN, LIGHT_VIOLET],
  },
  Lagoon: {
    background: ['#0A6670', '#032C31'],
    shadow: '#01171A99',
    arrows: [CYAN, LIGHT_VIOLET],
  },
};

// The logo, in a 96-unit view box.
const ARROW_PATHS = ['M17 32h56M59 17l16 15-16 15', 'M79 64H23M37 49 21 64l16 15'];
const ARROW_STROKE = 'fill="none" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"';
const EDGE_DEPTH = 2;

const ICON_LOGO_SCALE = 0.8;
// A launcher shows the central 72 dp of a 108 dp adaptive layer, often cut to a circle.
const ADAPTIVE_LOGO_SCALE = 0.5;
// Android 12 and later cut the splash image to a circle.
const SPLASH_LOGO_SCALE = 0.9;

const drawGradient = (id, topColor, bottomColor) => `
  <linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>`;

const drawBackground = ({ background }) => `
  ${drawGradient('background', ...background)}
  <rect width="96" height="96" fill="url(#background)"/>`;

const scaleAroundCenter = (scale, content) =>
  `<g transform="translate(48 48) scale(${scale}) translate(-48 -48)">${content}</g>`;

function drawLogo({ arrows, shadow = 'transparent' }, scale) {
  const arrowElements = arrows.map(
    ({ top, bottom, edge }, index) => `
      ${drawGradient(`face${index}`, top, bottom)}
      <path d="${ARROW_PATHS[index]}" stroke="${edge}" transform="translate(0 ${EDGE_DEPTH})"/>
      <path d="${ARROW_PATHS[index]}" stroke="url(#face${index})"/>`,
  );
  return scaleAroundCenter(
    scale,
    `<filter id="shadow" filterUnits="userSpaceOnUse" x="0" y="0" width="96" height="104">
       <feDropShadow dx="0" dy="2.5" stdDeviation="2" flood-color="${shadow}"/>
     </filter>
     <g ${ARROW_STROKE} filter="url(#shadow)" transform="translate(0 ${-EDGE_DEPTH / 2})">
       ${arrowElements.join('')}
     </g>`,
  );
}

// Android tints themed icons and notification icons, and uses only their alpha channel.
const drawSilhouette = (scale) =>
  scaleAroundCenter(scale, `<path d="${ARROW_PATHS.join('')}" ${ARROW_STROKE} stroke="#FFF"/>`);

function listThemeImages([name, theme]) {
  const icon = drawBackground(theme) + drawLogo(theme, ICON_LOGO_SCALE);
  const foreground = drawLogo(theme, ADAPTIVE_LOGO_SCALE);
  return [
    { file: `icons/ios/${name}.png`, size: 1024, content: icon },
    { file: `icons/preview/${name}.png`, size: 192, content: icon },
    { file: `icons/android/${name}Background.png`, size: 432, content: drawBackground(theme) },
    { file: `icons/android/${name}Foreground.png`, size: 432, content: foreground },
  ];
}

const drawSplash = ({ arrows }) => drawLogo({ arrows }, SPLASH_LOGO_SCALE);

const IMAGES = [
  ...Object.entries(THEMES).flatMap(listThemeImages),
  { file: 'icons/android/Monochrome.png', size: 432, content: drawSilhouette(ADAPTIVE_LOGO_SCALE) },
  { file: 'icons/android/Notification.png', size: 96, content: drawSilhouette(1.1) },
  { file: 'splash/Dark.png', size: 576, content: drawSplash(THEMES.Default) },
  { file: 'splash/Light.png', size: 576, content: drawSplash(THEMES.Daylight) },
];

async function renderImages() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { file, size, content } of IMAGES) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<body style="margin: 0"><svg viewBox="0 0 96 96" display="block">${content}</svg></body>`,
      );
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, file), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

renderImages();
