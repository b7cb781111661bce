// Exports every icon in assets/ from the brand mark.
import { launchBrowser } from '../test/support/browser.js';
import { BRAND_SHAPES, getBrandSvg } from '../src/lib/brand.js';
import { COLORS_BY_SCHEME } from '../src/lib/colors.js';

const colorSvg = getBrandSvg('mark');
const silhouetteSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">
  <path d="${BRAND_SHAPES.shackle}" fill="none" stroke="#fff" stroke-width="22"/>
  <path d="${BRAND_SHAPES.body} ${BRAND_SHAPES.bolt}" fill="#fff" fill-rule="evenodd"/>
</svg>`;

// `markFraction` keeps the mark inside each platform's mask.
const ICONS = [
  { name: 'icon', size: 1024, markFraction: 0.68, background: COLORS_BY_SCHEME.light.background },
  { name: 'adaptive-icon', size: 1024, markFraction: 0.46 },
  { name: 'monochrome-icon', size: 1024, markFraction: 0.46, svg: silhouetteSvg },
  { name: 'splash-icon', size: 1024, markFraction: 1 },
  { name: 'notification-icon', size: 96, markFraction: 0.9, svg: silhouetteSvg },
];

const browser = await launchBrowser();
for (const { name, size, markFraction, background = 'none', svg = colorSvg } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
      <div style="display:grid;width:${markFraction * 100}%">${svg}</div>
    </body>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
}
await browser.close();
