import { yieldIfDue } from './steps.js';

const BATCH_SIZE = 20;

/**
 * Deriving the history takes time in proportion to its size. Waiting until a scan's finds have
 * grown by this share keeps a restore linear, and still shows the first find at once.
 */
const PUBLISH_GROWTH_SHARE = 0.5;

/** Walks the address chains in batches, taking turns among them. */
export function createAddressScanner({ state, serverChecks }) {
  const { chains } = state.addressBook;
  const checkNumbersByScript = new Map();
  const countPublished = () => state.getPublishedHistory().entriesByTxid.size;
  let checkCount = 0;

  /**
   * Checks each address for which `isDue(entry)` holds, from `getStartIndex(chain)` up to
   * `gapLimit` past the last used one. With `onProgress`, finds are published while the scan runs.
   */
  async function scanAddresses({
    gapLimit,
    isDue,
    onProgress,
    getStartIndex = () => 0,
    isCancelled = () => false,
  }) {
    const initialCount = countPublished();
    const cursors = new Map(chains.map((chain) => [chain, getStartIndex(chain)]));
    const getEndIndex = (chain) => chain.lastUsedIndex + 1 + gapLimit;
    const hasRemainder = (chain) => cursors.get(chain) < getEndIndex(chain);
    const sumOverChains = (getValue) => chains.reduce((sum, chain) => sum + getValue(chain), 0);

    while (chains.some(hasRemainder)) {
      for (const chain of chains.filter(hasRemainder)) {
        if (isCancelled()) return;
        const startIndex = cursors.get(chain);
        const endIndex = Math.min(startIndex + BATCH_SIZE, getEndIndex(chain));
        await checkBatch(chain, startIndex, endIndex, isDue);
        cursors.set(chain, endIndex);
        if (onProgress) {
          await publishIfGrown(initialCount);
          onProgress({
            checkedAddressCount: sumOverChains((item) => cursors.get(item)),
            totalAddressCount: sumOverChains(getEndIndex),
          });
        }
        await yieldIfDue();
      }
    }
  }

  async function checkBatch(chain, startIndex, endIndex, isDue) {
    if (chain.entries.length < endIndex) await state.extendChain(chain, endIndex);
    const getDueEntries = () => chain.entries.slice(startIndex, endIndex).filter(isDue);
    if (getDueEntries().length === 0) return;
    const checkNumber = ++checkCount;
    for (const { script } of await serverChecks.checkAddresses(getDueEntries)) {
      checkNumbersByScript.set(script, checkNumber);
    }
  }

  async function publishIfGrown(initialCount) {
    const publishedCount = countPublished() - initialCount;
    const deferredCount = state.getDeferredChangeCount();
    if (deferredCount > publishedCount * PUBLISH_GROWTH_SHARE) await state.getHistory();
  }

  return {
    scanAddresses,
    /** Returns a function that tells whether an address has been checked since this call. */
    trackChecks() {
      const startCheckCount = checkCount;
      return ({ script }) => checkNumbersByScript.get(script) > startCheckCount;
    },
  };
}
