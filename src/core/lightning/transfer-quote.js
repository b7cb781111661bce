import { hasErrorCode, WalletError } from '../errors.js';
import { getAnchorReserveTopUpSat, getRemainingCapacitySat, MIN_CHANNEL_SAT } from './limits.js';
import { PLACEHOLDER_TAG_SCRIPT } from './recovery/recovery-tag.js';

const PLACEHOLDER_RESERVE_SCRIPT = `0014${'00'.repeat(20)}`;
// What peers usually ask. The real figure is known only once the peer has accepted.
const USUAL_RESERVE_SHARE = 0.01;
const USUAL_MIN_RESERVE_SAT = 1000;

export function getMinTransferSat(peer) {
  return Math.max(MIN_CHANNEL_SAT, peer.minChannelSat ?? 0);
}

/**
 * The peer of an existing channel, since a transfer extends Spending. Otherwise the first of
 * `bundledPeers` that takes `maxSat`, or the one with the lowest minimum.
 */
export function selectDefaultPeer({ bundledPeers, channels, maxSat }) {
  const channelPeers = channels
    .filter(({ state, peer }) => state !== 'closing' && peer)
    .map(({ peer }) => ({ ...bundledPeers.find(({ nodeId }) => nodeId === peer.nodeId), ...peer }));
  const peers = [...channelPeers, ...bundledPeers];
  const minSat = Math.min(...peers.map(getMinTransferSat));
  return peers.find((peer) => getMinTransferSat(peer) <= Math.max(maxSat, minSat));
}

/** Prices a transfer to Spending from local data. Nothing is written and no peer is contacted. */
export function createTransferQuoter({ hotWallet, getSummary }) {
  const getFeeReserveSat = () => getAnchorReserveTopUpSat(getSummary().balances.anchorReserveSat);

  function planPreview(options) {
    const feeReserveSat = getFeeReserveSat();
    const extraOutputs = [{ script: PLACEHOLDER_TAG_SCRIPT, valueSat: 0 }];
    if (feeReserveSat > 0) {
      extraOutputs.push({ script: PLACEHOLDER_RESERVE_SCRIPT, valueSat: feeReserveSat });
    }
    return hotWallet.planFunding({ ...options, extraOutputs });
  }

  async function getAffordableSat(feeRateSatVb) {
    try {
      return (await planPreview({ isMax: true, feeRateSatVb })).amountSat;
    } catch (error) {
      if (hasErrorCode(error, 'INSUFFICIENT_FUNDS', 'AMOUNT_BELOW_DUST')) return 0;
      throw error;
    }
  }

  /** The largest transfer, and the Savings that cannot fund a channel. */
  async function getTransferLimits({ feeRateSatVb }) {
    const affordableSat = await getAffordableSat(feeRateSatVb);
    const remainingCapacitySat = getRemainingCapacitySat(getSummary().channels);
    const utxos = hotWallet.store.getState().utxos.filter(({ frozen }) => !frozen);
    const isLegacy = ({ addressType }) => addressType === 'p2pkh';
    return {
      feeReserveSat: getFeeReserveSat(),
      maxSat: Math.min(affordableSat, remainingCapacitySat),
      remainingCapacitySat,
      legacySat: sumValues(utxos.filter(isLegacy)),
      unconfirmedSat: sumValues(utxos.filter((utxo) => !isLegacy(utxo) && !utxo.confirmations)),
    };
  }

  /** Every cost of moving `amountSat` into a channel with `peer`. `startTransfer` holds to it. */
  async function quoteTransfer({ peer, amountSat, feeRateSatVb }) {
    const minimumSat = getMinTransferSat(peer);
    if (amountSat < minimumSat) {
      const message = `amountSat ${amountSat} is below the minimum of ${minimumSat}`;
      throw new WalletError('CHANNEL_TOO_SMALL', message, { minimumSat });
    }
    const remainingSat = getRemainingCapacitySat(getSummary().channels);
    if (amountSat > remainingSat) {
      const message = `amountSat ${amountSat} exceeds the remaining capacity of ${remainingSat}`;
      throw new WalletError('CAPACITY_LIMIT_EXCEEDED', message, { remainingSat });
    }
    const feeReserveSat = getFeeReserveSat();
    const { feeSat, isFeeHigh, inputs } = await planPreview({ amountSat, feeRateSatVb });
    return Object.freeze({
      peer,
      amountSat,
      feeRateSatVb,
      feeSat,
      isFeeHigh,
      feeReserveSat,
      totalSat: amountSat + feeSat + feeReserveSat,
      channelReserveSat: Math.max(
        USUAL_MIN_RESERVE_SAT,
        Math.ceil(amountSat * USUAL_RESERVE_SHARE),
      ),
      outpoints: inputs.map(({ outpoint }) => outpoint),
    });
  }

  return { getTransferLimits, quoteTransfer };
}

function sumValues(utxos) {
  return utxos.reduce((sum, { valueSat }) => sum + valueSat, 0);
}
