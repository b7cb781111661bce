// An address is offered until it is paid, so several open requests can share it. Each request's
// note is stored under the address and, to tell the payments apart, under its amount as well.
import { MAX_NOTE_LENGTH } from '../labels.js';

const NOTE_SEPARATOR = ' / ';

/** The note of the request that an incoming on-chain payment answers, or ''. */
export function getRequestNote({ address, amountSat }, labelsByKey) {
  const notes = getLabelKeys({ address, amountSat }).map((key) => labelsByKey.get(key)?.note);
  return notes.find(Boolean) ?? '';
}

/** Keeps one request's note on the addresses that it was shown with, beside any earlier notes. */
export function createAddressNotes({ labels }) {
  const earlierEntriesByKey = new Map();

  function addNote(labelKey, address, note) {
    if (!earlierEntriesByKey.has(labelKey)) {
      earlierEntriesByKey.set(labelKey, { address, note: labels.getLabel(labelKey).note });
    }
    const earlierNote = earlierEntriesByKey.get(labelKey).note;
    return labels.updateLabel(labelKey, { note: joinNotes(note, earlierNote) });
  }

  function restoreEarlierNotes(isSelected) {
    return [...earlierEntriesByKey]
      .filter(([, { address }]) => isSelected(address))
      .map(([labelKey, { note }]) => labels.updateLabel(labelKey, { note }));
  }

  /** Replaces whatever this request saved for `address` before. */
  async function saveNote({ address, amountSat, note }) {
    const labelKeys = note ? getLabelKeys({ address, amountSat }) : [];
    await Promise.all([
      ...restoreEarlierNotes((savedAddress) => savedAddress === address),
      ...labelKeys.map((labelKey) => addNote(labelKey, address, note)),
    ]);
  }

  /** Once the request is paid, its other addresses must not lend the note to a later payment. */
  async function removeUnpaidNotes(paidAddress) {
    await Promise.all(restoreEarlierNotes((address) => address !== paidAddress));
  }

  return { saveNote, removeUnpaidNotes };
}

/** The most specific key comes first. */
function getLabelKeys({ address, amountSat }) {
  const addressKey = `address:${address}`;
  return amountSat ? [`${addressKey}:${amountSat}`, addressKey] : [addressKey];
}

/** Newest first. The oldest notes are dropped where the result would exceed MAX_NOTE_LENGTH. */
function joinNotes(note, earlierNote) {
  const earlierNotes = earlierNote ? earlierNote.split(NOTE_SEPARATOR) : [];
  const notes = [...new Set([note, ...earlierNotes])];
  while (notes.join(NOTE_SEPARATOR).length > MAX_NOTE_LENGTH) notes.pop();
  return notes.join(NOTE_SEPARATOR);
}
