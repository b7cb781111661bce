import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  OTHER_RECIPIENT_ADDRESS,
  startRegtestWallet,
} from '../../../dev/fixtures/regtest-wallet.js';

async function signPayment() {
  const fixture = await startRegtestWallet({ coinAmountsSat: [50_000, 40_000] });
  const signed = await fixture.signPlan(await fixture.planSend({ amountSat: 10_000 }));
  const countBroadcasts = () =>
    fixture.client.requestLog.filter((item) => item === 'POST /tx').length;
  return { ...fixture, signed, countBroadcasts };
}

async function broadcastWithLostResponse() {
  const fixture = await signPayment();
  fixture.client.faults.dropNextBroadcastResponse = true;
  await assert.rejects(fixture.wallet.broadcastSigned(fixture.signed), {
    code: 'BROADCAST_UNCONFIRMED',
  });
  return fixture;
}

async function broadcastOffline() {
  const fixture = await signPayment();
  fixture.client.faults.isOffline = true;
  await assert.rejects(fixture.wallet.broadcastSigned(fixture.signed), {
    code: 'BROADCAST_UNCONFIRMED',
  });
  fixture.client.faults.isOffline = false;
  return fixture;
}

test('a transaction that cannot be stored is not broadcast', async () => {
  const { wallet, signed, database, countBroadcasts, getState } = await signPayment();
  database.commit = () => Promise.reject(new Error('disk full'));

  await assert.rejects(wallet.broadcastSigned(signed), /disk full/);

  assert.equal(countBroadcasts(), 0);
  assert.equal(getState().balanceSat, 90_000);
});

test('a storage failure after the server has accepted is not reported as a failed payment', async () => {
  const { wallet, signed, database, regtestChain } = await signPayment();
  regtestChain.subscribe(() => {
    database.commit = () => Promise.reject(new Error('disk full'));
  });

  assert.equal((await wallet.broadcastSigned(signed)).txid, signed.txid);
});

test('a double tap signs once and broadcasts once', async () => {
  const { planSend, sendPlan, countBroadcasts } = await signPayment();
  const plan = await planSend({ amountSat: 10_000 });

  const [first, second] = await Promise.all([sendPlan(plan), sendPlan(plan)]);

  assert.equal(first.txid, second.txid);
  assert.equal(countBroadcasts(), 1);
});

test('of two plans for the same coin, only the first is broadcast', async () => {
  const { wallet, signed, planSend, signPlan, regtestChain } = await signPayment();
  const rival = await signPlan(await planSend({ amountSat: 20_000, feeRateSatVb: 50 }));

  const results = await Promise.allSettled([signed, rival].map(wallet.broadcastSigned));

  assert.equal(results[1].reason.code, 'PLAN_STALE');
  assert.deepEqual(regtestChain.getMempoolTxids(), [signed.txid]);
});

test('a coin that was frozen after signing is not spent', async () => {
  const { wallet, signed, labels } = await signPayment();
  await labels.updateLabel(`coin:${signed.plan.inputs[0].outpoint}`, { frozen: true });

  await assert.rejects(wallet.broadcastSigned(signed), { code: 'PLAN_STALE' });
});

test('a stale plan is not given to the signer', async () => {
  const { wallet, signed, planSend } = await signPayment();
  const stalePlan = await planSend({ amountSat: 20_000 });
  await wallet.broadcastSigned(signed);
  const signer = { signPlan: () => assert.fail('the signer was asked') };

  await assert.rejects(wallet.signPlan(stalePlan, signer), { code: 'PLAN_STALE' });
});

test('a refused broadcast leaves no activity, and Retry sends the same bytes', async () => {
  const { wallet, signed, client, regtestChain, getState } = await signPayment();
  client.faults.rejectNextBroadcast = 'min relay fee not met';
  await assert.rejects(wallet.broadcastSigned(signed), { code: 'BROADCAST_REJECTED' });
  assert.deepEqual([getState().spendableSat, getState().activities.length], [90_000, 2]);

  await wallet.broadcastSigned(signed);

  assert.equal(regtestChain.getTransaction(signed.txid).hex, signed.hex);
});

test('with the outcome unknown the payment is pending and its change is locked', async () => {
  const { signed, getActivity, getState } = await broadcastOffline();

  const { status, isBroadcastPending, boostMethod } = getActivity(signed.txid);
  assert.deepEqual([status, isBroadcastPending, boostMethod], ['pending', true, null]);
  assert.equal(getState().spendableSat, 40_000);
});

test('Retry after a lost response makes no second transaction', async () => {
  const { wallet, signed, regtestChain, getActivity } = await broadcastWithLostResponse();

  await wallet.broadcastSigned(signed);

  assert.deepEqual(regtestChain.getMempoolTxids(), [signed.txid]);
  assert.equal(getActivity(signed.txid).isBroadcastPending, false);
});

test('Retry after a lost response and a restart makes no second transaction', async () => {
  const { signed, restart, regtestChain } = await broadcastWithLostResponse();
  const { wallet, getState } = await restart();

  await wallet.broadcastSigned(signed);

  assert.deepEqual(regtestChain.getMempoolTxids(), [signed.txid]);
  assert.equal(getState().activities.filter((item) => item.direction === 'out').length, 1);
});

test('Retry succeeds when the first attempt has confirmed in the meantime', async () => {
  const { wallet, signed, regtestChain, getActivity } = await broadcastWithLostResponse();
  regtestChain.mineBlocks();

  await wallet.broadcastSigned(signed);
  await wallet.sync();

  assert.equal(getActivity(signed.txid).status, 'confirmed');
});

test('Retry of a payment that has been boosted sends nothing', async () => {
  const { wallet, signed, boost, countBroadcasts } = await signPayment();
  const { activityId } = await wallet.broadcastSigned(signed);
  const replacement = await boost({ activityId, feeRateSatVb: 10 });

  assert.equal((await wallet.broadcastSigned(signed)).txid, replacement.txid);
  assert.equal(countBroadcasts(), 2);
});

test('a payment that never left is sent after a restart', async () => {
  const { signed, restart, regtestChain } = await broadcastOffline();

  await restart();

  assert.equal(regtestChain.getTransaction(signed.txid).hex, signed.hex);
});

test('a payment that never left and is then refused shows as failed', async () => {
  const { wallet, signed, regtestChain, getActivity, getState } = await broadcastOffline();
  regtestChain.setFeeRates({ minimumSatVb: 5 });

  await wallet.sync();

  assert.equal(getActivity(signed.txid).status, 'failed');
  assert.equal(getState().spendableSat, 90_000);
});

test('Retry of a failed payment does not spend a coin that a funding has reserved since', async () => {
  const { wallet, signed, client, signPlan } = await broadcastOffline();
  client.faults.rejectNextBroadcast = 'mempool full';
  await wallet.sync();
  const funding = await wallet.planFunding({ amountSat: 30_000, feeRateSatVb: 2 });
  await wallet.reserveSigned(await signPlan(funding));

  await assert.rejects(wallet.broadcastSigned(signed), { code: 'PLAN_STALE' });
});

describe('a refused payment, which the server can still relay', () => {
  async function refusePayment() {
    const fixture = await signPayment();
    fixture.client.faults.rejectNextBroadcast = 'min relay fee not met';
    await assert.rejects(fixture.wallet.broadcastSigned(fixture.signed));
    return fixture;
  }

  const listInputValues = (plan) => plan.inputs.map((input) => input.valueSat);
  const repeat = { amountSat: 10_000, autopilotStrategy: 'smallest' };

  test('shares a coin with a repeated payment, also after a restart', async () => {
    const { planSend } = await (await refusePayment()).restart();

    assert.deepEqual(listInputValues(await planSend(repeat)), [50_000]);
  });

  test('cannot be repeated from other picked coins', async () => {
    const { planSend, findUtxo } = await refusePayment();
    const selectedOutpoints = [findUtxo(40_000).outpoint];

    await assert.rejects(planSend({ amountSat: 10_000, selectedOutpoints }), {
      code: 'COIN_REQUIRED',
      details: { valueSat: 50_000 },
    });
  });

  test('can be repeated from a pick that includes its coin', async () => {
    const { planSend, findUtxo } = await refusePayment();
    const selectedOutpoints = [findUtxo(50_000).outpoint];

    const plan = await planSend({ amountSat: 10_000, selectedOutpoints });

    assert.deepEqual(listInputValues(plan), [50_000]);
  });

  test('does not constrain a payment to another address', async () => {
    const { planSend } = await refusePayment();

    const plan = await planSend({ ...repeat, recipientAddress: OTHER_RECIPIENT_ADDRESS });

    assert.deepEqual(listInputValues(plan), [40_000]);
  });

  test('shows as pending once it is relayed', async () => {
    const { wallet, signed, regtestChain, getActivity } = await refusePayment();
    regtestChain.submitTransaction(signed.hex);

    await wallet.sync();

    assert.equal(getActivity(signed.txid).status, 'pending');
  });

  test('leaves no activity when it is refused again', async () => {
    const { wallet, signed, client, getActivity } = await refusePayment();
    client.faults.rejectNextBroadcast = 'min relay fee not met';

    await assert.rejects(wallet.broadcastSigned(signed), { code: 'BROADCAST_REJECTED' });

    assert.equal(getActivity(signed.txid), undefined);
  });
});
