import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  OTHER_RECIPIENT_ADDRESS,
  RECIPIENT_ADDRESS,
  startRegtestWallet,
} from '../../../dev/fixtures/regtest-wallet.js';
import { getAddressScript } from './addresses.js';

const pickStatus = ({ status, failureReason }) => [status, failureReason];

/** The same seed in a second app, which has the same coins and knows nothing of the first. */
const startSecondDevice = ({ regtestChain }) => startRegtestWallet({ regtestChain });

describe('an incoming payment', () => {
  async function receivePayment() {
    const fixture = await startRegtestWallet();
    const txid = fixture.fundAddress({ index: 0 }, 20_000);
    await fixture.wallet.sync();
    return { ...fixture, txid };
  }

  test('goes from pending to confirmed', async () => {
    const { txid, getActivity, mineAndSync, regtestChain } = await receivePayment();
    assert.equal(getActivity(txid).status, 'pending');

    await mineAndSync();

    const { status, direction, amountSat, feeSat, height } = getActivity(txid);
    assert.deepEqual([status, direction, amountSat, feeSat], ['confirmed', 'in', 20_000, 0]);
    assert.equal(height, regtestChain.getTip().height);
  });

  test('that its sender replaces counts once', async () => {
    const { txid, wallet, regtestChain, getActivity, getState } = await receivePayment();
    const replacementTxid = regtestChain.replaceFunding(txid);

    await wallet.sync();

    assert.equal(getActivity(txid).status, 'replaced');
    assert.equal(getActivity(replacementTxid).replacesId, `tx:${txid}`);
    assert.equal(getState().balanceSat, 20_000);
  });

  test('that was frozen stays frozen when its sender replaces it', async () => {
    const { txid, wallet, regtestChain, labels, getState } = await receivePayment();
    await labels.updateLabel(`coin:${txid}:0`, { frozen: true });
    const replacementTxid = regtestChain.replaceFunding(txid);

    await wallet.sync();

    const [utxo] = getState().utxos;
    assert.deepEqual([utxo.txid, utxo.frozen], [replacementTxid, true]);
  });

  test('that is double-spent to someone else fails and leaves the balance', async () => {
    const { txid, wallet, regtestChain, getActivity, getState } = await receivePayment();
    regtestChain.replaceFunding(txid, { outputs: [] });

    await wallet.sync();

    assert.equal(getActivity(txid).status, 'failed');
    assert.equal(getState().balanceSat, 0);
  });

  test('that is dropped and broadcast again comes back', async () => {
    const { txid, wallet, regtestChain, getActivity, getState } = await receivePayment();
    const { hex } = regtestChain.getTransaction(txid);
    regtestChain.dropTransaction(txid);
    await wallet.sync();
    assert.deepEqual(pickStatus(getActivity(txid)), ['failed', 'dropped']);

    regtestChain.submitTransaction(hex);
    await wallet.sync({ isFull: true });

    assert.equal(getActivity(txid).status, 'pending');
    assert.equal(getState().balanceSat, 20_000);
  });

  test('that is dropped takes a payment that spent it along', async () => {
    const { txid, wallet, regtestChain, send, getActivity, getState } = await receivePayment();
    const child = await send({ amountSat: 5000, selectedOutpoints: [`${txid}:0`] });
    regtestChain.replaceFunding(txid, { outputs: [] });

    await wallet.sync();

    assert.equal(getActivity(child.txid).status, 'failed');
    assert.equal(getState().balanceSat, 0);
  });

  test('does not become spendable by Autopilot through its change', async () => {
    const { txid, send, getState } = await receivePayment();

    await send({ amountSat: 5000, selectedOutpoints: [`${txid}:0`] });

    assert.equal(getState().spendableSat, 0);
  });
});

describe('a reorganisation', () => {
  async function reorganizeCoin(options) {
    const fixture = await startRegtestWallet({ coinAmountsSat: [20_000] });
    const { txid } = fixture.getState().utxos[0];
    await fixture.mineAndSync(2);
    fixture.regtestChain.reorganize(3, options(txid));
    await fixture.wallet.sync();
    return { ...fixture, activity: fixture.getActivity(txid) };
  }

  test('returns a confirmed payment to pending', async () => {
    const { activity, getState } = await reorganizeCoin(() => ({}));

    assert.deepEqual([activity.status, activity.height], ['pending', null]);
    assert.equal(getState().spendableSat, 0);
  });

  test('moves a payment to its new block', async () => {
    const { activity, regtestChain } = await reorganizeCoin(() => ({ isReconfirmed: true }));

    assert.equal(activity.height, regtestChain.getTip().height);
  });

  test('that drops a payment removes it from the balance', async () => {
    const { activity, getState } = await reorganizeCoin((txid) => ({ droppedTxids: [txid] }));

    assert.equal(activity.status, 'failed');
    assert.equal(getState().balanceSat, 0);
  });

  test("that confirms the sender's replacement instead counts that one", async () => {
    const { wallet, regtestChain, getState } = await startRegtestWallet({ coinAmountsSat: [9000] });
    const [{ txid }] = getState().utxos;
    regtestChain.reorganize(1, { transactions: [regtestChain.encodeFundingReplacement(txid)] });

    await wallet.sync();

    const statuses = getState().activities.map((activity) => activity.status);
    assert.deepEqual(statuses.sort(), ['confirmed', 'replaced']);
    assert.equal(getState().balanceSat, 9000);
  });

  test('that confirms a conflicting payment makes the first one double-spent', async () => {
    const fixture = await startRegtestWallet({ coinAmountsSat: [50_000] });
    const { wallet, regtestChain, planSend, signPlan, getActivity, getState } = fixture;
    const conflict = await signPlan(
      await planSend({ amountSat: 30_000, recipientAddress: OTHER_RECIPIENT_ADDRESS }),
    );
    const payment = await fixture.send({ amountSat: 10_000 });
    await fixture.mineAndSync();

    regtestChain.reorganize(1, { transactions: [conflict.hex] });
    await wallet.sync();

    assert.deepEqual(pickStatus(getActivity(payment.txid)), ['failed', 'doubleSpent']);
    assert.equal(getActivity(conflict.txid).status, 'confirmed');
    assert.equal(getState().balanceSat, conflict.plan.changeSat);
  });
});

describe('an outgoing payment', () => {
  async function sendPayment() {
    const fixture = await startRegtestWallet({ coinAmountsSat: [50_000, 90_000] });
    const payment = await fixture.send({ amountSat: 10_000, autopilotStrategy: 'smallest' });
    return { ...fixture, payment };
  }

  async function evictPayment() {
    const fixture = await sendPayment();
    fixture.regtestChain.dropTransaction(fixture.payment.txid);
    fixture.regtestChain.setFeeRates({ minimumSatVb: 5 });
    await fixture.wallet.sync();
    return fixture;
  }

  test('shows its amount, fee, rate and recipient', async () => {
    const { payment, getActivity } = await sendPayment();

    const { direction, amountSat, feeSat, feeRate, address } = getActivity(payment.txid);
    assert.deepEqual(
      { direction, amountSat, feeSat, feeRate, address },
      { direction: 'out', amountSat: 10_000, feeSat: 282, feeRate: 2, address: RECIPIENT_ADDRESS },
    );
  });

  test('looks the same after a restore', async () => {
    const fixture = await sendPayment();
    await fixture.mineAndSync();

    const restored = await startSecondDevice(fixture);

    const summarize = ({ balanceSat, activities }) => [
      balanceSat,
      activities.map((item) => [item.id, item.amountSat, item.feeSat, item.address]).sort(),
    ];
    assert.deepEqual(summarize(restored.getState()), summarize(fixture.getState()));
  });

  test('to an own address costs only the fee', async () => {
    const { wallet, send, getActivity } = await startRegtestWallet({ coinAmountsSat: [50_000] });
    const { address } = await wallet.getReceiveAddress();

    const { txid } = await send({ amountSat: 10_000, recipientAddress: address });

    const { kind, amountSat, feeSat } = getActivity(txid);
    assert.deepEqual([kind, amountSat, feeSat], ['selfTransfer', 0, 282]);
  });

  test('that a mempool drops is sent again', async () => {
    const { payment, wallet, regtestChain, getActivity } = await sendPayment();
    regtestChain.dropTransaction(payment.txid);

    await wallet.sync();

    assert.deepEqual(regtestChain.getMempoolTxids(), [payment.txid]);
    assert.equal(getActivity(payment.txid).status, 'pending');
  });

  test('that is dropped and then refused fails and frees its coins', async () => {
    const { payment, getActivity, getState } = await evictPayment();

    assert.deepEqual(pickStatus(getActivity(payment.txid)), ['failed', 'dropped']);
    assert.equal(getState().spendableSat, 140_000);
  });

  test('that is repeated after a drop conflicts with the dropped one', async () => {
    const { payment, planSend } = await evictPayment();

    const plan = await planSend({ amountSat: 10_000, autopilotStrategy: 'largest' });

    assert.equal(plan.inputs[0].outpoint, payment.plan.inputs[0].outpoint);
  });

  test('whose coin a second device spends elsewhere is double-spent', async () => {
    const fixture = await startRegtestWallet({ coinAmountsSat: [50_000] });
    const secondDevice = await startSecondDevice(fixture);
    const payment = await fixture.send({ amountSat: 10_000 });
    await secondDevice.send({
      isMax: true,
      feeRateSatVb: 20,
      recipientAddress: OTHER_RECIPIENT_ADDRESS,
    });

    await fixture.wallet.sync();

    assert.deepEqual(pickStatus(fixture.getActivity(payment.txid)), ['failed', 'doubleSpent']);
    assert.equal(fixture.getState().balanceSat, 0);
  });

  test('is listed with its inputs and outputs', async () => {
    const { payment, wallet } = await sendPayment();

    const [latest] = await wallet.listTransactions();

    const script = getAddressScript(RECIPIENT_ADDRESS, 'regtest');
    assert.deepEqual(latest.inputs, [payment.plan.inputs[0].outpoint]);
    assert.ok(latest.outputs.some((output) => output.script === script));
    assert.equal(await wallet.getTransactionHex(latest.txid), payment.hex);
    assert.equal(wallet.getSpendingTxid(payment.plan.inputs[0]), payment.txid);
  });
});

test('a transaction that is added directly shows before any sync', async () => {
  const { wallet, regtestChain, fundAddress, getState } = await startRegtestWallet();
  const txid = fundAddress({ isChange: true }, 20_000);

  await wallet.addTransaction(regtestChain.getTransaction(txid).hex);

  assert.equal(getState().balanceSat, 20_000);
  assert.equal(wallet.hasTransaction(txid), true);
});
