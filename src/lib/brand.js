/** The padlock with a bolt. The app draws it, and `npm run icons` exports every icon from it. */
export const BRAND_SHAPES = {
  shackle: 'M56 92V58a44 44 0 0 1 88 0v34',
  body: 'M62 80h76a42 42 0 0 1 42 42v36a42 42 0 0 1-42 42H62a42 42 0 0 1-42-42v-36a42 42 0 0 1 42-42z',
  bolt: 'M108 104l-35 41h24l-5 32 35-42h-24z',
};

/** `idPrefix` keeps the gradient ids of several marks apart. */
export const getBrandSvg = (
  idPrefix,
) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">
  <defs>
    <linearGradient id="${idPrefix}-shackle" x1="0" y1="0" x2="1" y2="0">
      <stop offset="0" stop-color="#75757c"/>
      <stop offset="0.38" stop-color="#dcdce0"/>
      <stop offset="1" stop-color="#6a6a71"/>
    </linearGradient>
    <linearGradient id="${idPrefix}-body" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="#ffa030"/>
      <stop offset="1" stop-color="#f05a00"/>
    </linearGradient>
  </defs>
  <path d="${BRAND_SHAPES.shackle}" fill="none" stroke="url(#${idPrefix}-shackle)" stroke-width="22"/>
  <path d="${BRAND_SHAPES.body}" fill="url(#${idPrefix}-body)"/>
  <path d="${BRAND_SHAPES.bolt}" fill="#fff" stroke="#fff" stroke-width="8" stroke-linejoin="round"/>
</svg>`;

/** The mark's width on the splash screen, in points. */
export const SPLASH_MARK_SIZE = 120;
