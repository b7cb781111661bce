import { listLiveChannels } from './channel-details.js';
import { getFundingOutput } from './channel-records.js';
import { hasUrgentClaim, listClosingBalances } from './closing-balances.js';
import { isMonitorActive } from './monitor-set.js';

const convertToSat = (amountMsat) => Math.floor(amountMsat / 1000);
const sumBy = (entries, name) => entries.reduce((sum, entry) => sum + entry[name], 0);

/** Everything that the host can read without a call: channels, balances and peers. */
export function createSnapshot(context) {
  const { manager, chain, records, peers, sockets, reserve, routing } = context;
  const liveChannels = listLiveChannels(manager);
  const entries = records
    .list()
    .sort((first, second) => first.createdAtMs - second.createdAtMs)
    .map((record) => {
      const live = liveChannels.find(({ id }) => id === record.id) ?? null;
      const state = getChannelState(context, record, live);
      const items = state === 'closed' ? [] : listChannelItems(context, { record, live, state });
      return { items, channel: describeChannel(context, { record, live, state, items }) };
    });
  const items = [...entries.flatMap((entry) => entry.items), ...listReserveItems(context)];

  const awaitsPeerClose = (record) =>
    record.isOutdated && chain.getSpendingTxid(getFundingOutput(record)) === null;
  const neededNodeIds = [...liveChannels, ...records.list().filter(awaitsPeerClose)].map(
    ({ peerNodeId }) => peerNodeId,
  );

  return {
    blockHeight: chain.getTip()?.height ?? null,
    routing: routing.getState(),
    channels: entries.map(({ channel }) => channel),
    balances: {
      totalSat: sumBy(items, 'amountSat'),
      canSendSat: convertToSat(sumBy(liveChannels, 'canSendMsat')),
      inboundCapacitySat: convertToSat(sumBy(liveChannels, 'inboundMsat')),
      anchorReserveSat: reserve.getBalanceSat(),
      anchorReserveTxids: reserve.listTxids(),
      items,
    },
    peers: peers
      .list()
      .filter(({ nodeId, isApproved }) => isApproved || neededNodeIds.includes(nodeId))
      .map((peer) => ({ ...peer, isConnected: sockets.isConnected(peer.nodeId) })),
    establishedSocketIds: sockets.listEstablishedSocketIds(),
  };
}

function getChannelState({ monitors, chain, sweeper }, record, live) {
  if (live?.isClosing) return 'closing';
  if (live) return live.isOpen ? 'open' : 'opening';
  // A funding that cannot be expected to confirm holds no funds. It is still watched.
  const isFundingExpected = record.isOutbound && record.fundingConflictHeight === null;
  if (chain.countConfirmations(record.fundingTxid) === 0 && !isFundingExpected) return 'closed';
  const hasSweep = sweeper.listOutputs().some(({ channelId }) => channelId === record.id);
  return hasSweep || isMonitorActive(monitors.get(record.id)) ? 'closing' : 'closed';
}

function listChannelItems({ monitors, chain, sweeper }, { record, live, state }) {
  const isFundingConfirmed = chain.countConfirmations(record.fundingTxid) > 0;
  // The peer can still double-spend its own funding, and with it anything that it pushed to us.
  if (!isFundingConfirmed && !record.isOutbound) return [];
  const balances = live
    ? [{ amountSat: convertToSat(live.localMsat), savingsTxids: record.cooperativeTxids }]
    : [
        ...listClosingBalances(monitors.get(record.id), record),
        ...listSweepBalances({ chain, sweeper }, record.id),
      ];
  return balances
    .filter(({ amountSat }) => amountSat > 0)
    .map((balance) =>
      createItem({
        kind: state === 'closing' ? 'closing' : 'channel',
        channelId: record.id,
        fundingTxid: isFundingConfirmed ? null : record.fundingTxid,
        ...balance,
      }),
    );
}

function listSweepBalances({ chain, sweeper }, channelId) {
  return sweeper
    .listOutputs()
    .filter((output) => output.channelId === channelId)
    .map((output) => {
      // A recovery on another phone can sweep the same output first.
      const spendingTxid = chain.getSpendingTxid(output);
      const savingsTxids = spendingTxid === null ? output.sweepTxids : [spendingTxid];
      return { amountSat: output.valueSat, savingsTxids };
    });
}

function listReserveItems(context) {
  return [
    ...context.reserve.listConfirmedOutputs().map(({ valueSat }) => ({ amountSat: valueSat })),
    ...context.reserve
      .listUnconfirmedOutputs()
      .map(({ valueSat, txid }) => ({ amountSat: valueSat, fundingTxid: txid })),
    ...listSweepBalances(context, null),
  ].map((balance) => createItem({ kind: 'anchorReserve', ...balance }));
}

function createItem(fields) {
  return {
    channelId: null,
    fundingTxid: null,
    savingsTxids: [],
    availableAtHeight: null,
    ...fields,
  };
}

function describeChannel({ monitors, chain, peers, sockets }, { record, live, state, items }) {
  const closeHeights = (live?.htlcs ?? []).map(({ closeHeight }) => closeHeight);
  const availableHeights = items.flatMap(({ availableAtHeight }) => availableAtHeight ?? []);
  return {
    id: record.id,
    peerNodeId: record.peerNodeId,
    peer: peers.getAddress(record.peerNodeId),
    state,
    capacitySat: record.capacitySat,
    localSat: sumBy(items, 'amountSat'),
    inboundSat: convertToSat(live?.inboundMsat ?? 0),
    canSendSat: convertToSat(live?.canSendMsat ?? 0),
    reserveSat: live?.reserveSat ?? 0,
    commitmentFeeSat: live?.commitmentFeeSat ?? 0,
    isOutbound: record.isOutbound,
    hasAnchors: record.hasAnchors,
    // An open channel counts as connected only after channel_reestablish.
    isPeerConnected: live?.isOpen ? live.isUsable : sockets.isConnected(record.peerNodeId),
    fundingTxid: record.fundingTxid,
    fundingVout: record.fundingVout,
    fundingScript: record.fundingScript,
    confirmationCount: chain.countConfirmations(record.fundingTxid),
    requiredConfirmationCount: live?.requiredConfirmationCount ?? 1,
    disputeDelayBlocks: record.disputeDelayBlocks,
    forceCloseDelayBlocks: record.forceCloseDelayBlocks,
    nextHtlcExpiryHeight: closeHeights.length > 0 ? Math.min(...closeHeights) : null,
    hasUrgentClaim: state === 'closing' && hasUrgentClaim(monitors.get(record.id), record),
    closeReason: record.closeReason ?? (live?.isClosing ? 'cooperative' : null),
    closingTxid: chain.getSpendingTxid(getFundingOutput(record)) ?? record.closingTxid,
    fundsAvailableAtHeight: availableHeights.length > 0 ? Math.max(...availableHeights) : null,
    createdAtMs: record.createdAtMs,
  };
}
