/** What the fake node reports of `model`, in the shapes of the real node. */
export function createFakeSnapshot({ model, settlement }) {
  const getUnconfirmedTxid = (txid) => (settlement.getConfirmationCount(txid) > 0 ? null : txid);

  function describeChannel(record) {
    const { localMsat, witnessScript, delayedOutput, savingsTxids, isFundedByWallet, ...channel } =
      record;
    const isOpen = channel.state === 'open';
    const localSat = channel.state === 'closed' ? 0 : Math.floor(localMsat / 1000);
    const remoteSat = channel.capacitySat - Math.ceil(localMsat / 1000);
    const payments = [...model.paymentsByHash.values()];
    const hasHtlc = isOpen && payments.some(({ status }) => status === 'pending');
    return {
      ...channel,
      localSat,
      canSendSat: isOpen ? Math.max(0, localSat - channel.reserveSat) : 0,
      inboundSat: isOpen ? remoteSat : 0,
      isPeerConnected: model.isPeerConnected,
      confirmationCount: settlement.getConfirmationCount(channel.fundingTxid) || Number(isOpen),
      nextHtlcExpiryHeight: hasHtlc ? model.htlcExpiryHeight : null,
      hasUrgentClaim: false,
    };
  }

  function listItems() {
    const channelItems = model.channels
      .filter(({ state }) => state !== 'closed')
      .map((channel) => ({
        kind: channel.state === 'closing' ? 'closing' : 'channel',
        channelId: channel.id,
        amountSat: Math.floor(channel.localMsat / 1000),
        fundingTxid: channel.isFundedByWallet ? getUnconfirmedTxid(channel.fundingTxid) : null,
        savingsTxids: channel.savingsTxids,
        availableAtHeight: channel.fundsAvailableAtHeight,
      }));
    const reserveItems = model.reserves.map(({ txid, valueSat, savingsTxids }) => ({
      kind: 'anchorReserve',
      channelId: null,
      amountSat: valueSat,
      fundingTxid: getUnconfirmedTxid(txid),
      savingsTxids,
      availableAtHeight: null,
    }));
    return [...channelItems, ...reserveItems];
  }

  const listChannels = () => model.channels.map(describeChannel);

  function getBalances() {
    const channels = listChannels();
    const items = listItems();
    const unspentReserves = model.reserves.filter(({ savingsTxids }) => savingsTxids.length === 0);
    return {
      totalSat: sumField(items, 'amountSat'),
      canSendSat: sumField(channels, 'canSendSat'),
      inboundCapacitySat: sumField(channels, 'inboundSat'),
      anchorReserveSat: sumField(unspentReserves, 'valueSat'),
      anchorReserveTxids: model.reserves.map(({ txid }) => txid),
      items,
    };
  }

  function listPeers() {
    const channelPeers = model.channels
      .filter(({ state }) => state !== 'closed')
      .map(({ peer }) => ({ ...peer, isApproved: false }));
    const approvedPeers = model.approvedPeers.map((peer) => ({ ...peer, isApproved: true }));
    const peersById = new Map(
      [...channelPeers, ...approvedPeers].map((peer) => [peer.nodeId, peer]),
    );
    return [...peersById.values()].map((peer) => ({ ...peer, isConnected: model.isPeerConnected }));
  }

  return { describeChannel, listChannels, getBalances, listPeers };
}

function sumField(records, field) {
  return records.reduce((sum, record) => sum + record[field], 0);
}
