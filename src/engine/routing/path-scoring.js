import * as ldk from 'lightningdevkit';

import { decodeBase64, encodeBase64 } from '../../core/lightning/node/base64.js';
import { readOption } from '../ldk-values.js';
import { joinsNodes } from './channel-record.js';
import { MAX_ROW_LENGTH } from './routing-rows.js';

const RESULTS_KEY = 'results';
/** Half of a row's limit leaves room for its escaping and envelope. */
const MAX_RESULTS_LENGTH = MAX_ROW_LENGTH / 2;

/**
 * LDK's scorer, fed with the result of each payment path. The router is bound to one scorer
 * before any row is read, so the latest results are stored and replayed at the start.
 */
export function createPathScoring({ graph, table, rows, logger, getNowSeconds, onGraphEdit }) {
  const scorer = ldk.ProbabilisticScorer.constructor_new(
    ldk.ProbabilisticScoringDecayParameters.constructor_default(),
    graph.networkGraph,
    logger,
  );
  const scoreUpdate = scorer.as_ScoreUpdate();
  let results = [];
  let isLoaded = false;

  /**
   * A route hint can carry the id of an unrelated public channel (LDK #5503), so a hop counts as
   * public only when its id and both its nodes match. The first hop is our unannounced channel.
   */
  function isPublicHop(hops, index) {
    const record = table.getRecord(getHopChannelId(hops[index]));
    if (index === 0 || !record) return false;
    return joinsNodes(record, [hops[index - 1].get_pubkey(), hops[index].get_pubkey()]);
  }

  function scoreResult({ hops: encodedHops, failedHopIndex, seconds }) {
    const hopResults = encodedHops.map((hop) => ldk.RouteHop.constructor_read(decodeBase64(hop)));
    if (!hopResults.every((result) => result.is_ok())) return;
    const hops = hopResults.map((result) => result.res);
    // An id in block 0 names no channel, so the scorer passes over the hop.
    hops.forEach((hop, index) => {
      if (!isPublicHop(hops, index)) hop.set_short_channel_id(BigInt(index));
    });
    const path = ldk.Path.constructor_new(hops, null);
    if (failedHopIndex === null) {
      scoreUpdate.payment_path_successful(path, BigInt(seconds));
    } else {
      scoreUpdate.payment_path_failed(path, getHopChannelId(hops[failedHopIndex]), BigInt(seconds));
    }
  }

  function saveResults() {
    while (JSON.stringify(results).length > MAX_RESULTS_LENGTH) results.shift();
    rows.write(RESULTS_KEY, JSON.stringify(results));
  }

  function addResult(hops, failedHopIndex) {
    if (!hops.some((_, index) => isPublicHop(hops, index))) return;
    const encodedHops = hops.map((hop) => encodeBase64(hop.write()));
    const result = { hops: encodedHops, failedHopIndex, seconds: getNowSeconds() };
    results.push(result);
    scoreResult(result);
    if (isLoaded) saveResults();
  }

  function handlePathFailure(event) {
    const hops = event.path.get_hops();
    // Of two hops with one id, the later one is the hint.
    const findHopIndex = (id) => hops.map(getHopChannelId).lastIndexOf(BigInt.asUintN(64, id));
    const failedId = readOption(event.short_channel_id);
    const failedHopIndex = failedId === null ? -1 : findHopIndex(failedId);
    if (failedHopIndex >= 0) addResult(hops, failedHopIndex);

    // A node's own permanent failure is left to the scorer: from our peer it would end all routes.
    const update = event.failure.network_update && readOption(event.failure.network_update);
    if (!(update instanceof ldk.NetworkUpdate_ChannelFailure)) return;
    const blamedHopIndex = findHopIndex(update.short_channel_id);
    if (blamedHopIndex < 0 || !isPublicHop(hops, blamedHopIndex)) return;
    const channelId = getHopChannelId(hops[blamedHopIndex]);
    if (update.is_permanent) table.removeChannel(channelId);
    else table.markOld(channelId);
    onGraphEdit();
  }

  const decayScores = () => scoreUpdate.time_passed(BigInt(getNowSeconds()));

  return {
    scorer,
    decayScores,
    isLoaded: () => isLoaded,
    /** The scorer ignores a channel that the graph lacks, so the channels load first. */
    loadResults() {
      rows.read(RESULTS_KEY, (content) => {
        const storedResults = content === null ? [] : JSON.parse(content);
        for (const result of storedResults) {
          scoreUpdate.time_passed(BigInt(result.seconds));
          scoreResult(result);
        }
        decayScores();
        results = [...storedResults, ...results];
        isLoaded = true;
      });
    },
    handleEvent(event) {
      if (event instanceof ldk.Event_PaymentPathSuccessful) addResult(event.path.get_hops(), null);
      else if (event instanceof ldk.Event_PaymentPathFailed) handlePathFailure(event);
    },
  };
}

function getHopChannelId(hop) {
  return BigInt.asUintN(64, hop.get_short_channel_id());
}
