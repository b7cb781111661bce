import { encodeTxid } from './ldk-values.js';

/** Commitment numbers count down from this one. */
export const INITIAL_COMMITMENT_NUMBER = 2 ** 48 - 1;

export function describeCommitment(commitmentTransaction) {
  return {
    number: Number(commitmentTransaction.commitment_number()),
    txid: encodeTxid(commitmentTransaction.trust().txid()),
  };
}

/**
 * Permits a signature only on the newest peer commitment that the channel's monitor recorded.
 * LDK #5057 and #5561 let a peer obtain one on a commitment that the monitor never saw, and so
 * could neither claim from nor punish.
 */
export function createSignerGuard(storage) {
  const commitments = storage.openTable('commitment');
  const refusedOutpoints = new Set();

  return {
    recordCommitment(fundingOutpoint, commitment) {
      const newest = commitments.get(fundingOutpoint);
      if (!newest || commitment.number < newest.number)
        commitments.set(fundingOutpoint, commitment);
    },
    authorizeCommitment(fundingOutpoint, { number, txid }) {
      const newest = commitments.get(fundingOutpoint);
      // The first commitment is signed before the monitor exists.
      const isInitial = number === INITIAL_COMMITMENT_NUMBER;
      const isAuthorized = newest ? newest.txid === txid : isInitial;
      // A refused first commitment belongs to a second channel that claims this outpoint, and
      // must not close the channel that owns it.
      if (!isAuthorized && !isInitial) refusedOutpoints.add(fundingOutpoint);
      return isAuthorized;
    },
    /** The funding outpoints of the channels that must now be force-closed. */
    takeRefusedOutpoints() {
      const outpoints = [...refusedOutpoints];
      refusedOutpoints.clear();
      return outpoints;
    },
  };
}
