import { Buffer } from 'buffer';

import { WalletError } from '../../core/errors.js';
import { convertLedgerError } from './ledger-errors.js';

const APP_NAMES = { mainnet: 'Bitcoin', regtest: 'Bitcoin Test' };

/**
 * A DeviceSession on an open Ledger transport. `bitcoinLibrary` is @ledgerhq/ledger-bitcoin, and
 * `disconnect` ends the connection. Disconnects and rejects unless the right app is running.
 */
export async function startLedgerSession({ bitcoinLibrary, transport, network, disconnect }) {
  const client = new bitcoinLibrary.AppClient(transport);

  // The transport leaves an exchange pending forever when the link drops between notifications.
  const disconnection = new Promise((resolve) => transport.on('disconnect', resolve));

  async function rejectOnDisconnect() {
    await disconnection;
    throw new WalletError('DEVICE_DISCONNECTED', 'transport disconnected during an exchange');
  }

  async function sendRequest(request) {
    try {
      return await Promise.race([request(), rejectOnDisconnect()]);
    } catch (error) {
      // The transport ends the connection after any Bluetooth error.
      const fallbackCode = error.name === 'BleError' ? 'DEVICE_DISCONNECTED' : 'DEVICE_FAILED';
      throw convertLedgerError(error, fallbackCode);
    }
  }

  /** The client takes a policy and its proof of registration as two consecutive arguments. */
  function getPolicyArguments({ name = '', descriptorTemplate, keys, registrationProof }) {
    return [
      new bitcoinLibrary.WalletPolicy(name, descriptorTemplate, keys),
      registrationProof ? Buffer.from(registrationProof) : null,
    ];
  }

  async function signPsbt({ policy, psbt }) {
    const results = await sendRequest(() =>
      client.signPsbt(Buffer.from(psbt), ...getPolicyArguments(policy)),
    );
    return results.map(([inputIndex, { pubkey, signature }]) => ({
      inputIndex,
      publicKey: Uint8Array.from(pubkey),
      signature: Uint8Array.from(signature),
    }));
  }

  try {
    assertBitcoinApp(await sendRequest(() => client.getAppAndVersion()), network);
  } catch (error) {
    await disconnect();
    throw error;
  }

  return {
    getFingerprint: () => sendRequest(() => client.getMasterFingerprint()),
    getXpub: ({ path, isDisplayed = false }) =>
      sendRequest(() => client.getExtendedPubkey(path, isDisplayed)),
    showAddress: ({ policy, isChange, index }) =>
      sendRequest(() =>
        client.getWalletAddress(...getPolicyArguments(policy), isChange ? 1 : 0, index, true),
      ),
    signPsbt,
    close: disconnect,
  };
}

function assertBitcoinApp({ name, version }, network) {
  const appName = APP_NAMES[network];
  if (name !== appName) {
    throw new WalletError('DEVICE_APP_CLOSED', `running app ${name} is not ${appName}`);
  }
  // The client's protocol exists since version 2.1.0 of the app.
  const [major, minor] = version.split('.').map(Number);
  if (major < 2 || (major === 2 && minor < 1)) {
    throw new WalletError('DEVICE_APP_OUTDATED', `app version ${version} is below 2.1.0`);
  }
}
