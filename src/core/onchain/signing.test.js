import assert from 'node:assert/strict';
import { test } from 'node:test';

import { OTHER_MNEMONIC } from '../../../dev/fixtures/credentials.js';
import { getWalletKeys, startRegtestWallet } from '../../../dev/fixtures/regtest-wallet.js';
import { ADDRESS_TYPES } from '../constants.js';
import { decodeTransaction } from './transaction-codec.js';

const FOREIGN_SCRIPT = `0014${'66'.repeat(20)}`;

async function startWithCoins(addressTypes) {
  const fixture = await startRegtestWallet();
  for (const addressType of addressTypes) fixture.fundAddress({ addressType }, 50_000);
  await fixture.mineAndSync();
  const plan = await fixture.planSend({ amountSat: 10_000, autopilotStrategy: 'consolidate' });
  /** A device that signs `editPlan(plan)` and answers with `editResults(signatures)`. */
  const createDevice = ({ editPlan = (value) => value, editResults = (value) => value }) => ({
    signPlan: async (request) => editResults(await fixture.signer.signPlan(editPlan(request))),
  });
  return { ...fixture, plan, createDevice };
}

test('the signed transaction has exactly the inputs, outputs and fee of the plan', async () => {
  const { plan, sendPlan, regtestChain } = await startWithCoins(ADDRESS_TYPES);

  const { txid, hex } = await sendPlan(plan);

  const { inputs, outputs, lockTime, vsize } = decodeTransaction(hex);
  assert.deepEqual(
    inputs.map((input) => `${input.txid}:${input.vout}`),
    plan.inputs.map((input) => input.outpoint),
  );
  assert.deepEqual(
    outputs,
    plan.outputs.map(({ valueSat, script }) => ({ valueSat, script })),
  );
  assert.equal(lockTime, plan.lockTime);
  assert.equal(regtestChain.getTransaction(txid).feeSat, plan.feeSat);
  assert.ok(vsize <= plan.vsize && vsize >= plan.vsize - 4);
});

test("an external signer's signatures are accepted in any order", async () => {
  const { wallet, plan, createDevice, regtestChain } = await startWithCoins(ADDRESS_TYPES);
  const device = createDevice({ editResults: (results) => results.reverse() });

  const { txid } = await wallet.broadcastSigned(await wallet.signPlan(plan, device));

  assert.deepEqual(regtestChain.getMempoolTxids(), [txid]);
});

for (const addressType of ADDRESS_TYPES) {
  test(`a ${addressType} signature for another recipient is refused`, async () => {
    const { wallet, plan, createDevice } = await startWithCoins([addressType]);
    const redirect = (output) =>
      output.role === 'recipient' ? { ...output, script: FOREIGN_SCRIPT } : output;
    const editPlan = (request) => ({ ...request, outputs: request.outputs.map(redirect) });

    await assert.rejects(wallet.signPlan(plan, createDevice({ editPlan })), {
      code: 'SIGNATURE_INVALID',
    });
  });
}

for (const [description, editSignature] of [
  ['that is missing', () => undefined],
  ['that is truncated', (signature) => signature.slice(0, 20)],
  ['that is not DER', (signature) => Uint8Array.of(0, ...signature.slice(1))],
  ['with SIGHASH_NONE', (signature) => Uint8Array.of(...signature.slice(0, -1), 2)],
]) {
  test(`a signature ${description} is refused`, async () => {
    const { wallet, plan, createDevice } = await startWithCoins(['p2wpkh']);
    const editResults = ([{ signature }]) => [
      { inputIndex: 0, signature: editSignature(signature) },
    ];

    await assert.rejects(wallet.signPlan(plan, createDevice({ editResults })), {
      code: 'SIGNATURE_INVALID',
    });
  });
}

test('a plan can be signed after the first attempt failed', async () => {
  const { wallet, plan, sendPlan, regtestChain } = await startWithCoins(['p2wpkh']);
  const device = { signPlan: () => Promise.reject(new Error('disconnected')) };
  await assert.rejects(wallet.signPlan(plan, device), /disconnected/);

  const { txid } = await sendPlan(plan);

  assert.deepEqual(regtestChain.getMempoolTxids(), [txid]);
});

test('an input amount that differs from its previous transaction is not signed', async () => {
  const { plan, signPlan } = await startWithCoins(['p2pkh']);
  const inputs = [{ ...plan.inputs[0], valueSat: 20_000 }];

  await assert.rejects(signPlan({ ...plan, inputs }), { code: 'INPUT_UNVERIFIED' });
});

test('another seed does not sign', async () => {
  const { wallet, plan } = await startWithCoins(['p2wpkh']);
  const { signer } = await getWalletKeys(OTHER_MNEMONIC);

  await assert.rejects(wallet.signPlan(plan, signer), { code: 'SIGNER_MISMATCH' });
});

test('change that does not belong to the seed is not signed', async () => {
  const { plan, signPlan } = await startWithCoins(['p2wpkh']);
  const outputs = plan.outputs.map((output) => ({ ...output, script: FOREIGN_SCRIPT }));

  await assert.rejects(signPlan({ ...plan, outputs }), { code: 'SIGNER_MISMATCH' });
});
