import { createEmitter } from '../../src/core/emitter.js';
import { WalletError } from '../../src/core/errors.js';
import { deriveNodeId } from '../../src/core/lightning/keys.js';
import { createSerialQueue } from '../../src/core/scheduling.js';
import { createFakeChannelCalls } from './lightning/channel-calls.js';
import {
  createChannelRecord,
  createChannelSettlement,
  createSpendableScript,
} from './lightning/channels.js';
import { createFakePayments } from './lightning/payments.js';
import { createFakeSnapshot } from './lightning/snapshot.js';

/** The node ids are the public keys of the private keys 1 and 2; the hosts are reserved for docs. */
export const FAKE_PEERS = [
  {
    name: 'Harbour',
    nodeId: '0279be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798',
    host: '192.0.2.1',
    port: 9735,
    minChannelSat: 20_000,
  },
  {
    name: 'Lighthouse',
    nodeId: '02c6047f9441ed7d6d3045406e95c07cd85c778e4b8cef3ca7abac09b95c709ee5',
    host: '192.0.2.2',
    port: 9735,
    minChannelSat: 150_000,
  },
];

/**
 * A scripted LightningNode together with its peers, which opens no socket. Its state outlives each
 * node from `createNode`, as storage would. A node with another installation id starts empty, and
 * the peers keep its former channels for a recovery. Channels close on `regtestChain`.
 */
export function createFakeLightning({ clock, regtestChain }) {
  const model = {
    options: null,
    nodeId: null,
    status: 'ready',
    unavailableCode: null,
    isChainSynced: true,
    isServerStalled: false,
    routing: { status: 'ready', progress: 1 },
    channels: [],
    lostChannels: [],
    reserves: [],
    isReserveOwned: true,
    approvedPeers: [],
    paymentsByHash: new Map(),
    htlcExpiryHeight: null,
    isPeerConnected: true,
    holdsPayments: false,
    routingFeeMsat: 0,
    nextFailureCodes: [],
    nextRefusals: [],
    nextInterruptions: [],
    paymentAttempts: [],
    contactedNodeIds: [],
  };
  const emitter = createEmitter();
  const enqueueSync = createSerialQueue();
  let runningNodeCount = 0;

  const getBlockHeight = () => regtestChain?.getTip().height ?? 0;
  const emitEvent = (event) => {
    if (event.type !== 'stateChanged') emitter.emit({ type: 'stateChanged' });
    emitter.emit(event);
  };
  const updateModel = (changes) => {
    Object.assign(model, changes);
    emitEvent({ type: 'stateChanged' });
  };

  const settlement = createChannelSettlement({ regtestChain, getOptions: () => model.options });
  const snapshot = createFakeSnapshot({ model, settlement });
  const shared = { model, clock, regtestChain, settlement, snapshot, emitEvent };
  const payments = createFakePayments({ ...shared, ...snapshot, getBlockHeight });
  const channelCalls = createFakeChannelCalls(shared);

  async function followChain() {
    if (runningNodeCount === 0 || model.status !== 'ready') return;
    for (const channel of model.channels) {
      const wasOpening = channel.state === 'opening';
      await settlement.advanceChannel(channel);
      if (wasOpening && channel.state === 'open') {
        emitEvent({ type: 'channelOpened', channel: snapshot.describeChannel(channel) });
      }
    }
    if (model.isReserveOwned && model.channels.every(({ state }) => state === 'closed')) {
      const unsweptReserves = model.reserves.filter(({ savingsTxids }) => !savingsTxids.length);
      for (const reserve of unsweptReserves) await settlement.sweepReserve(reserve);
    }
    const reserves = model.reserves.filter(
      ({ savingsTxids }) => !settlement.isFinal(savingsTxids[0]),
    );
    updateModel({ reserves });
  }

  const sync = () => enqueueSync(followChain);
  regtestChain?.subscribe(({ type }) => type === 'block' && sync());

  function loseChannels() {
    model.lostChannels.push(...model.channels.filter(({ state }) => state === 'open'));
    model.paymentsByHash.clear();
    Object.assign(model, { channels: [], approvedPeers: [], isReserveOwned: false });
  }

  function createNode(options) {
    if (model.options && model.options.installationId !== options.installationId) {
      loseChannels();
    }
    Object.assign(model, { options, nodeId: deriveNodeId(options.keys) });
    let isStarted = false;
    const getStatus = () => (isStarted ? model.status : 'stopped');

    function setStarted(nextIsStarted) {
      runningNodeCount += Number(nextIsStarted) - Number(isStarted);
      isStarted = nextIsStarted;
      emitEvent({ type: 'stateChanged' });
    }

    async function waitWhileStarting() {
      while (getStatus() === 'starting') {
        await new Promise((resolve) => {
          const unsubscribe = emitter.subscribe(() => resolve(unsubscribe()));
        });
      }
    }

    const requireReady = (method) => async (request) => {
      await waitWhileStarting();
      if (getStatus() === 'ready') return method(request);
      throw new WalletError('LIGHTNING_UNAVAILABLE', `status is ${getStatus()}`);
    };

    return {
      async start() {
        setStarted(true);
        await waitWhileStarting();
        await sync();
      },
      async stop() {
        setStarted(false);
        await enqueueSync(() => {});
      },
      sync,
      getState: () => ({
        status: getStatus(),
        unavailableCode: model.unavailableCode,
        nodeId: model.nodeId,
        blockHeight: getBlockHeight(),
        isChainSynced: model.isChainSynced,
        isServerStalled: model.isServerStalled,
        routing: model.routing,
      }),
      listChannels: snapshot.listChannels,
      getBalances: snapshot.getBalances,
      listPeers: snapshot.listPeers,
      onEvent: (listener) =>
        emitter.subscribe((event) => {
          if (event.type === 'stateChanged' || getStatus() === 'ready') listener(event);
        }),
      listPayments: async () => payments.listPayments(),
      getPayment: async (paymentHash) => model.paymentsByHash.get(paymentHash) ?? null,
      createInvoice: requireReady(payments.createInvoice),
      pay: requireReady(payments.pay),
      openChannel: requireReady(channelCalls.openChannel),
      closeChannel: requireReady(channelCalls.closeChannel),
      approvePeer: requireReady(channelCalls.approvePeer),
      removePeer: requireReady(channelCalls.removePeer),
      requestChannelClose: requireReady(channelCalls.requestChannelClose),
      releaseAnchorReserve: requireReady(() => {
        model.isReserveOwned = true;
        return sync();
      }),
    };
  }

  /** `isOnchain` also mines its funding transaction, which a recovery needs. */
  function addChannel({ capacitySat = 500_000, localSat = 200_000, isOnchain, ...fields } = {}) {
    const { nodeId, host, port } = fields.peer ?? FAKE_PEERS[0];
    const funding = createSpendableScript();
    const channel = createChannelRecord({
      funding,
      ...(isOnchain && { fundingTxid: regtestChain.fundScript(funding.script, capacitySat) }),
      capacitySat,
      localMsat: localSat * 1000,
      createdAtMs: clock.now(),
      ...fields,
      peer: { nodeId: fields.peerNodeId ?? nodeId, host, port },
    });
    if (isOnchain) regtestChain.mineBlocks(1);
    model.channels.push(channel);
    const description = snapshot.describeChannel(channel);
    const isOpen = channel.state === 'open';
    emitEvent(isOpen ? { type: 'channelOpened', channel: description } : { type: 'stateChanged' });
    return description;
  }

  return {
    createNode,
    addChannel,
    listChannels: snapshot.listChannels,
    createPayeeInvoice: payments.createPayeeInvoice,
    receivePayment: payments.receivePayment,
    addPastPayment: payments.addPastPayment,
    settlePayment: payments.settlePayment,
    failPayment: payments.failPayment,
    listPayments: payments.listPayments,
    paymentAttempts: model.paymentAttempts,
    contactedNodeIds: model.contactedNodeIds,

    failNextPayment: (code) => model.nextFailureCodes.push(code),
    holdPayments: (holdsPayments = true) => updateModel({ holdsPayments }),
    setRoutingFee: (routingFeeMsat) => updateModel({ routingFeeMsat }),
    setPeerConnected: (isPeerConnected) => updateModel({ isPeerConnected }),
    setChainSynced: (isChainSynced) => updateModel({ isChainSynced }),
    stallServer: () => updateModel({ isChainSynced: false, isServerStalled: true }),
    setRouting: (routing) => updateModel({ routing }),
    setStatus: (status, unavailableCode = null) => updateModel({ status, unavailableCode }),
    refuseNextChannel: (peerMessage) => model.nextRefusals.push(peerMessage),
    /** `moment` is 'beforeRelease' or 'afterRelease' of the funding transaction. */
    interruptNextChannel: (moment) => model.nextInterruptions.push(moment),
    closeByPeer: (channelId) => channelCalls.startClose(channelId, 'cooperative'),
    forceCloseByPeer: (channelId) => channelCalls.startClose(channelId, 'forcedByPeer'),
    /** The node's storage is erased. A new installation id has the same effect. */
    loseChannels,
    /** The peers close, unasked, the channels that the node has lost. */
    closeLostChannels: () => channelCalls.closeLostChannels(() => true),
  };
}
