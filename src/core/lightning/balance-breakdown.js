export const EMPTY_BREAKDOWN = Object.freeze({
  openSat: 0,
  openingSat: 0,
  closingSat: 0,
  feeReserveSat: 0,
  recoveringSat: 0,
});

const FIELDS_BY_KIND = {
  closing: 'closingSat',
  anchorReserve: 'feeReserveSat',
  recovery: 'recoveringSat',
};

/**
 * Sums the balance `items` that Savings does not hold. The node and the on-chain wallet learn of a
 * transaction at different moments, so the on-chain wallet alone decides which side has the funds:
 * they enter Spending when it has the funding transaction, and leave when it has the transaction
 * that pays them back. `savings` is a `createSavingsView`.
 */
export function computeBalanceBreakdown({ items, channels, savings }) {
  const breakdown = { ...EMPTY_BREAKDOWN };
  for (const item of items) {
    const channel = channels.find(({ id }) => id === item.channelId);
    if (isHeldBySavings(item, channel, savings)) continue;
    const channelField = channel?.state === 'opening' ? 'openingSat' : 'openSat';
    breakdown[FIELDS_BY_KIND[item.kind] ?? channelField] += item.amountSat;
  }
  return breakdown;
}

export function sumBreakdown(breakdown) {
  return Object.values(breakdown).reduce((sum, amountSat) => sum + amountSat, 0);
}

/** Whether the funds of `item` have not left Savings yet, or have already arrived in it. */
export function isHeldBySavings(item, channel, savings) {
  if (item.fundingTxid !== null && !savings.hasTransaction(item.fundingTxid)) return true;
  if (item.savingsTxids.some(savings.hasTransaction)) return true;
  return (
    Boolean(channel) && (savings.holdsFunding(channel) || savings.hasClosingTransaction(channel))
  );
}

/**
 * The `previousItems` that the node no longer lists in `items` because their funds were paid to
 * Savings. They still count while the on-chain wallet has not seen that payment.
 */
export function listDepartedItems({ previousItems, items, channels }) {
  const isStillListed = (previousItem) =>
    items.some(({ channelId }) => channelId === previousItem.channelId);
  return previousItems
    .filter((item) => !isStillListed(item))
    .map((item) => {
      const channel = channels.find(({ id }) => id === item.channelId);
      const closingTxids = channel?.closingTxid ? [channel.closingTxid] : [];
      return {
        ...item,
        kind: item.kind === 'channel' ? 'closing' : item.kind,
        savingsTxids: [...item.savingsTxids, ...closingTxids],
      };
    })
    .filter(({ savingsTxids }) => savingsTxids.length > 0);
}
