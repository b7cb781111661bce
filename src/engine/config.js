import * as ldk from 'lightningdevkit';

import {
  CHANNEL_CONFIRMATION_COUNT,
  CLOSING_FEE_MARGIN_SAT,
  DISPUTE_DELAY_BLOCKS,
  MAX_FORCE_CLOSE_DELAY_BLOCKS,
  MAX_TOTAL_CAPACITY_SAT,
  MIN_CHANNEL_SAT,
} from '../core/lightning/limits.js';

/**
 * Few HTLCs bound what a funder can add to the commitment fee (LDK #3933) and what a missed claim
 * after a reorganization can cost (LDK #3923). Ten still admit a multi-part payment.
 */
export const MAX_ACCEPTED_HTLC_COUNT = 10;

// A fixed limit: the default follows the fee estimate, and closes a channel when that falls.
const MAX_DUST_EXPOSURE_MSAT = 50_000_000n;
const MAX_PEER_CONFIRMATION_COUNT = 12;

/** The LDK configuration of every channel. `disputeDelayBlocks` is demanded of the peer. */
export function createUserConfig(disputeDelayBlocks = DISPUTE_DELAY_BLOCKS) {
  const handshake = ldk.ChannelHandshakeConfig.constructor_default();
  handshake.set_minimum_depth(CHANNEL_CONFIRMATION_COUNT);
  handshake.set_our_to_self_delay(disputeDelayBlocks);
  handshake.set_max_inbound_htlc_value_in_flight_percent_of_channel(100);
  handshake.set_our_max_accepted_htlcs(MAX_ACCEPTED_HTLC_COUNT);
  handshake.set_negotiate_anchors_zero_fee_htlc_tx(true);
  handshake.set_announce_for_forwarding(false);
  // The Savings address is chosen at the close, when it is still unused.
  handshake.set_commit_upfront_shutdown_pubkey(false);

  const limits = ldk.ChannelHandshakeLimits.constructor_default();
  limits.set_min_funding_satoshis(BigInt(MIN_CHANNEL_SAT));
  limits.set_max_funding_satoshis(BigInt(MAX_TOTAL_CAPACITY_SAT));
  limits.set_their_to_self_delay(MAX_FORCE_CLOSE_DELAY_BLOCKS);
  limits.set_max_minimum_depth(MAX_PEER_CONFIRMATION_COUNT);
  limits.set_trust_own_funding_0conf(false);
  limits.set_force_announced_channel_preference(true);

  const channel = ldk.ChannelConfig.constructor_default();
  channel.set_force_close_avoidance_max_fee_satoshis(BigInt(CLOSING_FEE_MARGIN_SAT));
  channel.set_max_dust_htlc_exposure(
    ldk.MaxDustHTLCExposure.constructor_fixed_limit_msat(MAX_DUST_EXPOSURE_MSAT),
  );

  const config = ldk.UserConfig.constructor_default();
  config.set_channel_handshake_config(handshake);
  config.set_channel_handshake_limits(limits);
  config.set_channel_config(channel);
  config.set_manually_accept_inbound_channels(true);
  // Every channel is unannounced, so this forbids all forwarding.
  config.set_accept_forwards_to_priv_channels(false);
  config.set_accept_intercept_htlcs(false);
  return config;
}
