import { COLORS_BY_SCHEME } from './colors.js';

const TEXT_COLORS = ['foreground', 'muted', 'onchain', 'lightning', 'incoming', 'destructive'];

// The definitions of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('%s appearance', (_, colors) => {
  test.each(TEXT_COLORS)('%s text has a contrast of 4.5 on the page and on a card', (name) => {
    expect(getContrast(colors[name], colors.background)).toBeGreaterThanOrEqual(4.5);
    expect(getContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(4.5);
  });

  // Orange reaches only 4.2 on the light fill, so there it colours icons and never text.
  test.each(TEXT_COLORS.filter((name) => name !== 'onchain'))(
    '%s text has a contrast of 4.5 on a fill',
    (name) => {
      expect(getContrast(colors[name], colors.fill)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
