// Runs on Hermes, so it imports nothing of Node.
import { TEST_MNEMONIC } from '../../../dev/fixtures/credentials.js';
import { setUpWallet } from '../../../dev/fixtures/wallet.js';
import { createSandbox } from '../../../dev/sandbox.js';
import { createApplication } from '../../../src/core/application.js';
import { createSeedSigner } from '../../../src/core/onchain/seed-signer.js';
import { parsePaymentRequest } from '../../../src/core/payments/payment-request.js';

/** Restores a wallet whose `scripts` hold one coin each, pays `paymentUri` with all, and boosts. */
export async function restoreAndSend({ scripts, coinValueSat, paymentUri }) {
  const sandbox = createSandbox();
  const { regtestChain, services } = sandbox;
  for (const script of scripts) regtestChain.fundScript(script, coinValueSat);
  regtestChain.mineBlocks();

  const application = createApplication(services);
  await application.start();
  const { hotWallet } = await setUpWallet({ sandbox, application }, { mnemonic: TEST_MNEMONIC });
  await hotWallet.sync();
  const restoredBalanceSat = hotWallet.store.getState().balanceSat;

  const signer = createSeedSigner({ vault: application.security.vault, network: services.network });
  const send = async (plan) => hotWallet.broadcastSigned(await hotWallet.signPlan(plan, signer));
  const { address, amountSat } = parsePaymentRequest(paymentUri, services.network);
  const payment = { recipientAddress: address, amountSat, autopilotStrategy: 'consolidate' };
  const { activityId } = await send(await hotWallet.planSend({ ...payment, feeRateSatVb: 2.5 }));
  const { txid } = await send(await hotWallet.planBoost({ activityId, feeRateSatVb: 10 }));
  regtestChain.mineBlocks();
  await hotWallet.sync();

  const { balanceSat, activities } = hotWallet.store.getState();
  await application.stop();
  return {
    runtimeName: globalThis.HermesInternal ? 'hermes' : 'other',
    restoredBalanceSat,
    balanceSat,
    outgoingStatuses: activities
      .filter((item) => item.direction === 'out')
      .map((item) => item.status),
    transaction: regtestChain.getTransaction(txid),
    recipientBalanceSat: regtestChain.getAddressBalance(address),
  };
}
