import { setUpWallet, waitForRuntime } from '../../dev/fixtures/wallet.js';
import { createSandbox } from '../../dev/sandbox.js';
import { waitUntil } from '../../dev/wait-until.js';
import { createApplication } from '../../src/core/application.js';

const FEE_RATE_SAT_VB = 4;

/**
 * An unlocked wallet on `sandbox` whose Spending is ready, without React. It stops with the test
 * of `context`. `walletOptions` are those of the `setUpWallet` fixture.
 */
export async function startSpendingWallet(
  context,
  { sandbox = createSandbox(), ...walletOptions } = {},
) {
  const { services, regtestChain } = sandbox;
  let application = createApplication(services);
  context.after(() => application.stop());
  await application.start();
  let runtime = await setUpWallet({ sandbox, application }, walletOptions);
  await runtime.lightning.waitUntilReady();

  const getSpending = () => runtime.lightning.store.getState();
  const getSavings = () => runtime.hotWallet.store.getState();
  const getTotalSat = () => getSavings().balanceSat + getSpending().balanceSat;

  function quoteTransfer(amountSat, peer = services.lightningPeers[0]) {
    return runtime.lightning.quoteTransfer({ peer, amountSat, feeRateSatVb: FEE_RATE_SAT_VB });
  }

  async function mineBlocks(blockCount) {
    regtestChain.mineBlocks(blockCount);
    await runtime.refresh();
  }

  /** Refreshes until `isMet()`, for changes that reach the chain through a peer. */
  function refreshUntil(isMet) {
    return waitUntil(async () => {
      await runtime.refresh();
      return isMet();
    });
  }

  /** Resolves with the transaction that spends the funding output of `channel`. */
  async function waitForClose({ fundingTxid, fundingVout }) {
    const { txid } = await waitUntil(() => regtestChain.getOutputSpend(fundingTxid, fundingVout));
    return regtestChain.getTransaction(txid);
  }

  /** Mines block by block until Spending holds nothing and Savings has confirmed all of it. */
  async function mineUntilSpendingIsEmpty() {
    await waitUntil(async () => {
      await mineBlocks(1);
      const { balanceSat, channels } = getSpending();
      return (
        balanceSat === 0 && channels.length === 0 && regtestChain.getMempoolTxids().length === 0
      );
    });
    await runtime.refresh();
  }

  return {
    ...sandbox,
    waitForClose,
    mineUntilSpendingIsEmpty,
    sandbox,
    getSpending,
    getSavings,
    getTotalSat,
    quoteTransfer,
    mineBlocks,
    refreshUntil,
    get application() {
      return application;
    },
    get runtime() {
      return runtime;
    },
    get lightning() {
      return runtime.lightning;
    },

    /** Transfers `amountSat` to Spending and resolves with the open channel. */
    async openChannel(amountSat, peer) {
      const { id } = await runtime.lightning.startTransfer(await quoteTransfer(amountSat, peer));
      await mineBlocks(1);
      return refreshUntil(() =>
        getSpending().channels.find((channel) => channel.id === id && channel.state === 'open'),
      );
    },

    /** Returns a list that receives the total after every change of either balance. */
    recordTotals() {
      const totals = [getTotalSat()];
      const recordTotal = () => totals.at(-1) !== getTotalSat() && totals.push(getTotalSat());
      runtime.hotWallet.store.subscribe(recordTotal);
      runtime.lightning.store.subscribe(recordTotal);
      return totals;
    },

    /** Stops the app, runs `whileStopped`, and starts the app again on the same storage. */
    async restart(whileStopped = () => {}) {
      await application.stop();
      await whileStopped();
      application = createApplication(services);
      await application.start();
      runtime = await waitForRuntime(application);
    },

    /** Erases everything on the phone, runs `whileErased`, and restores from the 12 words. */
    async restoreAfterDataLoss(whileErased = () => {}) {
      await application.security.wipe();
      await whileErased();
      runtime = await setUpWallet({ sandbox, application }, { mnemonic: walletOptions.mnemonic });
      await runtime.lightning.waitUntilReady();
      await runtime.lightning.checkRecovery();
    },
  };
}
