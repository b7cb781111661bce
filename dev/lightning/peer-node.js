import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { createBroadcaster } from '../../src/engine/broadcaster.js';
import { createFeeEstimator } from '../../src/engine/fee-estimator.js';
import { createEventCollector, decodeTxid } from '../../src/engine/ldk-values.js';
import { createMonitorSet } from '../../src/engine/monitor-set.js';

const NETWORK = ldk.Network.LDKNetwork_Regtest;

/** The LDK objects of a regtest peer: default signer, no guards, no storage, and forwarding on. */
export function createPeerNode({ chain, name, ...configOptions }) {
  const logger = ldk.Logger.new_impl({ log() {} });
  const broadcaster = createBroadcaster();
  const feeEstimator = createFeeEstimator(chain.getFeeRates);
  const startTime = new DataView(randomBytes(8).buffer).getBigUint64(0);
  const keysManager = ldk.KeysManager.constructor_new(sha256(utf8ToBytes(name)), startTime, 0);
  const entropySource = keysManager.as_EntropySource();
  const monitors = createMonitorSet({
    broadcaster: broadcaster.ldkBroadcaster,
    feeEstimator,
    logger,
    onAdded() {},
    onUpdated() {},
  });
  const graph = ldk.NetworkGraph.constructor_new(NETWORK, logger);
  const scorer = ldk.ProbabilisticScorer.constructor_new(
    ldk.ProbabilisticScoringDecayParameters.constructor_default(),
    graph,
    logger,
  );
  const router = ldk.DefaultRouter.constructor_new(
    graph,
    logger,
    entropySource,
    ldk.MultiThreadedLockableScore.constructor_new(scorer.as_Score()).as_LockableScore(),
    ldk.ProbabilisticScoringFeeParameters.constructor_default(),
  );
  const manager = ldk.ChannelManager.constructor_new(
    feeEstimator,
    monitors.watch,
    broadcaster.ldkBroadcaster,
    router.as_Router(),
    ldk.DefaultMessageRouter.constructor_new(graph, entropySource).as_MessageRouter(),
    logger,
    entropySource,
    keysManager.as_NodeSigner(),
    keysManager.as_SignerProvider(),
    createPeerConfig(configOptions),
    ldk.ChainParameters.constructor_new(NETWORK, ldk.BestBlock.constructor_from_network(NETWORK)),
    Math.floor(Date.now() / 1000),
  );
  const noLookup = ldk.Option_UtxoLookupZ.constructor_none();
  const gossipSync = ldk.P2PGossipSync.constructor_new(graph, noLookup, logger);
  const connectedBlocks = [chain.getBlock(chain.getTip().height)];

  function confirmBlock({ header, height, txids }) {
    // A block with only its coinbase concerns no channel.
    if (txids.length === 1) return;
    const entries = txids.map((txid, position) =>
      ldk.TwoTuple_usizeTransactionZ.constructor_new(
        position,
        hexToBytes(chain.getTransaction(txid).hex),
      ),
    );
    monitors.confirmTransactions(hexToBytes(header), entries, height);
    manager.as_Confirm().transactions_confirmed(hexToBytes(header), entries, height);
  }

  function followChain() {
    const tip = chain.getBlock(chain.getTip().height);
    while (
      connectedBlocks.length > 1 &&
      chain.getBlock(connectedBlocks.at(-1).height).hash !== connectedBlocks.at(-1).hash
    ) {
      for (const txid of connectedBlocks.pop().txids.map(decodeTxid)) {
        monitors.unconfirmTransaction(txid);
        manager.as_Confirm().transaction_unconfirmed(txid);
      }
    }
    for (let height = connectedBlocks.at(-1).height + 1; height <= tip.height; height++) {
      connectedBlocks.push(chain.getBlock(height));
      confirmBlock(connectedBlocks.at(-1));
    }
    monitors.updateBestBlock(hexToBytes(tip.header), tip.height);
    manager.as_Confirm().best_block_updated(hexToBytes(tip.header), tip.height);
    monitors.rebroadcastClaims();
  }

  /** Signs the current commitment on a copy of the monitor, so the channel goes on. */
  function signCommitment(channelId) {
    const copy = ldk.UtilMethods.constructor_C2Tuple_ThirtyTwoBytesChannelMonitorZ_read(
      monitors.get(channelId).write(),
      entropySource,
      keysManager.as_SignerProvider(),
    ).res.get_b();
    const recorder = createBroadcaster();
    const collector = createEventCollector();
    copy.broadcast_latest_holder_commitment_txn(recorder.ldkBroadcaster, feeEstimator, logger);
    copy.process_pending_events(collector.handler, logger);
    const [bumpEvent] = collector.takeEvents();
    return bumpEvent
      ? bytesToHex(bumpEvent.bump_transaction.commitment_tx)
      : recorder.takeTransactions()[0].transactionHex;
  }

  return {
    logger,
    broadcaster,
    keysManager,
    monitors,
    graph,
    gossipSync,
    manager,
    followChain,
    signCommitment,
  };
}

export function createPeerConfig({
  hasAnchors = true,
  isAnnounced = false,
  minChannelSat = 1000,
  maxDisputeDelayBlocks = 2016,
  forceCloseDelayBlocks = 144,
  feeBaseMsat = 1000,
}) {
  const handshake = ldk.ChannelHandshakeConfig.constructor_default();
  handshake.set_minimum_depth(1);
  handshake.set_our_to_self_delay(forceCloseDelayBlocks);
  handshake.set_max_inbound_htlc_value_in_flight_percent_of_channel(100);
  handshake.set_negotiate_anchors_zero_fee_htlc_tx(hasAnchors);
  handshake.set_announce_for_forwarding(isAnnounced);
  const limits = ldk.ChannelHandshakeLimits.constructor_default();
  limits.set_min_funding_satoshis(BigInt(minChannelSat));
  limits.set_their_to_self_delay(maxDisputeDelayBlocks);
  limits.set_force_announced_channel_preference(false);
  const channel = ldk.ChannelConfig.constructor_default();
  channel.set_forwarding_fee_base_msat(feeBaseMsat);

  const config = ldk.UserConfig.constructor_default();
  config.set_channel_handshake_config(handshake);
  config.set_channel_handshake_limits(limits);
  config.set_channel_config(channel);
  config.set_manually_accept_inbound_channels(true);
  config.set_accept_forwards_to_priv_channels(true);
  return config;
}
