import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { MAX_AMOUNT_SAT } from '../constants.js';
import { WalletError } from '../errors.js';

// Transactions travel and are stored as hex. Slicing that text directly is an order of magnitude
// faster on Hermes than decoding it to bytes, and a restore decodes thousands of transactions.

/** No transaction is larger than a block. */
const MAX_TRANSACTION_BYTE_COUNT = 4_000_000;

const SEGWIT_MARKER = '0001';
const COMPACT_SIZE_BYTE_COUNTS = { 0xfd: 2, 0xfe: 4, 0xff: 8 };

/**
 * Returns `{ version, lockTime, inputs: [{ txid, vout, scriptSig, sequence, witness }],
 * outputs: [{ valueSat, script }], weight, vsize }`.
 */
export function decodeTransaction(hex) {
  const reader = createReader(hex);
  const version = reader.readInteger(4);
  const hasWitness = hex.startsWith(SEGWIT_MARKER, reader.getOffset());
  if (hasWitness) reader.readHex(2);
  const inputs = reader.readList(() => ({
    txid: reverseHex(reader.readHex(32)),
    vout: reader.readInteger(4),
    scriptSig: reader.readVariableHex(),
    sequence: reader.readInteger(4),
    witness: [],
  }));
  const outputs = reader.readList(() => ({
    valueSat: reader.readInteger(8),
    script: reader.readVariableHex(),
  }));
  const witnessOffset = reader.getOffset();
  if (hasWitness) {
    for (const input of inputs) input.witness = reader.readList(reader.readVariableHex);
  }
  const witnessByteCount = hasWitness ? 2 + (reader.getOffset() - witnessOffset) / 2 : 0;
  const lockTime = reader.readInteger(4);

  if (reader.getOffset() !== hex.length) throwMalformed('has bytes after lockTime');
  if (inputs.length === 0 || outputs.length === 0) throwMalformed('has no input or no output');
  if (sumValues(outputs) > MAX_AMOUNT_SAT) throwMalformed(`pays over ${MAX_AMOUNT_SAT} sats`);
  const weight = (hex.length / 2) * 4 - witnessByteCount * 3;
  return { version, lockTime, inputs, outputs, weight, vsize: Math.ceil(weight / 4) };
}

/** The inverse of `decodeTransaction`. An input may omit `scriptSig` and `witness`. */
export function encodeTransaction(transaction) {
  const { inputs } = transaction;
  if (!inputs.some((input) => input.witness?.length > 0)) return encodeParts(transaction, '', '');
  const witnesses = inputs.map(({ witness = [] }) => encodeList(witness, encodeVariableHex));
  return encodeParts(transaction, SEGWIT_MARKER, witnesses.join(''));
}

export function getTxid(transaction) {
  return bytesToHex(sha256(sha256(hexToBytes(encodeParts(transaction, '', '')))).reverse());
}

export const formatOutpoint = ({ txid, vout }) => `${txid}:${vout}`;

export function parseOutpoint(outpoint) {
  return { txid: outpoint.slice(0, 64), vout: Number(outpoint.slice(65)) };
}

export function sumValues(items) {
  return items.reduce((totalSat, item) => totalSat + item.valueSat, 0);
}

export function encodeOutpoint({ txid, vout }) {
  return reverseHex(txid) + encodeInteger(vout, 4);
}

export function encodeOutput({ valueSat, script }) {
  return encodeInteger(valueSat, 8) + encodeVariableHex(script);
}

/** Little-endian. */
export function encodeInteger(value, byteCount) {
  return reverseHex(value.toString(16).padStart(byteCount * 2, '0'));
}

/** `hex` behind its length, as a CompactSize. */
export function encodeVariableHex(hex) {
  return encodeCompactSize(hex.length / 2) + hex;
}

function encodeCompactSize(value) {
  if (value < 0xfd) return encodeInteger(value, 1);
  return value <= 0xffff ? `fd${encodeInteger(value, 2)}` : `fe${encodeInteger(value, 4)}`;
}

function encodeParts({ version, inputs, outputs, lockTime }, marker, witnesses) {
  return [
    encodeInteger(version, 4),
    marker,
    encodeList(inputs, encodeInput),
    encodeList(outputs, encodeOutput),
    witnesses,
    encodeInteger(lockTime, 4),
  ].join('');
}

function encodeInput(input) {
  const scriptSig = encodeVariableHex(input.scriptSig ?? '');
  return encodeOutpoint(input) + scriptSig + encodeInteger(input.sequence, 4);
}

function encodeList(items, encodeItem) {
  return encodeCompactSize(items.length) + items.map(encodeItem).join('');
}

function reverseHex(hex) {
  const pairs = [];
  for (let offset = hex.length; offset > 0; offset -= 2) pairs.push(hex.slice(offset - 2, offset));
  return pairs.join('');
}

function createReader(hex) {
  if (typeof hex !== 'string' || hex.length > 2 * MAX_TRANSACTION_BYTE_COUNT) {
    throwMalformed(`is not a string of at most ${MAX_TRANSACTION_BYTE_COUNT} bytes`);
  }
  if (/[^0-9a-f]/.test(hex)) throwMalformed('is not lower-case hex');
  let offset = 0;

  function readHex(byteCount) {
    const startOffset = offset;
    offset += byteCount * 2;
    if (offset > hex.length) throwMalformed(`ends inside the field at byte ${startOffset / 2}`);
    return hex.slice(startOffset, offset);
  }

  function readInteger(byteCount) {
    return parseInt(reverseHex(readHex(byteCount)), 16);
  }

  function readCompactSize() {
    const firstByte = readInteger(1);
    if (firstByte < 0xfd) return firstByte;
    const byteCount = COMPACT_SIZE_BYTE_COUNTS[firstByte];
    const value = readInteger(byteCount);
    // A longer encoding than necessary would give the same transaction a second txid.
    if (encodeCompactSize(value).length !== 2 + byteCount * 2) {
      throwMalformed(`has a non-canonical size ${value}`);
    }
    return value;
  }

  function readList(readItem) {
    const items = [];
    for (let count = readCompactSize(); count > 0; count--) items.push(readItem());
    return items;
  }

  return {
    getOffset: () => offset,
    readHex,
    readInteger,
    readList,
    readVariableHex: () => readHex(readCompactSize()),
  };
}

function throwMalformed(reason) {
  throw new WalletError('TRANSACTION_MALFORMED', `transaction ${reason}`);
}
