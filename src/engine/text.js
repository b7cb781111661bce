import { utf8ToBytes } from '@noble/hashes/utils.js';

// Control characters, line separators, lone surrogates and the marks that reorder text.
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu;

/** Makes another party's `text` safe to show on one line, within `maxBytes` of UTF-8. */
export function sanitizeText(text, maxBytes) {
  let sanitizedText = '';
  let byteCount = 0;
  for (const character of text.replace(UNSAFE_CHARACTERS, ' ').trim()) {
    byteCount += utf8ToBytes(character).length;
    if (byteCount > maxBytes) break;
    sanitizedText += character;
  }
  return sanitizedText;
}
