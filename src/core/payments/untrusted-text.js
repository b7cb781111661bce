import { MAX_NOTE_LENGTH } from '../labels.js';

// Soft hyphen, zero-width space, direction marks and overrides, word joiners, byte order mark.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Joiners and variation selectors: part of emoji and of some scripts, never of an identifier.
const JOINING_CHARACTERS = /\u200c|\u200d|\ufe0e|\ufe0f/g;
const SPACE_OR_CONTROL_RUNS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Removes the characters that messengers and web pages insert into copied text. */
export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Reduces `text` to what can belong to an address or an invoice. */
export function compactIdentifier(text) {
  return text.replace(JOINING_CHARACTERS, '').replace(SPACE_OR_CONTROL_RUNS, '');
}

/**
 * Turns a payee's text into a note: one line of at most MAX_NOTE_LENGTH characters, without the
 * direction overrides that could reorder the text around it. Returns null when nothing remains.
 */
export function sanitizeNote(text) {
  const line = removeInvisibleCharacters(text).replace(SPACE_OR_CONTROL_RUNS, ' ').trim();
  if (line.length <= MAX_NOTE_LENGTH) return line || null;
  return `${line.slice(0, MAX_NOTE_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}
