import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  OTHER_RECIPIENT_ADDRESS,
  RECIPIENT_ADDRESS,
  startRegtestWallet,
} from '../../../dev/fixtures/regtest-wallet.js';
import { FAUCET_SCRIPT, encodeFaucetSpend } from '../../../dev/regtest/faucet.js';

describe('replacement', () => {
  async function sendPayment(request = { amountSat: 10_000 }, coinAmountsSat = [100_000]) {
    const fixture = await startRegtestWallet({ coinAmountsSat });
    const selectedOutpoints = [fixture.findUtxo(100_000).outpoint];
    const payment = await fixture.send({ feeRateSatVb: 10, selectedOutpoints, ...request });
    return { ...fixture, payment, activityId: payment.activityId };
  }

  test('the old activity is replaced by a pending one with the new rate', async () => {
    const { payment, activityId, boost, getActivity, getState, wallet } = await sendPayment();

    const { txid } = await boost({ activityId, feeRateSatVb: 20 });
    await wallet.sync();

    const { status, feeRate, amountSat, replacesId } = getActivity(txid);
    assert.deepEqual([status, feeRate, amountSat, replacesId], ['pending', 20, 10_000, activityId]);
    assert.equal(getActivity(payment.txid).status, 'replaced');
    assert.equal(getState().balanceSat, 100_000 - 10_000 - 2820);
  });

  test('the lowest rate on offer is over the old rate plus 1, and a node accepts it', async () => {
    const { activityId, wallet, boost, regtestChain } = await sendPayment();

    const { minFeeRateSatVb } = await wallet.getBoostLimits(activityId);
    const { txid } = await boost({ activityId, feeRateSatVb: minFeeRateSatVb });

    assert.equal(minFeeRateSatVb, 11.1);
    assert.deepEqual(regtestChain.getMempoolTxids(), [txid]);
  });

  test('the old rate plus 1 is refused', async () => {
    const { activityId, wallet } = await sendPayment();

    await assert.rejects(wallet.planBoost({ activityId, feeRateSatVb: 11 }), {
      code: 'FEE_RATE_OUT_OF_RANGE',
    });
  });

  test('note and tags follow through two boosts', async () => {
    const { activityId, boost, labels } = await sendPayment();
    await labels.updateLabel(activityId, { note: 'Rent', tags: ['home'] });

    const second = await boost({ activityId, feeRateSatVb: 20 });
    await labels.updateLabel(second.activityId, { note: 'March rent' });
    const third = await boost({ activityId: second.activityId, feeRateSatVb: 30 });

    const { note, tags } = labels.getLabel(third.activityId);
    assert.deepEqual([note, tags], ['March rent', ['home']]);
  });

  test('a note that was removed from the replacement stays removed', async () => {
    const { activityId, boost, labels, restart } = await sendPayment();
    await labels.updateLabel(activityId, { note: 'Rent' });
    const replacement = await boost({ activityId, feeRateSatVb: 20 });
    await labels.updateLabel(replacement.activityId, { note: '' });

    assert.equal((await restart()).labels.getLabel(replacement.activityId).note, '');
  });

  test('if the original confirms after all, the history says so', async () => {
    const fixture = await sendPayment();
    const { payment, activityId, getActivity } = fixture;
    const replacement = await fixture.boost({ activityId, feeRateSatVb: 20 });
    await fixture.wallet.sync();

    fixture.regtestChain.submitTransaction(payment.hex, { ignoresFees: true });
    await fixture.mineAndSync();

    assert.equal(getActivity(payment.txid).status, 'confirmed');
    assert.equal(getActivity(replacement.txid).replacedById, activityId);
    assert.equal(fixture.getState().balanceSat, payment.plan.changeSat);
  });

  test('a refused replacement leaves the original pending', async () => {
    const { payment, activityId, boost, client, getActivity, getState } = await sendPayment();
    client.faults.rejectNextBroadcast = 'insufficient fee';

    await assert.rejects(boost({ activityId, feeRateSatVb: 20 }), { code: 'BROADCAST_REJECTED' });

    assert.equal(getActivity(payment.txid).status, 'pending');
    assert.equal(getState().balanceSat, payment.plan.changeSat);
  });

  test('a plan is stale once the original has confirmed', async () => {
    const { activityId, wallet, mineAndSync, sendPlan } = await sendPayment();
    const plan = await wallet.planBoost({ activityId, feeRateSatVb: 20 });
    await mineAndSync();

    await assert.rejects(sendPlan(plan), { code: 'PLAN_STALE' });
  });

  test('a plan is stale once a later payment depends on the original', async () => {
    const { activityId, wallet, send, sendPlan } = await sendPayment();
    const plan = await wallet.planBoost({ activityId, feeRateSatVb: 100 });
    await send({ amountSat: 5000, recipientAddress: OTHER_RECIPIENT_ADDRESS });

    await assert.rejects(sendPlan(plan), { code: 'PLAN_STALE' });
  });

  test('a confirmed payment cannot be boosted', async () => {
    const { activityId, wallet, mineAndSync } = await sendPayment();
    await mineAndSync();

    await assert.rejects(wallet.getBoostLimits(activityId), {
      code: 'BOOST_UNAVAILABLE',
      details: { reason: 'notPending' },
    });
  });

  test('with no change, another coin is added and the amount stays', async () => {
    const { payment, activityId, boost } = await sendPayment({ isMax: true }, [100_000, 30_000]);

    const { plan } = await boost({ activityId, feeRateSatVb: 20 });

    assert.deepEqual([plan.addedInputCount, plan.amountSat], [1, payment.plan.amountSat]);
  });

  test('with only a frozen coin left, the amount does not fall without consent', async () => {
    const fixture = await sendPayment({ isMax: true }, [100_000, 30_000]);
    const { activityId, wallet, labels, findUtxo } = fixture;
    await labels.updateLabel(`coin:${findUtxo(30_000).outpoint}`, { frozen: true });

    await assert.rejects(wallet.planBoost({ activityId, feeRateSatVb: 20 }), {
      code: 'BOOST_NEEDS_AMOUNT_REDUCTION',
      details: { amountSat: 97_800, reductionSat: 1100 },
    });
  });

  test('with consent, the recipient pays the higher fee', async () => {
    const { activityId, boost, regtestChain } = await sendPayment({ isMax: true });

    await boost({ activityId, feeRateSatVb: 20, allowAmountReduction: true });

    assert.equal(regtestChain.getAddressBalance(RECIPIENT_ADDRESS), 97_800);
  });

  test('frozen change keeps its amount and stays frozen', async () => {
    const fixture = await sendPayment(undefined, [100_000, 30_000]);
    const { payment, activityId, boost, labels, findUtxo } = fixture;
    await labels.updateLabel(`coin:${findUtxo(payment.plan.changeSat).outpoint}`, { frozen: true });

    const { txid } = await boost({ activityId, feeRateSatVb: 20 });

    const change = findUtxo(payment.plan.changeSat);
    assert.deepEqual([change.txid, change.frozen], [txid, true]);
  });

  test('an own later payment is paid for, named in the plan and then fails', async () => {
    const { activityId, wallet, send, boost, getActivity } = await sendPayment();
    const child = await send({
      amountSat: 5000,
      feeRateSatVb: 30,
      recipientAddress: OTHER_RECIPIENT_ADDRESS,
    });

    const { minFeeRateSatVb } = await wallet.getBoostLimits(activityId);
    const { plan } = await boost({ activityId, feeRateSatVb: minFeeRateSatVb });
    await wallet.sync();

    assert.ok(plan.feeSat >= 1410 + 4230 + 141);
    assert.deepEqual(plan.evictedActivityIds, [child.activityId]);
    assert.equal(getActivity(child.txid).status, 'failed');
  });

  test("the recipient's own child is paid for", async () => {
    const fixture = await sendPayment({ amountSat: 50_000, recipientScript: FAUCET_SCRIPT });
    const { payment, activityId, wallet, regtestChain } = fixture;
    const vout = payment.plan.outputs.findIndex((output) => output.role === 'recipient');
    const coins = [{ txid: payment.txid, vout, valueSat: 50_000 }];
    regtestChain.submitTransaction(encodeFaucetSpend({ coins, outputs: [], feeRateSatVb: 100 }));

    const { minFeeRateSatVb } = await wallet.getBoostLimits(activityId);
    const { txid } = await fixture.boost({ activityId, feeRateSatVb: minFeeRateSatVb });

    assert.deepEqual(regtestChain.getMempoolTxids(), [txid]);
  });
});

describe('child-pays-for-parent', () => {
  async function receivePayment(amountSat, coinAmountsSat = []) {
    const fixture = await startRegtestWallet({ coinAmountsSat });
    const txid = fixture.fundAddress({ index: coinAmountsSat.length }, amountSat);
    await fixture.wallet.sync();
    return {
      ...fixture,
      parent: fixture.regtestChain.getTransaction(txid),
      activityId: `tx:${txid}`,
    };
  }

  test("the limits come from the parent's real fee", async () => {
    const { activityId, wallet, parent } = await receivePayment(50_000);

    assert.deepEqual(await wallet.getBoostLimits(activityId), {
      method: 'cpfp',
      currentFeeRateSatVb: 2,
      currentFeeSat: parent.feeSat,
      minFeeRateSatVb: 2.1,
      maxFeeRateSatVb: 500,
    });
  });

  test('the child brings the package to the chosen rate', async () => {
    const { activityId, boost, parent, getActivity, getState } = await receivePayment(50_000);

    const { txid, plan } = await boost({ activityId, feeRateSatVb: 10 });

    assert.equal(plan.feeSat, (parent.vsize + 110) * 10 - parent.feeSat);
    assert.equal(plan.packageFeeRateSatVb, 10);
    assert.deepEqual([getActivity(txid).kind, getActivity(txid).amountSat], ['cpfp', 0]);
    assert.equal(getState().balanceSat, 50_000 - plan.feeSat);
  });

  test('the child also pays for an unconfirmed grandparent', async () => {
    const { wallet, regtestChain } = await startRegtestWallet();
    const grandparentTxid = regtestChain.fundScript(FAUCET_SCRIPT, 90_000, { feeRateSatVb: 1 });
    const parentTxid = regtestChain.submitTransaction(
      encodeFaucetSpend({
        coins: [{ txid: grandparentTxid, vout: 0, valueSat: 90_000 }],
        outputs: [{ script: (await wallet.getReceiveAddress()).script, valueSat: 50_000 }],
        feeRateSatVb: 2,
      }),
    );
    await wallet.sync();

    const plan = await wallet.planBoost({ activityId: `tx:${parentTxid}`, feeRateSatVb: 10 });

    const members = [plan, ...[parentTxid, grandparentTxid].map(regtestChain.getTransaction)];
    const sumField = (name) => members.reduce((total, member) => total + member[name], 0);
    assert.equal(sumField('feeSat'), sumField('vsize') * 10);
  });

  test('a payment too small for the fee is helped by a confirmed coin', async () => {
    const { activityId, boost } = await receivePayment(1000, [30_000]);

    const { plan } = await boost({ activityId, feeRateSatVb: 10 });

    assert.equal(plan.addedInputCount, 1);
  });

  test('a frozen payment is not boosted', async () => {
    const { activityId, wallet, labels, parent } = await receivePayment(50_000);
    await labels.updateLabel(`coin:${parent.txid}:0`, { frozen: true });

    await assert.rejects(wallet.planBoost({ activityId, feeRateSatVb: 10 }), {
      code: 'BOOST_UNAVAILABLE',
      details: { reason: 'frozen' },
    });
  });

  test('a second boost replaces the child', async () => {
    const { activityId, boost, parent, getActivity } = await receivePayment(50_000);
    const child = await boost({ activityId, feeRateSatVb: 10 });
    assert.equal(getActivity(parent.txid).boostMethod, null);

    const { txid } = await boost({ activityId: child.activityId, feeRateSatVb: 50 });

    assert.deepEqual(
      [getActivity(txid).kind, getActivity(child.txid).status],
      ['cpfp', 'replaced'],
    );
  });
});
