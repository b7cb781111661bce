import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { encodeBase64 } from '../core/lightning/node/base64.js';
import { getAnchorReserveScript } from '../core/lightning/static-outputs.js';
import { createBroadcaster } from './broadcaster.js';
import { createChainState } from './chain-state.js';
import { createChannelRecords } from './channel-records.js';
import { createFeeEstimator } from './fee-estimator.js';
import { formatOutpoint, readOutpoint } from './ldk-values.js';
import { createLogger } from './logger.js';
import { loadManager } from './manager-storage.js';
import { createMonitorSet } from './monitor-set.js';
import { createMonitorStorage } from './monitor-storage.js';
import { createPeerSockets } from './peer-sockets.js';
import { createRouting } from './routing/routing.js';
import { createSignerGuard, describeCommitment } from './signer-guard.js';
import { createSignerProvider } from './signer-provider.js';
import { createStorage } from './storage.js';

/** Builds LDK's objects, in the order of their dependencies, from the stored `rows`. */
export function loadLdkContext({ network, keys, rows, isManagerDiscarded, host }) {
  const { getNowMs, emit, setFault } = host;
  const nowSeconds = Math.floor(getNowMs() / 1000);
  const storage = createStorage(rows);
  const chain = createChainState(storage);
  const guard = createSignerGuard(storage);
  const monitorStorage = createMonitorStorage(storage);
  const broadcaster = createBroadcaster();
  const feeEstimator = createFeeEstimator(chain.getFeeEstimate);
  const logger = createLogger({
    onOutdatedChannel: (channelId) => setFault({ kind: 'outdatedChannel', id: channelId }),
  });
  const { ldkLogger } = logger;
  const { ldkBroadcaster } = broadcaster;

  // The two start time arguments only seed LDK's random numbers. A clock can repeat, so they are random.
  const startTime = new DataView(randomBytes(12).buffer);
  const keysManager = ldk.KeysManager.constructor_new(
    hexToBytes(keys.nodeSeed),
    startTime.getBigUint64(0),
    startTime.getUint32(8),
  );
  const entropySource = keysManager.as_EntropySource();
  const nodeSigner = keysManager.as_NodeSigner();

  function recordCommitments(monitor, commitments) {
    const fundingOutpoint = formatOutpoint(readOutpoint(monitor.get_funding_txo().get_a()));
    for (const commitment of commitments) {
      guard.recordCommitment(fundingOutpoint, describeCommitment(commitment));
    }
  }

  const monitors = createMonitorSet({
    broadcaster: ldkBroadcaster,
    feeEstimator,
    logger: ldkLogger,
    onAdded(monitor) {
      recordCommitments(monitor, [monitor.initial_counterparty_commitment_tx()]);
      monitorStorage.saveMonitor(monitor, null);
    },
    onUpdated(monitor, update) {
      if (update)
        recordCommitments(monitor, monitor.counterparty_commitment_txs_from_update(update));
      monitorStorage.saveMonitor(monitor, update);
    },
  });
  const reserveScript = getAnchorReserveScript(keys);
  const records = createChannelRecords({ storage, monitors, reserveScript });
  const signerProvider = createSignerProvider({
    keys,
    keysManager,
    guard,
    getSavingsScript: chain.getSavingsScript,
    onCloseSigned: records.observeSignedClose,
  });
  const monitorServices = [ldkBroadcaster, feeEstimator, ldkLogger];
  monitorStorage
    .loadMonitors({ entropySource, signerProvider, monitorServices })
    .forEach(monitors.restore);

  const routing = createRouting({
    network,
    logger: ldkLogger,
    entropySource,
    getNowMs,
    host,
    isPeerConnected: (nodeId) => sockets.isConnected(nodeId),
  });
  setFault({ kind: 'manager', id: '' });
  const { manager, saveManager } = loadManager({
    storage,
    network,
    nowSeconds,
    monitors: monitors.list(),
    isDiscarded: isManagerDiscarded,
    services: {
      entropySource,
      nodeSigner,
      signerProvider,
      feeEstimator,
      watch: monitors.watch,
      broadcaster: ldkBroadcaster,
      router: routing.router,
      messageRouter: routing.messageRouter,
      logger: ldkLogger,
    },
  });
  setFault(null);

  const sockets = createPeerSockets({
    manager,
    routingHandler: routing.messageHandler,
    nodeSigner,
    logger: ldkLogger,
    nowSeconds,
    onWrite: (socketId, bytes) =>
      emit({ type: 'socketWrite', socketId, data: encodeBase64(bytes) }),
    onClose: (socketId) => emit({ type: 'socketClose', socketId }),
  });

  return {
    network,
    keys,
    getNowMs,
    nodeId: bytesToHex(manager.get_our_node_id()),
    storage,
    chain,
    guard,
    broadcaster,
    logger,
    keysManager,
    signerProvider,
    monitors,
    monitorStorage,
    records,
    reserveScript,
    routing,
    manager,
    saveManager,
    sockets,
  };
}
