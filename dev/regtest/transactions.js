import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { Address, OutScript, RawTx } from '@scure/btc-signer';

import { getDisplayHash } from '../../src/core/chain/transaction-bytes.js';
import { getNetworkParameters } from '../../src/core/networks.js';

export const NULL_TXID = '00'.repeat(32);
export const FINAL_SEQUENCE = 0xffffffff;

const addressCoder = Address(getNetworkParameters('regtest').addressFormat);

export function getAddressScript(address) {
  return bytesToHex(OutScript.encode(addressCoder.decode(address)));
}

export function getOutpoint({ txid, vout }) {
  return `${txid}:${vout}`;
}

/** Reads a transaction into plain values, with hex for every script and witness item. */
export function parseTransaction(hex) {
  const raw = RawTx.decode(hexToBytes(hex));
  const baseBytes = RawTx.encode({ ...raw, segwitFlag: false, witnesses: undefined });
  const weight = baseBytes.length * 3 + hex.length / 2;
  return {
    txid: getDisplayHash(baseBytes),
    hex: hex.toLowerCase(),
    version: raw.version,
    lockTime: raw.lockTime,
    weight,
    vsize: Math.ceil(weight / 4),
    inputs: raw.inputs.map((input, index) => ({
      txid: bytesToHex(input.txid),
      vout: input.index,
      sequence: input.sequence,
      scriptSig: bytesToHex(input.finalScriptSig),
      witness: (raw.witnesses?.[index] ?? []).map(bytesToHex),
    })),
    outputs: raw.outputs.map(({ script, amount }) => ({
      script: bytesToHex(script),
      valueSat: Number(amount),
    })),
  };
}

/** The inverse of `parseTransaction`. Returns hex. */
export function encodeTransaction({ version = 2, lockTime = 0, inputs, outputs }) {
  const witnesses = inputs.map(({ witness = [] }) => witness.map(hexToBytes));
  const segwitFlag = witnesses.some((witness) => witness.length > 0);
  return bytesToHex(
    RawTx.encode({
      version,
      lockTime,
      segwitFlag,
      witnesses: segwitFlag ? witnesses : undefined,
      inputs: inputs.map(({ txid, vout, scriptSig = '', sequence = FINAL_SEQUENCE }) => ({
        txid: hexToBytes(txid),
        index: vout,
        finalScriptSig: hexToBytes(scriptSig),
        sequence,
      })),
      outputs: outputs.map(({ script, valueSat }) => ({
        script: hexToBytes(script),
        amount: BigInt(valueSat),
      })),
    }),
  );
}

/** A coinbase transaction. `serialNumber` makes its txid, and so its block, unique. */
export function encodeCoinbase(serialNumber, outputs = [{ script: '6a', valueSat: 0 }]) {
  const scriptSig = `04${serialNumber.toString(16).padStart(8, '0')}`;
  return encodeTransaction({ inputs: [{ txid: NULL_TXID, vout: 0xffffffff, scriptSig }], outputs });
}

export function sumValues(outputs) {
  return outputs.reduce((sumSat, { valueSat }) => sumSat + valueSat, 0);
}
