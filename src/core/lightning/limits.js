/** The LDK release that the engine runs. Review MAX_TOTAL_CAPACITY_SAT when it changes. */
export const ENGINE_VERSION = '0.1.2';
/** The sum of all channel capacities. It bounds the loss from the known faults of this release. */
export const MAX_TOTAL_CAPACITY_SAT = 1_000_000;
export const MIN_CHANNEL_SAT = 20_000;
export const CHANNEL_CONFIRMATION_COUNT = 1;
/** LDK's depth after which a transaction is final. */
export const FINAL_CONFIRMATION_COUNT = 6;

/** The blocks that the wallet has to punish a revoked commitment: asked of every peer. */
export const DISPUTE_DELAY_BLOCKS = 2016;
export const MIN_DISPUTE_DELAY_BLOCKS = 1008;
/** The longest that a peer can make the wallet wait for its own funds after a force close. */
export const MAX_FORCE_CLOSE_DELAY_BLOCKS = 2016;

/** Held on-chain, outside Savings, to pay the fees of force-closing an anchor channel. */
export const ANCHOR_RESERVE_SAT = 10_000;
const MIN_ANCHOR_RESERVE_TOP_UP_SAT = 1000;
/** The two anchor outputs of a commitment, which its funder pays (BOLT 3). */
export const ANCHOR_OUTPUTS_SAT = 660;

export const DEFAULT_INVOICE_EXPIRY_SECONDS = 3600;
export const MAX_INVOICE_EXPIRY_SECONDS = 30 * 86_400;
/** The size of a BOLT11 description field. */
export const MAX_DESCRIPTION_BYTES = 639;

/** Paid above the Normal fee, at most, so that a peer with a higher estimate does not force-close. */
export const CLOSING_FEE_MARGIN_SAT = 1000;
// With a P2WPKH output for the wallet, and the longest script that the peer may name: 42 bytes.
const CLOSING_TRANSACTION_VSIZE = 189;

const BASE_FEE_LIMIT_MSAT = 50_000;

/** The routing fee limit: 1% of `amountMsat` plus 50 sats. */
export function getMaxFeeMsat(amountMsat) {
  return Math.floor(amountMsat / 100) + BASE_FEE_LIMIT_MSAT;
}

/** The most that the cooperative close of a channel that the wallet funded costs. The peer may pick it. */
export function getMaxClosingFeeSat({ halfHourSatVb }) {
  // LDK's lowest fee rate is 253 sat/kW, a little above 1 sat/vB.
  const feeRateSatVb = Math.max(halfHourSatVb, 1.012);
  return Math.ceil(feeRateSatVb * CLOSING_TRANSACTION_VSIZE) + CLOSING_FEE_MARGIN_SAT;
}

/** What the next anchor channel's funding transaction adds to a reserve of `anchorReserveSat`. */
export function getAnchorReserveTopUpSat(anchorReserveSat) {
  const shortfallSat = ANCHOR_RESERVE_SAT - anchorReserveSat;
  return shortfallSat >= MIN_ANCHOR_RESERVE_TOP_UP_SAT ? shortfallSat : 0;
}

/** The capacity that new channels can still add to `channels`. */
export function getRemainingCapacitySat(channels) {
  const usedSat = channels
    .filter(({ state }) => state === 'opening' || state === 'open')
    .reduce((sum, { capacitySat }) => sum + capacitySat, 0);
  return Math.max(0, MAX_TOTAL_CAPACITY_SAT - usedSat);
}
