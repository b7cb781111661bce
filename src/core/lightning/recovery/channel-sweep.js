import { hasErrorCode } from '../../errors.js';
import { buildStaticOutputSweep } from '../static-outputs.js';
import { inspectChannel } from './channel-inspection.js';

/** Returns `advanceChannel(channel)`, which records a lost channel's stage and sweeps it when due. */
export function createChannelSweeper(dependencies) {
  const { chain, hotWallet, keys, getSavingsScript, getStaticScripts, updateChannel } =
    dependencies;

  /** Returns null while the fee would take more than the user receives. */
  async function buildSweep(output, feeRateSatVb) {
    const destinationScript = await getSavingsScript();
    try {
      return buildStaticOutputSweep({ keys, outputs: [output], destinationScript, feeRateSatVb });
    } catch (error) {
      if (hasErrorCode(error, 'SWEEP_UNECONOMICAL')) return null;
      throw error;
    }
  }

  return async function advanceChannel(channel) {
    const { progress, sweepableOutput } = await inspectChannel({
      channel,
      chain,
      staticScripts: getStaticScripts(),
      savingsTransactions: await hotWallet.listTransactions(),
    });
    // A final channel stops counting, so Savings must have its sweep by then.
    const hasFinalSweep = progress.isFinal && progress.amountSat > 0;
    if (hasFinalSweep && !progress.savingsTxids.some(hotWallet.hasTransaction)) {
      await hotWallet.sync({ isFull: true });
    }
    const { feeEstimate } = chain.store.getState();
    if (!sweepableOutput || !feeEstimate) return updateChannel(channel, progress);

    const sweep = await buildSweep(sweepableOutput, feeEstimate.hourSatVb);
    if (!sweep) return updateChannel(channel, { ...progress, stage: 'uneconomical' });
    const savingsTxids = [...new Set([...channel.savingsTxids, sweep.txid])];
    await updateChannel(channel, { ...progress, savingsTxids });
    await chain.client.broadcastTransaction(sweep.transactionHex);
    await hotWallet.addTransaction(sweep.transactionHex);
    return updateChannel(channel, { stage: 'sweeping' });
  };
}
