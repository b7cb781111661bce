import { hasErrorCode, WalletError } from '../errors.js';
import { getNetworkParameters } from '../networks.js';

/** Throws unless the server's chain starts with the genesis block of `network`. */
export async function assertServerNetwork(client, network) {
  const genesisHash = await client.getBlockHash(0);
  if (genesisHash !== getNetworkParameters(network).genesisHash) {
    throw new WalletError(
      'SERVER_WRONG_NETWORK',
      `genesis hash ${genesisHash} is not that of network ${network}`,
    );
  }
}

// An OP_RETURN script that belongs to nobody, so the check reveals nothing about the wallet.
const PROBE_SCRIPT = '6a08486f6c6466617374';

/**
 * Tests a server before it is saved: its network, its tip and its script index. Resolves with the
 * tip. An Electrum server without an approved certificate fails with SERVER_CERTIFICATE_UNTRUSTED,
 * whose `details.fingerprint` is what the user approves.
 */
export async function checkServer({ services, serverUrl, certificateFingerprint }) {
  const client = services.createChainClient({ serverUrl, certificateFingerprint });
  try {
    await assertServerNetwork(client, services.network);
    await client.getScriptStatuses([PROBE_SCRIPT]);
    return await client.getTip();
  } catch (error) {
    if (!hasErrorCode(error, 'BLOCK_NOT_FOUND', 'SERVER_RESPONSE_INVALID')) throw error;
    throw new WalletError('SERVER_INCOMPATIBLE', error.message);
  } finally {
    client.close();
  }
}
