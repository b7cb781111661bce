import { decodeComponent } from './payment-uri.js';
import { removeInvisibleCharacters } from './untrusted-text.js';

// What a message or a web page puts around a request: quotes, brackets and a closing full stop.
const OPENING_CHARACTERS = /^[\s"'`<([“‘„«⚡\ufe0f\u200c\u200d]+/;
const CLOSING_CHARACTER = /[\s"'`>)\]”’“».,;!]/;
// The standard schemes, and those that other wallets put in front of them.
const WRAPPING_SCHEME =
  /^(?:web\+)?(?:bitcoin|lightning|lnurl|holdfast|bitkit|bluewallet|phoenix|zeusln)\s*:\/{0,3}\s*/i;
const PERCENT_ENCODED_SCHEME = /^[a-z]+%3a/i;

/**
 * Strips everything that surrounds a payment request, including any number of nested schemes.
 * What remains starts with the address, invoice or URL, or with the `?` of a query.
 */
export function unwrapRequestText(text) {
  let remainder = trimPunctuation(joinQueryLines(removeInvisibleCharacters(text)));
  let previousLength;
  do {
    previousLength = remainder.length;
    if (PERCENT_ENCODED_SCHEME.test(remainder)) remainder = decodeComponent(remainder);
    remainder = remainder.replace(WRAPPING_SCHEME, '');
  } while (remainder.length < previousLength);
  return remainder;
}

/** An email wraps a long URI anywhere. What precedes the query is joined later, by its kind. */
function joinQueryLines(text) {
  return text.replace(/(\?|%3f)[\s\S]*/i, (query) => query.replace(/[\r\n\t]/g, ''));
}

/** The end of a query stays as it is, because a message can end in punctuation. */
function trimPunctuation(text) {
  const openedText = text.replace(OPENING_CHARACTERS, '');
  const isEnclosed = openedText.length < text.trimStart().length;
  if (!isEnclosed && /[?&](label|message)=[^&]*$/i.test(openedText)) return openedText.trimEnd();
  let endIndex = openedText.length;
  while (endIndex > 0 && CLOSING_CHARACTER.test(openedText[endIndex - 1])) endIndex -= 1;
  return openedText.slice(0, endIndex);
}
