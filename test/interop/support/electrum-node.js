import { waitUntil } from '../../../dev/wait-until.js';
import { SAT_PER_BTC } from '../../../src/core/constants.js';
import { startElectrumDaemon } from './electrum-daemon.js';

const WALLET_SAT = 20_000_000;

const formatBtc = (amountSat) => (amountSat / SAT_PER_BTC).toFixed(8);

/** The Lightning node of a funded Electrum daemon on `chain`, with amounts in sats. */
export async function startElectrumNode({ chain, config }) {
  const daemon = await startElectrumDaemon({ chain, config });
  const { call, waitUntilSynced, stop } = daemon;
  const address = await daemon
    .fundWallet(WALLET_SAT)
    .then(daemon.getLightningAddress)
    .catch(async (error) => {
      await stop();
      throw error;
    });

  /** The channel as Electrum's `list_channels` describes it. */
  async function getChannel(channelId) {
    return (await call('list_channels')).find((channel) => channel.channel_id === channelId);
  }

  async function callWithChannel(command, channelId, parameters) {
    const { channel_point } = await getChannel(channelId);
    return call(command, { channel_point, ...parameters });
  }

  async function isConnected(nodeId) {
    return (await call('list_peers')).some((peer) => peer.node_id === nodeId && peer.initialized);
  }

  return {
    address,
    getChannel,
    isConnected,
    waitUntilSynced,
    stop,

    async isChannelIdle(channelId) {
      const channel = await getChannel(channelId);
      return (
        channel.state === 'OPEN' &&
        channel.peer_state === 'GOOD' &&
        channel.local_unsettled_sent + channel.remote_unsettled_sent === 0
      );
    },

    /** Funds a channel over the connection that `nodeId` makes, and resolves with its id. */
    async openChannel({ nodeId, amountSat, pushSat }) {
      await waitUntil(() => isConnected(nodeId));
      await waitUntilSynced();
      const outpoint = await call('open_channel', {
        connection_string: nodeId,
        amount: formatBtc(amountSat),
        push_amount: formatBtc(pushSat),
      });
      const channels = await call('list_channels');
      return channels.find((channel) => channel.channel_point === outpoint).channel_id;
    },

    closeChannel: ({ channelId, isForced }) =>
      callWithChannel('close_channel', channelId, { force: isForced }),

    /** Makes Electrum aim at `feeSat` and send no `fee_range`. Null restores its default. */
    async setLegacyClosingFee(feeSat) {
      await call('setconfig', { key: 'test_shutdown_legacy', value: feeSat !== null });
      await call('setconfig', { key: 'test_shutdown_fee', value: feeSat ?? 0 });
    },

    /** The hex of the current commitment transaction. The channel stays open. */
    signCommitment: (channelId) =>
      callWithChannel('get_channel_ctx', channelId, { iknowwhatimdoing: true }),

    /** An `amountSat` of 0 leaves the amount to the payer. */
    async createInvoice(amountSat) {
      const request = await call('add_request', { amount: formatBtc(amountSat), force: true });
      return { invoice: request.lightning_invoice, paymentHash: request.rhash };
    },

    async isInvoicePaid(paymentHash) {
      return (await call('get_request', { request_id: paymentHash })).status_str === 'Paid';
    },

    /** Resolves with the preimage, and rejects with Electrum's log when the payment fails. */
    async pay(invoice) {
      const { success, preimage, log } = await call('lnpay', { invoice });
      if (!success) throw new Error(`lnpay failed: ${JSON.stringify(log)}`);
      return preimage;
    },

    /** While `isSettling` is false, Electrum holds every HTLC that it is offered. */
    setSettling: (isSettling) => call('enable_htlc_settle', { b: isSettling }),
  };
}
