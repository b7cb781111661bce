import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { describe, test } from 'node:test';

import { bech32m } from '@scure/base';
import { bip32Path, Transaction } from '@scure/btc-signer';

import { TEST_PASSPHRASE } from '../../../dev/fixtures/credentials.js';
import { createHardwareFixture } from '../../../dev/fixtures/hardware-service.js';
import { createOnchainHarness } from '../../../dev/fixtures/onchain-harness.js';
import { createRegtestChain } from '../../../dev/regtest/chain.js';
import { createInProcessChainClient } from '../../../dev/regtest/in-process-client.js';
import { ADDRESS_TYPES } from '../constants.js';
import { decodeTransaction, encodeTransaction, getTxid } from '../onchain/transaction-codec.js';
import { buildPsbt } from './psbt.js';

const { PsbtV2 } = createRequire(import.meta.url)('@ledgerhq/ledger-bitcoin');

const RECIPIENT_ADDRESS = 'bcrt1qw508d6qejxtdg4y5r3zarvary0c5xw7kygt080';

/** A hardware wallet with two coins, and a plan that spends both and leaves change. */
async function createFundedWallet({ recipientAddress = RECIPIENT_ADDRESS, ...pairOptions } = {}) {
  const fixture = createHardwareFixture();
  const record = await fixture.pair(pairOptions);
  const regtestChain = createRegtestChain();
  const client = createInProcessChainClient(regtestChain);
  const { wallet } = await createOnchainHarness({ record, client });
  await wallet.start();
  for (const amountSat of [40_000, 30_000]) {
    regtestChain.fundAddress((await wallet.getReceiveAddress()).address, amountSat);
    regtestChain.mineBlocks(1);
    await wallet.sync();
  }
  const plan = await wallet.planSend({ recipientAddress, amountSat: 50_000, feeRateSatVb: 2 });
  const sign = (planToSign = plan) =>
    wallet.signPlan(planToSign, fixture.hardware.createSigner({ walletId: record.id }));
  return { ...fixture, regtestChain, wallet, plan, sign };
}

/** The plan as a signer receives it, with its previous transactions. */
function getSignerPlan({ wallet, plan }) {
  return new Promise((resolve) => {
    function signPlan(signerPlan) {
      resolve(signerPlan);
      return new Promise(() => {});
    }
    wallet.signPlan(plan, { signPlan });
  });
}

for (const addressType of ADDRESS_TYPES) {
  describe(addressType, () => {
    test('the chain accepts what the device signed', async () => {
      const { regtestChain, wallet, sign } = await createFundedWallet({ addressType });
      await wallet.broadcastSigned(await sign());
      assert.equal(regtestChain.getAddressBalance(RECIPIENT_ADDRESS), 50_000);
    });

    test('the device displays the recipient and the fee, and recognises the change', async () => {
      const { hardwareSigner, waitForPrompt, plan, sign } = await createFundedWallet({
        addressType,
      });
      hardwareSigner.configure({ isAutoApproving: false });
      const signing = sign();
      assert.deepEqual(await waitForPrompt(), {
        type: 'transaction',
        outputs: [{ address: RECIPIENT_ADDRESS, amountSat: 50_000 }],
        feeSat: plan.feeSat,
      });
      hardwareSigner.approve();
      await signing;
    });

    test('a corrupt signature is refused', async () => {
      const { hardwareSigner, sign } = await createFundedWallet({ addressType });
      hardwareSigner.configure({ nextFault: 'corruptSignature' });
      await assert.rejects(sign(), { code: 'SIGNATURE_INVALID' });
    });

    test("Ledger's client reads the PSBT's key origin and lock time", async () => {
      const plan = await getSignerPlan(await createFundedWallet({ addressType }));
      const psbt = new PsbtV2();
      psbt.deserialize(Buffer.from(await buildPsbt(plan)));
      const publicKey = Buffer.from(plan.inputs[0].publicKey, 'hex');
      const { masterFingerprint, path } =
        addressType === 'p2tr'
          ? psbt.getInputTapBip32Derivation(0, publicKey.subarray(-32))
          : psbt.getInputBip32Derivation(0, publicKey);
      assert.equal(masterFingerprint.toString('hex'), plan.fingerprint);
      assert.deepEqual(path, bip32Path(plan.inputs[0].path));
      assert.equal(psbt.getGlobalFallbackLocktime(), plan.lockTime);
    });
  });
}

for (const [nextFault, code] of [
  ['reject', 'DEVICE_REJECTED'],
  ['timeout', 'DEVICE_TIMEOUT'],
  ['disconnect', 'DEVICE_DISCONNECTED'],
]) {
  test(`after ${code} the same plan can be signed again`, async () => {
    const { hardwareSigner, regtestChain, wallet, sign } = await createFundedWallet();
    hardwareSigner.configure({ nextFault });
    await assert.rejects(sign(), { code });
    const { txid } = await wallet.broadcastSigned(await sign());
    assert.deepEqual(regtestChain.getMempoolTxids(), [txid]);
  });
}

test('a hidden wallet is not signed for while the standard wallet is open', async () => {
  const { hardwareSigner, sign } = await createFundedWallet({ passphrase: TEST_PASSPHRASE });
  hardwareSigner.configure({ passphrase: '' });
  await assert.rejects(sign(), { code: 'DEVICE_WALLET_MISMATCH' });
});

test('valid signatures of another transaction are refused', async () => {
  const fixture = await createFundedWallet();
  const { hardware, wallet, plan } = fixture;
  const signer = hardware.createSigner({ walletId: wallet.id });
  const signOtherPlan = (signerPlan) =>
    signer.signPlan({ ...signerPlan, outputs: signerPlan.outputs.slice(0, 1) });
  await assert.rejects(wallet.signPlan(plan, { signPlan: signOtherPlan }), {
    code: 'SIGNATURE_INVALID',
  });
});

test('a PSBT can pay a future witness version', async () => {
  const recipientAddress = bech32m.encode('bcrt', [2, ...bech32m.toWords(new Uint8Array(32))]);
  const plan = await getSignerPlan(await createFundedWallet({ recipientAddress }));
  const psbt = Transaction.fromPSBT(await buildPsbt(plan), { allowUnknownOutputs: true });
  assert.equal(psbt.fee, BigInt(plan.feeSat));
});

test('an unusual previous transaction is included, without its witnesses', async () => {
  const plan = await getSignerPlan(await createFundedWallet());
  const [input] = plan.inputs;
  const parent = decodeTransaction(input.previousTransactionHex);
  parent.version = 0x7fff_ffff;
  parent.inputs[0].witness = ['ab'.repeat(100_000)];
  parent.outputs.push({ valueSat: 0, script: '4cff' }, { valueSat: 0, script: '' });
  const unusualInput = {
    ...input,
    txid: getTxid(parent),
    previousTransactionHex: encodeTransaction(parent),
  };
  const psbt = await buildPsbt({ ...plan, inputs: [unusualInput, plan.inputs[1]] });
  assert.ok(psbt.length < 2000, `PSBT has ${psbt.length} bytes`);
});

test('a child-pays-for-parent boost is displayed as a self-transfer, and accepted', async () => {
  const { hardwareSigner, regtestChain, wallet, waitForPrompt, sign } = await createFundedWallet();
  const parentTxid = regtestChain.fundAddress((await wallet.getReceiveAddress()).address, 20_000);
  await wallet.sync();
  const plan = await wallet.planBoost({ activityId: `tx:${parentTxid}`, feeRateSatVb: 10 });
  hardwareSigner.configure({ isAutoApproving: false });

  const signing = sign(plan);
  assert.deepEqual((await waitForPrompt()).outputs, []);
  hardwareSigner.approve();
  const { txid } = await wallet.broadcastSigned(await signing);

  assert.deepEqual(regtestChain.getMempoolTxids(), [parentTxid, txid]);
});
