import { schnorr, secp256k1 } from '@noble/curves/secp256k1.js';
import { ripemd160 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { OutScript, Script, Transaction } from '@scure/btc-signer';

const PARSE_OPTIONS = {
  allowUnknownOutputs: true,
  allowUnknownInputs: true,
  disableScriptCheck: true,
};

const hash160 = (bytes) => bytesToHex(ripemd160(sha256(bytes)));

function verifyKeyHashSpend([signature, publicKey], keyHash, getSignatureHash) {
  if (hash160(publicKey) !== bytesToHex(keyHash)) return false;
  const scriptCode = OutScript.encode({ type: 'pkh', hash: keyHash });
  const signatureHash = getSignatureHash(scriptCode, signature.at(-1));
  const options = { prehash: false, format: 'der' };
  return secp256k1.verify(signature.slice(0, -1), signatureHash, publicKey, options);
}

function verifyInput({ getSigningView, input, index, previousOutputs }) {
  const witness = input.witness.map(hexToBytes);
  const scriptSigItems = Script.decode(hexToBytes(input.scriptSig));
  const amounts = previousOutputs.map(({ valueSat }) => BigInt(valueSat));
  let output = OutScript.decode(hexToBytes(previousOutputs[index].script));

  if (output.type === 'sh') {
    const redeemScript = scriptSigItems.pop();
    if (hash160(redeemScript) !== bytesToHex(output.hash)) return false;
    output = OutScript.decode(redeemScript);
  }
  if (output.type === 'pkh') {
    return verifyKeyHashSpend(scriptSigItems, output.hash, (scriptCode, hashType) =>
      getSigningView().preimageLegacy(index, scriptCode, hashType),
    );
  }
  if (scriptSigItems.length > 0) return false;
  if (output.type === 'wpkh') {
    return verifyKeyHashSpend(witness, output.hash, (scriptCode, hashType) =>
      getSigningView().preimageWitnessV0(index, scriptCode, hashType, amounts[index]),
    );
  }
  if (output.type === 'tr') {
    const [signature] = witness;
    const scripts = previousOutputs.map(({ script }) => hexToBytes(script));
    const hash = getSigningView().preimageWitnessV1(index, scripts, signature[64] ?? 0, amounts);
    return schnorr.verify(signature.slice(0, 64), hash, output.pubkey);
  }
  // There is no script interpreter here. The interop tests run scripts on a consensus daemon.
  return output.type === 'wsh' && bytesToHex(sha256(witness.at(-1))) === bytesToHex(output.hash);
}

/** Whether every single-key input is validly signed, and every P2WSH input shows its script. */
export function hasValidSignatures(transaction, previousOutputs) {
  let signingView;
  const getSigningView = () =>
    (signingView ??= Transaction.fromRaw(hexToBytes(transaction.hex), PARSE_OPTIONS));
  try {
    return transaction.inputs.every((input, index) =>
      verifyInput({ getSigningView, input, index, previousOutputs }),
    );
  } catch {
    // A missing or malformed signature makes the libraries throw.
    return false;
  }
}
