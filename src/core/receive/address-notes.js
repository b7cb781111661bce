/**
 * Keeps one request's note on the addresses that it was shown with, as `address:<address>` labels,
 * so that a payment arriving later carries it. An address is offered until it is paid, so it can
 * already hold the note of an earlier request that is still open.
 */
export function createAddressNotes({ labels }) {
  const earlierNotesByAddress = new Map();
  const writeNote = (address, note) => labels.updateLabel(`address:${address}`, { note });

  /** An empty `note` puts back what the address held before this request. */
  async function saveNote(address, note) {
    if (!earlierNotesByAddress.has(address)) {
      if (!note) return;
      earlierNotesByAddress.set(address, labels.getLabel(`address:${address}`).note);
    }
    await writeNote(address, note || earlierNotesByAddress.get(address));
  }

  /** Once the request is paid, its other addresses must not lend the note to a later payment. */
  async function removeUnpaidNotes(paidAddress) {
    const unpaidAddresses = [...earlierNotesByAddress.keys()].filter(
      (address) => address !== paidAddress,
    );
    await Promise.all(unpaidAddresses.map((address) => saveNote(address, '')));
  }

  return { saveNote, removeUnpaidNotes };
}
