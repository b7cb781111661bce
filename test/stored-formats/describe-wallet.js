/** What the user would miss if stored data did not open whole. */
export function describeWallet({ settings, registry, store }) {
  const { hotWallet, lightning, labels } = store.getState().runtime;
  const savings = hotWallet.store.getState();
  const spending = lightning.store.getState();
  const describeActivity = ({ id, amountSat, feeSat, status }) => ({
    id,
    amountSat,
    feeSat,
    status,
  });
  const { fiatCode, quickPayEnabled } = settings.store.getState();
  return {
    onchainBalanceSat: savings.balanceSat,
    lightningBalanceSat: spending.balanceSat,
    nodeId: spending.nodeId,
    channels: spending.channels.map(({ id, state, localSat }) => ({ id, state, localSat })),
    activities: [...savings.activities, ...spending.activities].map(describeActivity),
    labels: Object.fromEntries(labels.store.getState().labelsByKey),
    walletNames: registry.store.getState().wallets.map((wallet) => wallet.name),
    settings: { fiatCode, quickPayEnabled },
  };
}
