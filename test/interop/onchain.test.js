// The wallet's transactions, judged by the consensus daemon's script interpreter and relay policy.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { schnorr } from '@noble/curves/secp256k1.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { Transaction } from 'bitcoinjs-lib';

import { startRegtestWallet } from '../../dev/fixtures/regtest-wallet.js';
import { ADDRESS_TYPES } from '../../src/core/constants.js';
import { decodeTransaction, encodeTransaction } from '../../src/core/onchain/transaction-codec.js';
import { startConsensusDaemon } from './support/consensus-daemon.js';

const RECIPIENT_SCRIPTS = {
  p2pkh: `76a914${'01'.repeat(20)}88ac`,
  p2sh: `a914${'02'.repeat(20)}87`,
  p2wpkh: `0014${'03'.repeat(20)}`,
  p2wsh: `0020${'04'.repeat(32)}`,
  p2tr: `5120${'05'.repeat(32)}`,
};

let consensus;
let fixture;

before(async () => {
  consensus = await startConsensusDaemon();
  fixture = await startRegtestWallet({ regtestChain: consensus.chain });
});

after(async () => {
  await fixture?.wallet.stop();
  await consensus?.stop();
});

async function receivePayment(addressType, amountSat = 100_000) {
  const { script } = await fixture.wallet.getReceiveAddress({ addressType });
  const txid = consensus.chain.fundScript(script, amountSat);
  await fixture.wallet.sync();
  return txid;
}

/** Resolves with the outpoints of one new confirmed coin per address type. */
async function receiveCoins(addressTypes) {
  const outpoints = [];
  for (const addressType of addressTypes) outpoints.push(`${await receivePayment(addressType)}:0`);
  await fixture.mineAndSync();
  return outpoints;
}

async function signSpend(addressTypes, request) {
  const selectedOutpoints = await receiveCoins(addressTypes);
  return fixture.signPlan(
    await fixture.planSend({ amountSat: 30_000, selectedOutpoints, ...request }),
  );
}

/** Broadcasts `signed`, and checks the daemon's own figures for it against the plan. */
async function assertAccepted(signed) {
  await fixture.wallet.broadcastSigned(signed);
  await consensus.assertChainAccepted();
  const entry = await consensus.call('getmempoolentry', [signed.txid]);
  assert.equal(Math.round(entry.fees.base * 1e8), signed.plan.feeSat);
  assert.ok(entry.vsize <= signed.plan.vsize, `vsize ${entry.vsize} exceeds the estimate`);
  return entry;
}

for (const addressType of ADDRESS_TYPES) {
  test(`a spend from ${addressType} at the minimum rate is accepted`, async () => {
    await fixture.settings.update({ addressType });
    await assertAccepted(await signSpend([addressType], { feeRateSatVb: 1 }));
  });

  test(`the daemon does check ${addressType} signatures`, async () => {
    const transaction = decodeTransaction((await signSpend([addressType])).hex);
    transaction.outputs[0].valueSat -= 1;

    const verdict = await consensus.testTransaction(encodeTransaction(transaction));

    assert.match(verdict.rejectReason, /script-verify-flag/);
  });
}

test('a spend that mixes all address types is accepted', async () => {
  await assertAccepted(await signSpend([...ADDRESS_TYPES, ...ADDRESS_TYPES], { isMax: true }));
});

test('bitcoinjs-lib verifies the taproot signatures of a mixed spend', async () => {
  const { hex, plan } = await signSpend(['p2tr', 'p2pkh', 'p2tr', 'p2wpkh']);
  const transaction = Transaction.fromHex(hex);
  const scripts = plan.inputs.map((input) => hexToBytes(input.script));
  const amounts = plan.inputs.map((input) => BigInt(input.valueSat));

  const verdicts = plan.inputs.flatMap(({ addressType }, index) => {
    if (addressType !== 'p2tr') return [];
    const hash = transaction.hashForWitnessV1(index, scripts, amounts, Transaction.SIGHASH_DEFAULT);
    return schnorr.verify(transaction.ins[index].witness[0], hash, scripts[index].subarray(2));
  });

  assert.deepEqual(verdicts, [true, true]);
});

for (const [scriptType, recipientScript] of Object.entries(RECIPIENT_SCRIPTS)) {
  test(`the smallest payment to ${scriptType} is accepted`, async () => {
    await assertAccepted(await signSpend(['p2wpkh'], { recipientScript, amountSat: 546 }));
  });
}

test('a channel funding with a data output is accepted', async () => {
  const plan = await fixture.wallet.planFunding({
    amountSat: 30_000,
    feeRateSatVb: 1,
    recipientScript: RECIPIENT_SCRIPTS.p2wsh,
    extraOutputs: [{ script: `6a2f${'06'.repeat(47)}`, valueSat: 0 }],
    selectedOutpoints: await receiveCoins(['p2sh-p2wpkh']),
  });

  const entry = await assertAccepted(await fixture.signPlan(plan));

  assert.equal(entry['bip125-replaceable'], false);
});

async function assertMinimumBoostReplaces(original) {
  const activityId = `tx:${original.txid}`;
  const { minFeeRateSatVb: feeRateSatVb } = await fixture.wallet.getBoostLimits(activityId);
  const plan = await fixture.wallet.planBoost({ activityId, feeRateSatVb });

  await assertAccepted(await fixture.signPlan(plan));

  assert.equal((await consensus.call('getrawmempool')).includes(original.txid), false);
  return plan;
}

test('a replacement at the lowest rate on offer evicts the original', async () => {
  const original = await signSpend(['p2pkh', 'p2wpkh'], { feeRateSatVb: 300 });
  await assertAccepted(original);

  await assertMinimumBoostReplaces(original);
});

test('a replacement that adds a coin evicts the original', async () => {
  await receiveCoins(['p2wpkh']);
  const original = await signSpend(['p2wpkh'], { isMax: true });
  await assertAccepted(original);

  assert.equal((await assertMinimumBoostReplaces(original)).addedInputCount, 1);
});

test('a replacement evicts the original together with its child', async () => {
  const original = await signSpend(['p2wpkh']);
  await assertAccepted(original);
  const change = fixture.getState().utxos.find((utxo) => utxo.txid === original.txid);
  await fixture.send({ amountSat: 1000, feeRateSatVb: 40, selectedOutpoints: [change.outpoint] });

  await assertMinimumBoostReplaces(original);
});

test('a child brings its package to the chosen rate', async () => {
  const activityId = `tx:${await receivePayment('p2wpkh')}`;
  const plan = await fixture.wallet.planBoost({ activityId, feeRateSatVb: 10 });

  const entry = await assertAccepted(await fixture.signPlan(plan));

  const packageFeeRateSatVb = Math.round(entry.fees.ancestor * 1e8) / entry.ancestorsize;
  assert.equal(entry.ancestorcount, 2);
  assert.ok(packageFeeRateSatVb >= 10 && packageFeeRateSatVb < 10.1, `${packageFeeRateSatVb}`);
});
