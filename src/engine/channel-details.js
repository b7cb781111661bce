import * as ldk from 'lightningdevkit';

import { ANCHOR_OUTPUTS_SAT } from '../core/lightning/limits.js';
import {
  encodeChannelId,
  getPeerNodeId,
  isPresent,
  readNumberOption,
  readOption,
} from './ldk-values.js';

// BOLT 3.
const COMMITMENT_WEIGHT = 724;
const ANCHOR_COMMITMENT_WEIGHT = 1124;
const HTLC_OUTPUT_WEIGHT = 172;
// A funder keeps the fee of two more HTLCs at twice the fee rate (BOLT 2, the fee spike buffer).
// Electrum keeps the fee of a third.
const BUFFER_HTLC_COUNT = 3;
const BUFFER_FEE_MULTIPLIER = 2;
/** LDK goes on-chain this many blocks before a claimed HTLC expires. */
const CLAIM_BUFFER_BLOCKS = 18;

/** The channels that the manager still runs, funded or not, as plain objects. */
export function listLiveChannels(manager) {
  return manager.list_channels().map(readChannelDetails);
}

export function hasAnchorOutputs(channelType) {
  return isPresent(channelType) && Boolean(channelType.supports_anchors_zero_fee_htlc_tx());
}

function readChannelDetails(details) {
  const htlcs = readHtlcs(details);
  const hasAnchors = hasAnchorOutputs(details.get_channel_type());
  const feeRateSatPerKw = readNumberOption(details.get_feerate_sat_per_1000_weight()) ?? 0;
  const getCommitmentCostSat = (htlcCount, multiplier) => {
    const baseWeight = hasAnchors ? ANCHOR_COMMITMENT_WEIGHT : COMMITMENT_WEIGHT;
    const weight = baseWeight + htlcCount * HTLC_OUTPUT_WEIGHT;
    const feeSat = Math.floor((weight * feeRateSatPerKw * multiplier) / 1000);
    return feeSat + (hasAnchors ? ANCHOR_OUTPUTS_SAT : 0);
  };
  const isOutbound = Boolean(details.get_is_outbound());
  const isClosing =
    readOption(details.get_channel_shutdown_state()) !==
    ldk.ChannelShutdownState.LDKChannelShutdownState_NotShuttingDown;
  const isOpen = Boolean(details.get_is_channel_ready()) && !isClosing;
  const peerCostSat = isOutbound
    ? 0
    : getCommitmentCostSat(htlcs.length + BUFFER_HTLC_COUNT, BUFFER_FEE_MULTIPLIER);
  const inboundMsat = Math.max(0, Number(details.get_inbound_capacity_msat()) - peerCostSat * 1000);

  return {
    details,
    id: encodeChannelId(details.get_channel_id()),
    peerNodeId: getPeerNodeId(details),
    capacitySat: Number(details.get_channel_value_satoshis()),
    reserveSat: readNumberOption(details.get_unspendable_punishment_reserve()) ?? 0,
    commitmentFeeSat: isOutbound ? getCommitmentCostSat(0, 1) : 0,
    requiredConfirmationCount: readNumberOption(details.get_confirmations_required()),
    localMsat: computeLocalMsat(details, htlcs),
    canSendMsat: isOpen ? Number(details.get_next_outbound_htlc_limit_msat()) : 0,
    inboundMsat: isOpen ? inboundMsat : 0,
    isUsable: Boolean(details.get_is_usable()),
    hasAnchors,
    isOpen,
    isClosing,
    htlcs,
  };
}

function readHtlcs(details) {
  const outgoingHtlcs = details.get_pending_outbound_htlcs().map((htlc) => ({
    isOutgoing: true,
    paymentHash: htlc.get_payment_hash(),
    amountMsat: Number(htlc.get_amount_msat()),
    closeHeight: htlc.get_cltv_expiry(),
  }));
  const incomingHtlcs = details.get_pending_inbound_htlcs().map((htlc) => ({
    isOutgoing: false,
    isClaimed:
      readOption(htlc.get_state()) ===
      ldk.InboundHTLCStateDetails.LDKInboundHTLCStateDetails_AwaitingRemoteRevokeToRemoveFulfill,
    amountMsat: Number(htlc.get_amount_msat()),
    closeHeight: htlc.get_cltv_expiry() - CLAIM_BUFFER_BLOCKS,
  }));
  return [...outgoingHtlcs, ...incomingHtlcs];
}

/**
 * Our side of the channel, without outgoing HTLCs and with the incoming ones that we claimed.
 * LDK exposes it only as two capacities, each clamped at zero by a reserve, so it is recovered
 * from the one that is not clamped.
 */
function computeLocalMsat(details, htlcs) {
  const sumMsat = (isIncluded) =>
    htlcs.filter(isIncluded).reduce((sum, { amountMsat }) => sum + amountMsat, 0);
  const claimedMsat = sumMsat(({ isClaimed }) => isClaimed);
  const ownReserveMsat =
    (readNumberOption(details.get_unspendable_punishment_reserve()) ?? 0) * 1000;
  const outboundMsat = Number(details.get_outbound_capacity_msat());
  if (outboundMsat > 0) return outboundMsat + ownReserveMsat + claimedMsat;

  const peerReserveSat = details.get_counterparty().get_unspendable_punishment_reserve();
  const remoteMsat = Number(details.get_inbound_capacity_msat() + peerReserveSat * 1000n);
  const capacityMsat = Number(details.get_channel_value_satoshis()) * 1000;
  const localMsat = capacityMsat - remoteMsat - sumMsat(() => true);
  return Math.min(ownReserveMsat, Math.max(0, localMsat)) + claimedMsat;
}
