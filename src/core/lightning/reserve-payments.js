import { isLiveTransaction } from './savings-view.js';

/**
 * Returns `listReservePayments(address)`: the on-chain wallet's payments to the fee reserve's
 * `address`. They fund the reserve for a peer's anchor channel, without a channel of the wallet's own.
 */
export function createReservePaymentIndex(hotWallet) {
  let index = { activities: null, address: null, payments: [] };

  return function listReservePayments(address) {
    const { activities } = hotWallet.store.getState();
    if (activities !== index.activities || address !== index.address) {
      const payments = address ? activities.filter((entry) => entry.address === address) : [];
      index = { activities, address, payments };
    }
    return index.payments;
  };
}

/**
 * The balance items of the `payments` that have left Savings and that the node, at `blockHeight`,
 * does not count yet: it sees only confirmed ones.
 */
export function listUnseenReserveItems({ payments, anchorReserveTxids, blockHeight }) {
  const isAboveNodeTip = ({ height }) =>
    height === null || (blockHeight !== null && height > blockHeight);
  return payments
    .filter((payment) => isLiveTransaction(payment) && isAboveNodeTip(payment))
    .filter(({ txidOrHash }) => !anchorReserveTxids.includes(txidOrHash))
    .map(({ amountSat }) => ({
      kind: 'anchorReserve',
      channelId: null,
      amountSat,
      fundingTxid: null,
      savingsTxids: [],
    }));
}
