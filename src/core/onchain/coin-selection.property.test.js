import assert from 'node:assert/strict';
import { test } from 'node:test';

import { address as bitcoinAddress, networks, Transaction } from 'bitcoinjs-lib';
import fc from 'fast-check';

import { ADDRESS_TYPES, AUTOPILOT_STRATEGIES } from '../constants.js';
import { getScriptAddress } from './addresses.js';
import { selectCoins } from './coin-selection.js';
import { sumValues } from './transaction-codec.js';

const WALLET_COUNT = 4000;
const SCRIPTS = {
  p2pkh: `76a914${'01'.repeat(20)}88ac`,
  'p2sh-p2wpkh': `a914${'02'.repeat(20)}87`,
  p2wpkh: `0014${'03'.repeat(20)}`,
  p2tr: `5120${'04'.repeat(32)}`,
  p2wsh: `0020${'05'.repeat(32)}`,
};
// The byte counts of each type's scriptSig and witness items, with the longest signature.
const UNLOCKING_BYTE_COUNTS = {
  p2pkh: [107, []],
  'p2sh-p2wpkh': [23, [72, 33]],
  p2wpkh: [0, [72, 33]],
  p2tr: [0, [64]],
};

const getAddress = (type) => getScriptAddress(SCRIPTS[type], 'mainnet');
const amounts = fc.oneof(
  fc.integer({ min: 546, max: 5000 }),
  fc.integer({ min: 546, max: 300_000 }),
  fc.integer({ min: 546, max: 1e9 }),
);
const coins = fc
  .record({
    type: fc.constantFrom(...ADDRESS_TYPES),
    valueSat: amounts,
    confirmations: fc.nat({ max: 6 }),
    frozen: fc.nat({ max: 4 }).map((value) => value === 4),
    isChange: fc.boolean(),
  })
  .map((coin) => ({ ...coin, address: getAddress(coin.type) }));
const requests = fc.record({
  utxos: fc.array(coins, { maxLength: 30, size: 'max' }),
  amountSat: amounts,
  feeRateSatVb: fc.integer({ min: 10, max: 5000 }).map((tenths) => tenths / 10),
  autopilotStrategy: fc.constantFrom(...AUTOPILOT_STRATEGIES, null),
  recipientType: fc.constantFrom(...Object.keys(SCRIPTS)),
  changeAddressType: fc.constantFrom(...ADDRESS_TYPES),
});

/** The size that bitcoinjs-lib gives a transaction of these inputs and output types. */
function measureVsize(inputs, outputTypes) {
  const transaction = new Transaction();
  inputs.forEach(({ type }, index) => {
    const [scriptSigByteCount, witnessByteCounts] = UNLOCKING_BYTE_COUNTS[type];
    transaction.addInput(new Uint8Array(32), index, 0, new Uint8Array(scriptSigByteCount));
    transaction.setWitness(
      index,
      witnessByteCounts.map((byteCount) => new Uint8Array(byteCount)),
    );
  });
  for (const type of outputTypes) transaction.addOutput(Buffer.from(SCRIPTS[type], 'hex'), 0n);
  return transaction.virtualSize();
}

const getExpectedFeeSat = (vsize, { feeRateSatVb }) =>
  Math.ceil((vsize * Math.round(feeRateSatVb * 10)) / 10);

function isCovered(inputs, request) {
  const feeSat = getExpectedFeeSat(measureVsize(inputs, [request.recipientType]), request);
  return sumValues(inputs) >= request.amountSat + feeSat;
}

function getEligibleUtxos({ utxos, autopilotStrategy }) {
  const isTrusted = (utxo) => autopilotStrategy === null || utxo.confirmations > 0 || utxo.isChange;
  return utxos.filter((utxo) => !utxo.frozen && isTrusted(utxo));
}

const cases = fc.sample(requests, { seed: 5, numRuns: WALLET_COUNT }).map((request) => {
  const recipientAddress = getAddress(request.recipientType);
  try {
    return { request, result: selectCoins({ ...request, recipientAddress, network: 'mainnet' }) };
  } catch (error) {
    return { request, error };
  }
});
const fundedCases = cases.filter(({ result }) => result);

test('at least 2,000 of the generated wallets can pay', () => {
  assert.ok(fundedCases.length >= 2000, `only ${fundedCases.length} can`);
});

test('the generated addresses stand for the expected scripts in bitcoinjs-lib', () => {
  for (const type of ['p2pkh', 'p2sh-p2wpkh', 'p2wpkh', 'p2wsh']) {
    const script = bitcoinAddress.toOutputScript(getAddress(type), networks.bitcoin);
    assert.equal(Buffer.from(script).toString('hex'), SCRIPTS[type]);
  }
});

test('inputs equal outputs plus fee', () => {
  for (const { request, result } of fundedCases) {
    assert.equal(sumValues(result.inputs), request.amountSat + result.changeSat + result.feeSat);
  }
});

test('the fee is vsize × rate with change, and never less without', () => {
  for (const { request, result } of fundedCases) {
    const { recipientType, changeAddressType } = request;
    const outputTypes = result.changeSat > 0 ? [recipientType, changeAddressType] : [recipientType];
    const vsize = measureVsize(result.inputs, outputTypes);
    assert.equal(result.vsize, vsize);
    if (result.changeSat > 0) assert.equal(result.feeSat, getExpectedFeeSat(vsize, request));
    else assert.ok(result.feeSat >= getExpectedFeeSat(vsize, request));
  }
});

test('only change below the dust limit joins the fee', () => {
  for (const { request, result } of fundedCases.filter((item) => item.result.changeSat === 0)) {
    const vsize = measureVsize(result.inputs, [request.recipientType, request.changeAddressType]);
    assert.ok(result.feeSat < getExpectedFeeSat(vsize, request) + 546);
  }
});

test('no change output is dust', () => {
  for (const { result } of fundedCases)
    assert.ok(result.changeSat === 0 || result.changeSat >= 546);
});

test('no frozen or untrusted coin is selected, and none twice', () => {
  for (const { request, result } of fundedCases) {
    const eligibleUtxos = getEligibleUtxos(request);
    assert.ok(result.inputs.every((utxo) => eligibleUtxos.includes(utxo)));
    assert.equal(new Set(result.inputs).size, result.inputs.length);
  }
});

test('Smallest First keeps no coin that it can do without', () => {
  for (const { request, result } of fundedCases) {
    if (request.autopilotStrategy !== 'smallest') continue;
    for (const utxo of result.inputs) {
      const otherInputs = result.inputs.filter((input) => input !== utxo);
      assert.equal(isCovered(otherInputs, request), false);
    }
  }
});

test('a refusal means that the eligible coins do not cover amount plus fee', () => {
  for (const { request, error } of cases.filter((item) => item.error)) {
    assert.equal(error.code, 'INSUFFICIENT_FUNDS');
    assert.equal(isCovered(getEligibleUtxos(request), request), false);
  }
});
