import * as ldk from 'lightningdevkit';

/**
 * What a closed channel's monitor still expects to reach Savings:
 * [{ amountSat, savingsTxids, availableAtHeight }]. An HTLC whose outcome is open counts for nothing.
 */
export function listClosingBalances(monitor, record) {
  return monitor.get_claimable_balances().flatMap((balance) => {
    if (
      balance instanceof ldk.Balance_MaybeTimeoutClaimableHTLC ||
      balance instanceof ldk.Balance_MaybePreimageClaimableHTLC
    ) {
      return [];
    }
    const savingsTxids = listSavingsTxids(balance, record);
    return {
      amountSat: Number(balance.amount_satoshis),
      savingsTxids,
      availableAtHeight: savingsTxids.length === 0 ? (balance.confirmation_height ?? null) : null,
    };
  });
}

/**
 * Whether a closed channel has funds that the peer gets unless our claim confirms in time: a
 * penalty, or a received HTLC. Until our own commitment confirms, LDK does not list its HTLCs.
 */
export function hasUrgentClaim(monitor, { closeReason }) {
  const isOwnCommitment = closeReason === 'forcedByUser' || closeReason === 'forcedByNode';
  return monitor
    .get_claimable_balances()
    .some(
      (balance) =>
        balance instanceof ldk.Balance_CounterpartyRevokedOutputClaimable ||
        balance instanceof ldk.Balance_ContentiousClaimable ||
        (balance instanceof ldk.Balance_ClaimableOnChannelClose && isOwnCommitment),
    );
}

/** The transactions that pay `balance` straight to Savings, with no sweep of ours. */
function listSavingsTxids(balance, { cooperativeTxids, claims }) {
  if (balance instanceof ldk.Balance_ClaimableOnChannelClose) return cooperativeTxids;
  switch (balance.source) {
    case ldk.BalanceSource.LDKBalanceSource_CoopClose:
      return cooperativeTxids;
    case ldk.BalanceSource.LDKBalanceSource_HolderForceClosed:
      return [];
    case ldk.BalanceSource.LDKBalanceSource_CounterpartyForceClosed:
      // Our own output, or a confirmed penalty, which LDK reports with the value of its output.
      return claims
        .filter(({ valueSat }) => valueSat === Number(balance.amount_satoshis))
        .map(({ txid }) => txid);
    default:
      return claims.map(({ txid }) => txid);
  }
}
