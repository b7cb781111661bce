import { isPresent, readOption } from './ldk-values.js';

/** Each hint adds 85 characters, and the invoice has to fit a QR code. */
const PREFERRED_HINT_COUNT = 3;

// Until the peer has sent its policy. A peer accepts a higher fee and delay than it asks for.
const ASSUMED_POLICY = { feeBaseMsat: 1000, feeMillionths: 2500, cltvExpiryDelta: 144 };

/** The hints that lead a payer to the unannounced `channels` that can carry `amountMsat`. */
export function selectRouteHints(channels, amountMsat) {
  const candidates = channels
    .filter(({ inboundMsat }) => inboundMsat > 0)
    .sort(
      (first, second) => second.isUsable - first.isUsable || second.inboundMsat - first.inboundMsat,
    );
  const sufficientChannels = candidates.filter(
    ({ inboundMsat }) => inboundMsat >= (amountMsat ?? 0),
  );
  // When no single channel is enough, the payer splits the payment over all of them.
  const hintedChannels =
    sufficientChannels.length > 0 ? sufficientChannels.slice(0, PREFERRED_HINT_COUNT) : candidates;
  return hintedChannels.map(createRouteHint);
}

export function createRouteHint({ details, peerNodeId }) {
  const policy = details.get_counterparty().get_forwarding_info();
  return {
    nodeId: peerNodeId,
    shortChannelId: readOption(details.get_inbound_payment_scid()),
    ...(isPresent(policy)
      ? {
          feeBaseMsat: policy.get_fee_base_msat(),
          feeMillionths: policy.get_fee_proportional_millionths(),
          cltvExpiryDelta: policy.get_cltv_expiry_delta(),
        }
      : ASSUMED_POLICY),
  };
}
