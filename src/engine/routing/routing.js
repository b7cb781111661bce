import * as ldk from 'lightningdevkit';

import { getLdkNetwork, readNumberOption, readOption } from '../ldk-values.js';

/** The network graph, the scorer, the router and the handler of gossip messages. */
export function createRouting({ network, logger, entropySource, getNowMs }) {
  const graph = ldk.NetworkGraph.constructor_new(getLdkNetwork(network), logger);
  const gossipSync = ldk.P2PGossipSync.constructor_new(
    graph,
    ldk.Option_UtxoLookupZ.constructor_none(),
    logger,
  );
  const scorer = ldk.ProbabilisticScorer.constructor_new(
    ldk.ProbabilisticScoringDecayParameters.constructor_default(),
    graph,
    logger,
  );
  const lockableScore = ldk.MultiThreadedLockableScore.constructor_new(scorer.as_Score());
  const router = ldk.DefaultRouter.constructor_new(
    graph,
    logger,
    entropySource,
    lockableScore.as_LockableScore(),
    ldk.ProbabilisticScoringFeeParameters.constructor_default(),
  );

  function handleEvent(event) {
    const nowSeconds = BigInt(Math.floor(getNowMs() / 1000));
    if (event instanceof ldk.Event_PaymentPathSuccessful) {
      scorer.as_ScoreUpdate().payment_path_successful(event.path, nowSeconds);
    } else if (event instanceof ldk.Event_PaymentPathFailed) {
      const update = event.failure.network_update && readOption(event.failure.network_update);
      if (update) graph.handle_network_update(update);
      if (readNumberOption(event.short_channel_id) === null) return;
      const shortChannelId = readOption(event.short_channel_id);
      scorer.as_ScoreUpdate().payment_path_failed(event.path, shortChannelId, nowSeconds);
    }
  }

  return {
    router: router.as_Router(),
    messageRouter: ldk.DefaultMessageRouter.constructor_new(
      graph,
      entropySource,
    ).as_MessageRouter(),
    messageHandler: gossipSync.as_RoutingMessageHandler(),
    getState: () => ({ status: 'ready', progress: 1 }),
    handleEvent,
    tick() {
      scorer.as_ScoreUpdate().time_passed(BigInt(Math.floor(getNowMs() / 1000)));
    },
  };
}
