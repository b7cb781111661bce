import * as ldk from 'lightningdevkit';

import { createChannelTable } from './channel-table.js';
import { createGossipHandler, createGossipSender } from './gossip-handler.js';
import { createGossipSync } from './gossip-sync.js';
import { createGraphStorage } from './graph-storage.js';
import { createLdkGraph } from './ldk-graph.js';
import { createPathScoring } from './path-scoring.js';
import { createRoutingRows } from './routing-rows.js';

/**
 * The network graph, the scorer, the router and the handler of gossip messages. The router works
 * at once, over whatever part of the graph is known; the stored rows load in later steps.
 */
export function createRouting({ network, logger, entropySource, getNowMs, isPeerConnected, host }) {
  const getNowSeconds = () => Math.floor(getNowMs() / 1000);
  const graph = createLdkGraph(network);
  const { networkGraph, chainHash } = graph;
  const table = createChannelTable({ graph, getNowSeconds });
  const rows = createRoutingRows({ network, host });
  const storage = createGraphStorage({ rows, table });
  const scoring = createPathScoring({
    graph,
    table,
    rows,
    logger,
    getNowSeconds,
    onGraphEdit: storage.saveChannels,
  });
  const sender = createGossipSender(chainHash);
  const sync = createGossipSync({ table, storage, sender, isPeerConnected, getNowSeconds });
  const router = ldk.DefaultRouter.constructor_new(
    networkGraph,
    logger,
    entropySource,
    ldk.MultiThreadedLockableScore.constructor_new(scoring.scorer.as_Score()).as_LockableScore(),
    ldk.ProbabilisticScoringFeeParameters.constructor_default(),
  );
  const messageRouter = ldk.DefaultMessageRouter.constructor_new(networkGraph, entropySource);

  function getState() {
    if (!scoring.isLoaded()) return { status: 'loading', progress: 0 };
    const progress = sync.getProgress();
    if (progress !== null) return { status: 'syncing', progress };
    return storage.hasSynced() ? { status: 'ready', progress: 1 } : { status: 'idle', progress: 0 };
  }

  storage.loadChannels(scoring.loadResults);

  return {
    router: router.as_Router(),
    messageRouter: messageRouter.as_MessageRouter(),
    messageHandler: createGossipHandler({ chainHash, sender, sync }),
    getState,
    /** A payment's messages would otherwise wait behind a reply at each round trip. */
    pauseSync: () => sync.setPaused(true),
    handleEvent(event) {
      scoring.handleEvent(event);
      if (event instanceof ldk.Event_PaymentSent || event instanceof ldk.Event_PaymentFailed) {
        sync.setPaused(false);
      }
    },
    tick() {
      sync.tick();
      scoring.decayScores();
    },
  };
}
