import { HOT_WALLET_ID } from '../constants.js';
import { deriveAccounts, deriveMasterFingerprint } from './derivation.js';

export const DEFAULT_HOT_WALLET_NAME = 'Savings';

/** The registry record of the wallet on this phone. It holds public data only. */
export async function buildHotWalletRecord({ seed, network, origin, hasPassphrase, createdAt }) {
  return {
    id: HOT_WALLET_ID,
    name: DEFAULT_HOT_WALLET_NAME,
    kind: 'hot',
    addressType: 'p2wpkh',
    // Whoever typed the words in has them written down.
    backedUp: origin === 'restored',
    createdAt,
    deviceId: null,
    hasPassphrase,
    origin,
    fingerprint: deriveMasterFingerprint(seed),
    accounts: await deriveAccounts(seed, network),
  };
}

/** The xpub that identifies a wallet. A 4-byte fingerprint is too short for that. */
export function getIdentityXpub(record) {
  return record.accounts.find(({ addressType }) => addressType === 'p2wpkh').xpub;
}
