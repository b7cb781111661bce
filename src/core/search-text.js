const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’]/g;
// ASCII and general punctuation. Letters of every script are kept.
const SEPARATORS = /[\s!-/:-@[-^_{-~\u2000-\u206f]+/g;
// Letters that NFKD does not split into a base letter and an accent.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns the words of `text` in lower case without accents, joined by single spaces. */
export function normalizeSearchText(text) {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}
