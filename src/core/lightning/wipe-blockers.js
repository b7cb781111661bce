// With these the node never runs again, so waiting helps nothing: a wipe and a restore is the way
// back to the funds.
const PERMANENT_FAILURE_CODES = ['INSTALLATION_MISMATCH', 'STORAGE_CORRUPT'];

/** The funds in flight that need the node's state to arrive, as `[{ code, amountSat }]`. */
export function listWipeBlockers({ unavailableError, activities, channels }) {
  if (PERMANENT_FAILURE_CODES.includes(unavailableError?.code)) return [];
  const pendingPayments = activities.filter(({ status }) => status === 'pending');
  const openingChannels = channels.filter(
    ({ state, isOutbound }) => state === 'opening' && isOutbound,
  );
  const closingChannels = channels.filter(({ state }) => state === 'closing');
  return [
    createBlocker('PAYMENT_IN_FLIGHT', pendingPayments, 'amountSat'),
    createBlocker('CHANNEL_OPENING', openingChannels, 'localSat'),
    createBlocker('CHANNEL_FUNDS_IN_FLIGHT', closingChannels, 'localSat'),
  ].filter(Boolean);
}

function createBlocker(code, records, amountKey) {
  if (records.length === 0) return null;
  return { code, amountSat: records.reduce((sum, record) => sum + record[amountKey], 0) };
}
