import { createStore } from 'zustand/vanilla';

import { WalletError } from './errors.js';
import { createSerialQueue, createYielder } from './scheduling.js';
import { decodeRecord, encodeRecord } from './storage/records.js';

const KEY_PREFIX = 'label/';
const FORMAT_VERSION = 1;

export const MAX_NOTE_LENGTH = 200;
export const MAX_TAG_LENGTH = 30;
export const EMPTY_LABEL = Object.freeze({ note: '', tags: [], frozen: false });

/**
 * What the user wrote about an item: `{ note, tags, frozen }`, in a Map by label key. The keys
 * are `tx:<txid>`, `payment:<payment hash>`, `coin:<txid>:<vout>`, and for a request's note
 * `address:<address>` and `address:<address>:<amountSat>`.
 */
export function createLabels({ database }) {
  const store = createStore(() => ({ labelsByKey: new Map() }));
  const enqueueWrite = createSerialQueue();

  async function load() {
    const yieldIfDue = createYielder();
    const labelsByKey = new Map();
    for (const { key, value } of await database.list(KEY_PREFIX)) {
      labelsByKey.set(key.slice(KEY_PREFIX.length), decodeRecord(FORMAT_VERSION, value));
      await yieldIfDue();
    }
    store.setState({ labelsByKey });
  }

  function getLabel(labelKey) {
    return store.getState().labelsByKey.get(labelKey) ?? EMPTY_LABEL;
  }

  async function commitLabels(entries) {
    await database.commit(
      entries.map(([labelKey, label]) => ({
        key: KEY_PREFIX + labelKey,
        value: encodeRecord(FORMAT_VERSION, label),
      })),
    );
    store.setState(({ labelsByKey }) => ({ labelsByKey: new Map([...labelsByKey, ...entries]) }));
  }

  /** Replaces the given fields of one label. */
  function updateLabel(labelKey, changes) {
    return enqueueWrite(() =>
      commitLabels([[labelKey, normalizeLabel({ ...getLabel(labelKey), ...changes })]]),
    );
  }

  /**
   * Adds `[labelKey, label]` entries in one commit and loses nothing local: a local note stays,
   * tags are united and a frozen coin stays frozen.
   */
  function mergeLabels(entries) {
    return enqueueWrite(() =>
      commitLabels(
        entries.map(([labelKey, label]) => [labelKey, mergeLabel(getLabel(labelKey), label)]),
      ),
    );
  }

  return { store, load, getLabel, updateLabel, mergeLabels };
}

function mergeLabel(localLabel, { note = '', tags = [], frozen = false }) {
  return normalizeLabel({
    note: localLabel.note || note,
    tags: [...localLabel.tags, ...tags],
    frozen: localLabel.frozen || frozen,
  });
}

function normalizeLabel({ note, tags, frozen }) {
  const tagsByLowerCase = new Map();
  for (const tag of tags.map((text) => text.trim()).filter(Boolean)) {
    assertLength('TAG_TOO_LONG', tag, MAX_TAG_LENGTH);
    if (!tagsByLowerCase.has(tag.toLowerCase())) tagsByLowerCase.set(tag.toLowerCase(), tag);
  }
  assertLength('NOTE_TOO_LONG', note.trim(), MAX_NOTE_LENGTH);
  return { note: note.trim(), tags: [...tagsByLowerCase.values()], frozen };
}

function assertLength(code, text, maxLength) {
  if (text.length > maxLength) {
    throw new WalletError(code, `length ${text.length} exceeds ${maxLength}`, { maxLength });
  }
}
