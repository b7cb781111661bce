import { randomBytes } from '@noble/hashes/utils.js';
import { Address } from '@scure/btc-signer';

import { getNetworkParameters } from '../../src/core/networks.js';

/** A regtest address that belongs to nobody. */
export function createPayeeAddress() {
  const { addressFormat } = getNetworkParameters('regtest');
  return Address(addressFormat).encode({ type: 'wpkh', hash: randomBytes(20) });
}
