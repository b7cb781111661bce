import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { startRegtestWallet } from '../../../dev/fixtures/regtest-wallet.js';
import { sumValues } from './transaction-codec.js';

const FUNDING_SCRIPT = `0020${'33'.repeat(32)}`;
const DATA_OUTPUT = { script: `6a2f${'44'.repeat(47)}`, valueSat: 0 };

const getInputValues = (plan) => plan.inputs.map((input) => input.valueSat).sort((a, b) => a - b);

async function startWithFrozenCoin() {
  const fixture = await startRegtestWallet({ coinAmountsSat: [10_000, 20_000, 70_000] });
  const frozenOutpoint = fixture.findUtxo(70_000).outpoint;
  await fixture.labels.updateLabel(`coin:${frozenOutpoint}`, { frozen: true });
  return { ...fixture, frozenOutpoint };
}

describe('planSend', () => {
  test('Max spends every unfrozen coin and leaves no change', async () => {
    const { planSend } = await startWithFrozenCoin();

    const plan = await planSend({ isMax: true });

    assert.deepEqual(getInputValues(plan), [10_000, 20_000]);
    assert.deepEqual([plan.amountSat, plan.feeSat, plan.changeSat], [29_644, 356, 0]);
  });

  test('Max leaves out a coin that costs more than it brings', async () => {
    const { planSend } = await startRegtestWallet({ coinAmountsSat: [600, 50_000] });

    assert.deepEqual(getInputValues(await planSend({ isMax: true, feeRateSatVb: 10 })), [50_000]);
  });

  test('Max of less than dust is a shortfall', async () => {
    const { planSend } = await startRegtestWallet({ coinAmountsSat: [700] });

    await assert.rejects(planSend({ isMax: true }), { code: 'INSUFFICIENT_FUNDS' });
  });

  test('a shortfall tells how much is frozen', async () => {
    const { planSend } = await startWithFrozenCoin();

    await assert.rejects(planSend({ amountSat: 40_000 }), {
      code: 'INSUFFICIENT_FUNDS',
      details: { availableSat: 30_000, requiredSat: 40_356, ineligibleSat: 70_000 },
    });
  });

  test('picked coins are all spent, each once', async () => {
    const { planSend, findUtxo } = await startWithFrozenCoin();
    const selectedOutpoints = [10_000, 20_000, 10_000].map((value) => findUtxo(value).outpoint);

    const plan = await planSend({ amountSat: 1000, selectedOutpoints });

    assert.deepEqual(getInputValues(plan), [10_000, 20_000]);
  });

  test('a frozen coin cannot be picked', async () => {
    const { planSend, frozenOutpoint } = await startWithFrozenCoin();

    await assert.rejects(planSend({ amountSat: 1000, selectedOutpoints: [frozenOutpoint] }), {
      code: 'COIN_FROZEN',
    });
  });

  test('a coin that the wallet does not have cannot be picked', async () => {
    const { planSend } = await startWithFrozenCoin();
    const selectedOutpoints = [`${'00'.repeat(32)}:0`];

    await assert.rejects(planSend({ amountSat: 1000, selectedOutpoints }), {
      code: 'COIN_UNAVAILABLE',
    });
  });

  test('the strategy defaults to the setting', async () => {
    const { planSend, settings } = await startWithFrozenCoin();
    await settings.update({ autopilotStrategy: 'fifo' });

    assert.deepEqual(getInputValues(await planSend({ amountSat: 1000 })), [10_000]);
  });

  test('a fee above half the amount is flagged', async () => {
    const { planSend } = await startWithFrozenCoin();

    assert.equal((await planSend({ amountSat: 564 })).isFeeHigh, false);
    assert.equal((await planSend({ amountSat: 563 })).isFeeHigh, true);
  });

  test('the change takes either position', async () => {
    const { planSend } = await startWithFrozenCoin();
    const firstRoles = new Set();

    for (let count = 0; count < 64; count++) {
      firstRoles.add((await planSend({ amountSat: 1000 })).outputs[0].role);
    }

    assert.deepEqual([...firstRoles].sort(), ['change', 'recipient']);
  });

  test('the lock time is usually the tip, and otherwise under 100 blocks before it', async () => {
    const { planSend, regtestChain } = await startWithFrozenCoin();
    const depths = [];

    for (let count = 0; count < 100; count++) {
      depths.push(regtestChain.getTip().height - (await planSend({ amountSat: 1000 })).lockTime);
    }

    assert.ok(depths.every((depth) => depth >= 0 && depth < 100));
    assert.ok(depths.filter((depth) => depth === 0).length > 60);
  });

  test('each payment gets a fresh change address', async () => {
    const { send } = await startRegtestWallet({ coinAmountsSat: [50_000] });
    const changeIndices = [];

    for (let count = 0; count < 3; count++) {
      const { plan } = await send({ amountSat: 1000 });
      changeIndices.push(plan.outputs.find((output) => output.role === 'change').index);
    }

    assert.deepEqual(changeIndices, [0, 1, 2]);
  });

  test('a transaction that no node would relay is refused', async () => {
    const { wallet, regtestChain, planSend } = await startRegtestWallet();
    const { script } = await wallet.getReceiveAddress({ addressType: 'p2pkh' });
    regtestChain.fundOutputs(new Array(680).fill({ script, valueSat: 1000 }));
    regtestChain.mineBlocks();
    await wallet.sync();

    await assert.rejects(planSend({ isMax: true }), { code: 'TRANSACTION_TOO_LARGE' });
  });
});

describe('funding a channel', () => {
  const request = { amountSat: 30_000, feeRateSatVb: 2, extraOutputs: [DATA_OUTPUT] };

  async function reserveFunding() {
    const fixture = await startRegtestWallet({ coinAmountsSat: [50_000] });
    const plan = await fixture.wallet.planFunding({ ...request, recipientScript: FUNDING_SCRIPT });
    const signed = await fixture.signPlan(plan);
    await fixture.wallet.reserveSigned(signed);
    return { ...fixture, txid: signed.txid };
  }

  test('legacy, unconfirmed and frozen coins are left out', async () => {
    const { wallet, fundAddress, mineAndSync, send, findUtxo } = await startWithFrozenCoin();
    fundAddress({ addressType: 'p2pkh' }, 90_000);
    await mineAndSync();
    await send({ amountSat: 1000, selectedOutpoints: [findUtxo(10_000).outpoint] });

    const plan = await wallet.planFunding({ isMax: true, feeRateSatVb: 2 });

    assert.deepEqual(getInputValues(plan), [20_000]);
  });

  test('Max keeps an output for child-pays-for-parent', async () => {
    const { wallet } = await startRegtestWallet({ coinAmountsSat: [50_000] });

    const plan = await wallet.planFunding({ ...request, isMax: true });

    assert.equal(plan.changeSat, 2000);
    assert.equal(sumValues(plan.outputs) + plan.feeSat, 50_000);
  });

  test('an amount that leaves no change is a shortfall', async () => {
    const { wallet } = await startRegtestWallet({ coinAmountsSat: [30_500] });

    await assert.rejects(wallet.planFunding(request), { code: 'INSUFFICIENT_FUNDS' });
  });

  test('the real script costs what the preview showed', async () => {
    const { wallet } = await startRegtestWallet({ coinAmountsSat: [50_000] });
    const preview = await wallet.planFunding(request);

    const plan = await wallet.planFunding({ ...request, recipientScript: FUNDING_SCRIPT });

    assert.equal(plan.feeSat, preview.feeSat);
  });

  test('a reservation locks its coins across a restart and is not broadcast', async () => {
    const { txid, restart, regtestChain } = await reserveFunding();

    const { balanceSat, spendableSat, reservedTxids, activities } = (await restart()).getState();

    assert.deepEqual([balanceSat, spendableSat, reservedTxids], [50_000, 0, [txid]]);
    assert.equal(activities.length, 1);
    assert.deepEqual(regtestChain.getMempoolTxids(), []);
  });

  test('releasing a reservation frees its coins', async () => {
    const { txid, wallet, getState } = await reserveFunding();

    await wallet.releaseReservation(txid);

    assert.equal(getState().spendableSat, 50_000);
  });

  test('a refused funding goes back to being reserved', async () => {
    const { txid, wallet, client, getState } = await reserveFunding();
    client.faults.rejectNextBroadcast = 'min relay fee not met';

    await assert.rejects(wallet.broadcastReserved(txid), { code: 'BROADCAST_REJECTED' });

    assert.deepEqual(getState().reservedTxids, [txid]);
  });

  test('a funding that the engine broadcasts is found by the next sync', async () => {
    const { txid, wallet, regtestChain, getActivity } = await reserveFunding();
    regtestChain.submitTransaction(await wallet.getTransactionHex(txid));

    await wallet.sync();

    assert.deepEqual([getActivity(txid).kind, getActivity(txid).status], ['funding', 'pending']);
  });

  test('a funding is boosted by a child, also after a restore', async () => {
    const { txid, wallet, regtestChain, getActivity } = await reserveFunding();
    await wallet.broadcastReserved(txid);

    const restored = await startRegtestWallet({ regtestChain });

    assert.equal(getActivity(txid).boostMethod, 'cpfp');
    assert.equal(restored.getActivity(txid).boostMethod, 'cpfp');
  });
});
