import { createAddressChain } from './addresses.js';

/** A restore, here and in other wallets, stops after this many unused addresses in a row. */
export const GAP_LIMIT = 20;

// The most widely used type comes first, so that a restore shows funds early.
const SCAN_ORDER = ['p2wpkh', 'p2tr', 'p2sh-p2wpkh', 'p2pkh'];

export const getChainKey = ({ addressType, isChange }) => `${addressType}/${isChange ? 1 : 0}`;

/**
 * The derived addresses of a wallet, by chain and by script. An entry is what `deriveAddresses`
 * returns plus the server's last answer: `status`, `txids`, and `isChecked`, which is false until
 * the first answer and again whenever that answer is known to be out of date.
 * `unreadableServerUrl` is the server on which its history was too large to read, or else null.
 */
export function createAddressBook({ accounts, network }) {
  const entriesByScript = new Map();
  const unreadableScripts = new Set();
  const chains = SCAN_ORDER.flatMap((addressType) =>
    accounts
      .filter((account) => account.addressType === addressType)
      .flatMap((account) => [createChain(account, false), createChain(account, true)]),
  );
  const chainsByKey = new Map(chains.map((chain) => [chain.key, chain]));

  function createChain({ addressType, xpub, path }, isChange) {
    let addressChain = null;
    return {
      key: getChainKey({ addressType, isChange }),
      addressType,
      isChange,
      path: `${path}/${isChange ? 1 : 0}`,
      entries: [],
      lastUsedIndex: -1,
      deriveInSteps(startIndex, addressCount) {
        addressChain ??= createAddressChain({ accountXpub: xpub, addressType, network, isChange });
        return addressChain.deriveInSteps(startIndex, addressCount);
      },
    };
  }

  function setEntry(entry) {
    const chain = chainsByKey.get(getChainKey(entry));
    chain.entries[entry.index] = entry;
    if (isAddressUsed(entry)) chain.lastUsedIndex = Math.max(chain.lastUsedIndex, entry.index);
    entriesByScript.set(entry.script, entry);
    if (entry.unreadableServerUrl) unreadableScripts.add(entry.script);
    else unreadableScripts.delete(entry.script);
  }

  /** The entry's permanent fields, and its derivation path. */
  function describeEntry(entry) {
    const { address, script, publicKey, addressType, isChange, index } = entry;
    const path = `${chainsByKey.get(getChainKey(entry)).path}/${index}`;
    return { address, script, publicKey, addressType, isChange, index, path };
  }

  return {
    chains,
    setEntry,
    describeEntry,
    getChain: (key) => chainsByKey.get(key),
    getByScript: (script) => entriesByScript.get(script),
    listUnreadableEntries: () =>
      [...unreadableScripts].map((script) => entriesByScript.get(script)),
  };
}

export function createAddressEntry(derivedAddress) {
  return {
    ...derivedAddress,
    status: null,
    txids: [],
    isChecked: false,
    unreadableServerUrl: null,
  };
}

export const isAddressUsed = (entry) =>
  entry.txids.length > 0 || Boolean(entry.unreadableServerUrl);

/**
 * Returns the index to hand out next. `isConfirmedByIndex` has a key for each index that was ever
 * paid. Only confirmed payments extend the range, because a restore sees nothing of one that was
 * dropped; when unconfirmed ones fill the range, its last address is used again.
 */
export function findNextAddressIndex(isConfirmedByIndex) {
  let lastReachableIndex = -1;
  for (let index = 0; index <= lastReachableIndex + GAP_LIMIT; index++) {
    if (isConfirmedByIndex.get(index)) lastReachableIndex = index;
  }
  let nextIndex = lastReachableIndex + 1;
  while (nextIndex < lastReachableIndex + GAP_LIMIT && isConfirmedByIndex.has(nextIndex)) {
    nextIndex += 1;
  }
  return nextIndex;
}
