import { hexToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { createRouteParameters } from './invoice-reader.js';
import { isPresent } from './ldk-values.js';

/**
 * A route for `amountMsat` with one part per usable channel, or null. LDK's own split fails when
 * the parts share their second hop and its fee is proportional: after a rounding error in the
 * first part, it excludes that hop from the others.
 */
export function findSplitRoute({ manager, router, nodeId, invoice, amountMsat, maxFeeMsat }) {
  const features = invoice.features();
  if (!isPresent(features) || !features.supports_basic_mpp()) return null;
  const payerKey = hexToBytes(nodeId);
  const inFlightHtlcs = manager.compute_inflight_htlcs();
  const getLimitMsat = (channel) => Number(channel.get_next_outbound_htlc_limit_msat());
  const channels = manager
    .list_usable_channels()
    .sort((first, second) => getLimitMsat(second) - getLimitMsat(first));
  if (channels.length < 2) return null;
  const paths = [];
  let remainingMsat = amountMsat;
  let remainingFeeMsat = maxFeeMsat;

  for (const channel of channels) {
    const partMsat = Math.min(remainingMsat, getLimitMsat(channel) - remainingFeeMsat);
    if (partMsat <= 0) continue;
    const limits = { amountMsat: partMsat, maxFeeMsat: remainingFeeMsat };
    const parameters = createRouteParameters(invoice, limits);
    const result = router.find_route(payerKey, parameters, [channel], inFlightHtlcs);
    if (!result.is_ok()) continue;
    for (const path of result.res.get_paths()) {
      inFlightHtlcs.process_path(path, payerKey);
      paths.push(path);
    }
    remainingMsat -= partMsat;
    remainingFeeMsat -= Number(result.res.get_total_fees());
  }

  if (remainingMsat > 0) return null;
  return ldk.Route.constructor_new(
    paths,
    createRouteParameters(invoice, { amountMsat, maxFeeMsat }),
  );
}
