import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { createYielder } from '../scheduling.js';
import {
  formatLabelRecords,
  formatLightningRecords,
  formatPreferenceRecords,
} from './backup-records.js';

/**
 * Returns a function that digests a backup's contents, apart from `createdAt` and whatever the
 * order of the records. It detects change; it authenticates nothing.
 */
export function createContentsDigester() {
  // Labels are most of a large wallet, and their collection is replaced only when one changes.
  const digestsByLabels = new WeakMap();

  return async function digestContents(contents) {
    if (!digestsByLabels.has(contents.labels)) {
      digestsByLabels.set(contents.labels, await digestLines(formatLabelRecords(contents.labels)));
    }
    const digests = [
      digestsByLabels.get(contents.labels),
      await digestLines(formatPreferenceRecords(contents)),
      await digestLines(formatLightningRecords(contents.lightning)),
    ];
    return bytesToHex(sha256(utf8ToBytes(digests.join(''))));
  };
}

async function digestLines(lines) {
  const yieldIfDue = createYielder();
  const digest = new Uint8Array(sha256.outputLen);
  for (const line of lines) {
    sha256(utf8ToBytes(line)).forEach((byte, index) => {
      digest[index] ^= byte;
    });
    await yieldIfDue();
  }
  return bytesToHex(digest);
}
