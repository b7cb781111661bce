import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RECIPIENT_ADDRESS } from '../../../dev/fixtures/regtest-wallet.js';
import { selectCoins } from './coin-selection.js';

function createUtxo(coin, vout) {
  const fields = typeof coin === 'number' ? { valueSat: coin } : coin;
  const defaults = { confirmations: 6, address: RECIPIENT_ADDRESS, tags: [], frozen: false };
  return { txid: '00'.repeat(32), vout, ...defaults, ...fields };
}

function select(coins, amountSat, autopilotStrategy, feeRateSatVb = 1) {
  return selectCoins({
    utxos: coins.map(createUtxo),
    amountSat,
    feeRateSatVb,
    autopilotStrategy,
    recipientAddress: RECIPIENT_ADDRESS,
    changeAddressType: 'p2wpkh',
    network: 'regtest',
  });
}

const selectValues = (...args) => select(...args).inputs.map((utxo) => utxo.valueSat);

test('Smallest First drops a small coin that a larger one makes unnecessary', () => {
  assert.deepEqual(selectValues([50_000, 1000, 10_000], 5000, 'smallest'), [10_000]);
});

test('Smallest First keeps small coins that are all needed', () => {
  assert.deepEqual(selectValues([2000, 3000, 4000, 50_000], 8000, 'smallest'), [2000, 3000, 4000]);
});

test('Largest First takes the fewest coins', () => {
  assert.deepEqual(selectValues([1000, 50_000, 10_000], 55_000, 'largest'), [50_000, 10_000]);
});

const AGED_COINS = [
  { valueSat: 6000, confirmations: 5 },
  { valueSat: 1000, confirmations: 90 },
  { valueSat: 2000, confirmations: 0, isChange: true },
  { valueSat: 7000, confirmations: 20 },
];

test('FIFO takes the oldest coins and drops none', () => {
  assert.deepEqual(selectValues(AGED_COINS, 5000, 'fifo'), [1000, 7000]);
});

test('LIFO counts unconfirmed change as newest', () => {
  assert.deepEqual(selectValues(AGED_COINS, 5000, 'lifo'), [2000, 6000]);
});

test('Consolidate takes every unfrozen coin', () => {
  const coins = [1000, { valueSat: 9000, frozen: true }, 50_000];
  assert.deepEqual(selectValues(coins, 600, 'consolidate'), [1000, 50_000]);
});

test('Autopilot leaves out an unconfirmed payment from someone else', () => {
  const coins = [{ valueSat: 50_000, confirmations: 0 }, 10_000];
  assert.deepEqual(selectValues(coins, 5000, 'largest'), [10_000]);
});

test('with no strategy every picked coin is spent, unconfirmed or not', () => {
  const coins = [{ valueSat: 50_000, confirmations: 0 }, 10_000];
  assert.deepEqual(selectValues(coins, 5000, null), [50_000, 10_000]);
});

test('coins that cost more than they bring do not cause a shortfall', () => {
  assert.deepEqual(selectValues([600, 600, 600, 61_000], 50_000, 'fifo', 100), [61_000]);
});

test('change of 546 sats gets an output', () => {
  const { feeSat, changeSat, vsize } = select([10_687], 10_000, 'largest');
  assert.deepEqual({ feeSat, changeSat, vsize }, { feeSat: 141, changeSat: 546, vsize: 141 });
});

test('change of 545 sats joins the fee', () => {
  const { feeSat, changeSat, vsize } = select([10_686], 10_000, 'largest');
  assert.deepEqual({ feeSat, changeSat, vsize }, { feeSat: 686, changeSat: 0, vsize: 110 });
});

test('a coin that covers the fee only without change is enough', () => {
  assert.equal(select([10_110], 10_000, 'largest').feeSat, 110);
});

test('a shortfall of one satoshi is reported with both amounts', () => {
  assert.throws(() => select([10_109], 10_000, 'largest'), {
    code: 'INSUFFICIENT_FUNDS',
    details: { availableSat: 10_109, requiredSat: 10_110 },
  });
});

test('a dust amount is refused with the minimum', () => {
  assert.throws(() => select([10_000], 545, 'largest'), {
    code: 'AMOUNT_BELOW_DUST',
    details: { minAmountSat: 546 },
  });
});

test('an amount that is not a whole number of satoshis is refused', () => {
  for (const amountSat of [1000.5, -1000, NaN, '1000', 2.2e15]) {
    assert.throws(() => select([10_000], amountSat, 'largest'), { code: 'AMOUNT_INVALID' });
  }
});

test('an unknown strategy is refused', () => {
  assert.throws(() => select([10_000], 1000, 'random'), { code: 'STRATEGY_UNKNOWN' });
});

test('a coin without a whole value is refused', () => {
  assert.throws(() => select([NaN], 1000, 'largest'), { code: 'UTXO_INVALID' });
});

for (const [description, coins] of [
  ['a coin of more than all bitcoin', [2.2e15]],
  ['a coin without confirmations', [{ valueSat: 10_000, confirmations: undefined }]],
  ['a coin whose address has no known type', [{ valueSat: 10_000, address: 'address' }]],
  ['a coin that is listed twice', new Array(2).fill({ valueSat: 10_000, vout: 0 })],
]) {
  test(`${description} is refused`, () => {
    assert.throws(() => select(coins, 1000, 'largest'), { code: 'UTXO_INVALID' });
  });
}

test('a coin costs the same whatever the case of its address', () => {
  const coin = { valueSat: 10_000, address: RECIPIENT_ADDRESS.toUpperCase() };
  assert.equal(select([coin], 1000, 'largest').feeSat, 141);
});

test('a rate with many decimals is neither rounded down nor up', () => {
  const getFee = (feeRateSatVb) => select([10_000], 1000, 'largest', feeRateSatVb).feeSat;
  assert.deepEqual([1.0000004, 8 / 3].map(getFee), [142, 376]);
});

test('a call without options is refused with a WalletError', () => {
  assert.throws(() => selectCoins(), { name: 'WalletError' });
  assert.throws(() => selectCoins(null), { name: 'WalletError' });
});
