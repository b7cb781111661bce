import { HDKey } from '@scure/bip32';
import { mnemonicToSeedSync } from '@scure/bip39';
import { Address, OutScript, p2pkh, p2sh, p2tr, p2wpkh, Transaction } from '@scure/btc-signer';

import { WalletError } from '../../src/core/errors.js';
import { getNetworkParameters } from '../../src/core/networks.js';

const TAPROOT_TEMPLATE = 'tr(@0/**)';
const LEGACY_TEMPLATE = 'pkh(@0/**)';

const PAYMENT_BUILDERS = {
  [LEGACY_TEMPLATE]: (publicKey, format) => p2pkh(publicKey, format),
  'sh(wpkh(@0/**))': (publicKey, format) => p2sh(p2wpkh(publicKey, format), format),
  'wpkh(@0/**)': (publicKey, format) => p2wpkh(publicKey, format),
  [TAPROOT_TEMPLATE]: (publicKey, format) => p2tr(publicKey.slice(1), undefined, format),
};

/**
 * The keys of the fake device. It shares no derivation or signing code with the wallet, and
 * refuses the PSBTs that Ledger's Bitcoin app refuses or warns about.
 */
export function createDeviceKeys({ mnemonic, passphrase, network }) {
  const { addressFormat, bip32Versions } = getNetworkParameters(network);
  const masterKey = HDKey.fromMasterSeed(mnemonicToSeedSync(mnemonic, passphrase), bip32Versions);
  const fingerprint = masterKey.fingerprint.toString(16).padStart(8, '0');

  function getAccountKey({ keys: [key] }) {
    const [, keyFingerprint, path, xpub] = key.match(/^\[([0-9a-f]{8})(.*)\](.*)$/);
    const accountKey = masterKey.derive(`m${path}`);
    assertAccepted(
      keyFingerprint === fingerprint && accountKey.publicExtendedKey === xpub,
      'policy key belongs to another wallet',
    );
    return accountKey;
  }

  function getAddress({ policy, isChange, index }) {
    const { publicKey } = getAccountKey(policy)
      .deriveChild(isChange ? 1 : 0)
      .deriveChild(index);
    return PAYMENT_BUILDERS[policy.descriptorTemplate](publicKey, addressFormat).address;
  }

  function isChangeOutput(output, policy) {
    const path = getDerivationPath(output);
    if (path?.at(-2) !== 1) return false;
    return (
      formatScript(output.script) === getAddress({ policy, isChange: true, index: path.at(-1) })
    );
  }

  function formatScript(script) {
    return Address(addressFormat).encode(OutScript.decode(script));
  }

  /** Returns what the device displays, and the function that signs once the user approves. */
  function readPsbt({ policy, psbt }) {
    getAccountKey(policy);
    const transaction = Transaction.fromPSBT(psbt);
    const inputIndices = [...Array(transaction.inputsLength).keys()];
    for (const index of inputIndices) assertInputFields(transaction.getInput(index), policy);

    const outputs = [...Array(transaction.outputsLength).keys()]
      .map((index) => transaction.getOutput(index))
      .filter((output) => !isChangeOutput(output, policy))
      .map(({ script, amount }) => ({ address: formatScript(script), amountSat: Number(amount) }));

    function signInput(inputIndex) {
      transaction.signIdx(masterKey, inputIndex);
      const { partialSig, tapKeySig, tapInternalKey } = transaction.getInput(inputIndex);
      const [publicKey, signature] = tapKeySig ? [tapInternalKey, tapKeySig] : partialSig[0];
      return { inputIndex, publicKey, signature };
    }

    return { outputs, feeSat: Number(transaction.fee), sign: () => inputIndices.map(signInput) };
  }

  const getXpub = (path) => masterKey.derive(path).publicExtendedKey;
  return { fingerprint, getXpub, getAddress, readPsbt };
}

function getDerivationPath({ bip32Derivation, tapBip32Derivation }) {
  return bip32Derivation?.[0][1].path ?? tapBip32Derivation?.[0][1].der.path;
}

function assertInputFields(input, { descriptorTemplate }) {
  assertAccepted(getDerivationPath(input), 'input has no derivation');
  assertAccepted(
    Boolean(input.witnessUtxo) !== (descriptorTemplate === LEGACY_TEMPLATE),
    'witnessUtxo must be on every SegWit input and on no legacy input',
  );
  assertAccepted(
    input.nonWitnessUtxo || descriptorTemplate === TAPROOT_TEMPLATE,
    'input has no nonWitnessUtxo',
  );
}

function assertAccepted(condition, reason) {
  if (!condition) throw new WalletError('DEVICE_FAILED', `device refused the request: ${reason}`);
}
