import { hasErrorCode, WalletError } from '../errors.js';
import { getNetworkParameters } from '../networks.js';
import { parseServerUrl } from './server-url.js';

/** Two healthy servers can differ by a block or two for a moment. */
const MAX_LAG_BLOCKS = 2;
/** A script that belongs to nobody, so the test reveals neither an address nor the app's name. */
const PROBE_SCRIPT = `0020${'5a'.repeat(32)}`;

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

/** A server that is still indexing would make confirmed transactions look as if they had vanished. */
export function assertServerIsCurrent(tip, knownTip) {
  const lagBlocks = (knownTip?.height ?? 0) - tip.height;
  if (lagBlocks > MAX_LAG_BLOCKS) {
    throw new WalletError(
      'SERVER_BEHIND',
      `tip height ${tip.height} is ${lagBlocks} blocks behind`,
      { lagBlocks },
    );
  }
}

/**
 * Tests a server before it is saved: its network, its script index, and its tip against `knownTip`.
 * Resolves with the tip. An Electrum server without an approved certificate fails with
 * SERVER_CERTIFICATE_UNTRUSTED, whose `details.fingerprint` is what the user approves.
 */
export async function checkServer({ services, serverUrl, certificateFingerprint, knownTip }) {
  const client = services.createChainClient({ serverUrl, certificateFingerprint });
  try {
    await assertServerNetwork(client, services.network);
    await client.getScriptStatuses([PROBE_SCRIPT]);
    const tip = await client.getTip();
    assertServerIsCurrent(tip, knownTip);
    return tip;
  } catch (error) {
    throw explainCheckError(error, serverUrl);
  } finally {
    client.close();
  }
}

/** On a server that has never worked, these failures usually mean a wrong address. */
function explainCheckError(error, serverUrl) {
  const isRefusedRoute = hasErrorCode(error, 'SERVER_FAILED') && error.details.status < 500;
  if (isRefusedRoute || hasErrorCode(error, 'BLOCK_NOT_FOUND', 'SERVER_RESPONSE_INVALID')) {
    return new WalletError('SERVER_INCOMPATIBLE', error.message);
  }
  if (!hasErrorCode(error, 'SERVER_UNREACHABLE')) return error;
  return new WalletError(error.code, error.message, {
    protocol: parseServerUrl(serverUrl).protocol,
  });
}
