import assert from 'node:assert/strict';
import test from 'node:test';

import fc from 'fast-check';

import { loadLdk } from '../../dev/lightning/load-ldk.js';
import { connectTcp, startEngineInProcess } from '../../dev/lightning/node-lightning.js';
import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';
import { createRegtestChain } from '../../dev/regtest/chain.js';
import { deriveEngineKeys, deriveNodeId } from '../core/lightning/keys.js';
import { encodeBase64 } from '../core/lightning/node/base64.js';
import { parseEngineMessage } from '../core/lightning/node/protocol.js';
import { createEngine } from './engine.js';

const KEYS = deriveEngineKeys(new Uint8Array(64).fill(1), 'regtest');
const PEER_NODE_ID = deriveNodeId(deriveEngineKeys(new Uint8Array(64).fill(2), 'regtest'));

/** A started engine that has seen a tip. `call` returns the messages of one step. */
async function startEngine() {
  await loadLdk();
  const messages = [];
  const engine = createEngine({ postMessage: (text) => messages.push(parseEngineMessage(text)) });
  function send(text) {
    messages.length = 0;
    engine.handleMessage(text);
    return [...messages];
  }
  const call = (method, params) =>
    send(JSON.stringify({ id: 1, method, params, nowMs: 1_700_000_000_000 }));
  const [started] = call('start', { network: 'regtest', keys: KEYS, rows: [], faults: [] });
  const { height, hash, header, timeMs } = createRegtestChain().getBlock(101);
  call('beginChainSync', { savingsScript: `0014${'00'.repeat(20)}`, feeEstimate: null });
  call('applyChainUpdate', {
    tip: { height, hash, header, timeMs },
    unconfirmedTxids: [],
    confirmations: [],
    reserveTransactions: [],
  });
  return { send, call, started };
}

test("the node id that the host derives is LDK's", async () => {
  const { started } = await startEngine();
  assert.equal(
    started.outputs.find(({ type }) => type === 'response').result.nodeId,
    deriveNodeId(KEYS),
  );
});

test('a malformed message ends the engine, which then stays silent', async () => {
  const { send, call } = await startEngine();

  assert.equal(send('{"method":')[0].error.code, 'ENGINE_MESSAGE_INVALID');
  assert.deepEqual(call('tick', {}), []);
});

test('calls with arbitrary parameters give a result or a WalletError, never a crash', async () => {
  const { call } = await startEngine();
  const hex = (byteCount) =>
    fc
      .uint8Array({ minLength: byteCount, maxLength: byteCount })
      .map((bytes) => Buffer.from(bytes).toString('hex'));
  const orJunk = (arbitrary) =>
    fc.oneof({ arbitrary, weight: 12 }, { arbitrary: fc.jsonValue({ maxDepth: 1 }), weight: 1 });
  const nodeId = orJunk(
    fc.oneof(
      fc.constant(PEER_NODE_ID),
      hex(32).map((text) => `02${text}`),
    ),
  );
  const amount = orJunk(fc.oneof(fc.nat(2_000_000), fc.maxSafeInteger()));
  const params = fc.record({
    nodeId,
    peer: fc.record({ nodeId, host: orJunk(fc.string()), port: orJunk(fc.nat(70_000)) }),
    socketId: orJunk(fc.nat(3)),
    openId: orJunk(fc.nat(3)),
    requestId: orJunk(fc.nat(3)),
    rows: fc.constant(null),
    data: orJunk(fc.uint8Array({ maxLength: 120 }).map(encodeBase64)),
    channelId: orJunk(hex(32)),
    txid: orJunk(hex(32)),
    transactionHex: orJunk(hex(80)),
    invoice: orJunk(fc.string()),
    description: orJunk(fc.string({ unit: 'binary' })),
    amountSat: amount,
    amountMsat: amount,
    expirySeconds: amount,
    isForced: orJunk(fc.boolean()),
    isConflicted: orJunk(fc.boolean()),
  });
  const method = fc.constantFrom(
    ...`start tick openSocket readSocket closeSocket approvePeer removePeer beginChainSync
      applyChainUpdate finishChainSync reportBroadcast releaseAnchorReserve createInvoice
      getPaymentHash startPayment checkChannelOpen negotiateChannel fundChannel abortChannelOpen
      closeChannel checkCloseRequest sendCloseRequest sendCloseAllRequest`.split(/\s+/),
  );

  const property = fc.property(method, orJunk(params), (methodName, parameters) => {
    assert.deepEqual(
      call(methodName, parameters).filter(({ type }) => type === 'fatal'),
      [],
    );
  });
  fc.assert(property, { seed: 3, numRuns: 1500 });
});

test('arbitrary text from the page gives a message or a WalletError', () => {
  const message = fc.record({
    type: fc.constantFrom('loaded', 'fatal', 'batch'),
    outputs: fc.jsonValue(),
    changes: fc.jsonValue(),
  });
  const property = fc.property(
    fc.oneof(fc.string(), fc.json(), message.map(JSON.stringify)),
    (text) => {
      try {
        assert.equal(typeof parseEngineMessage(text).type, 'string');
      } catch (error) {
        assert.equal(error.code, 'ENGINE_MESSAGE_INVALID', error);
      }
    },
  );
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('a corrupted byte on the wire costs the connection, and the payment still completes', async (t) => {
  let shouldCorrupt = false;
  const connectCorrupting = ({ onData, ...options }) =>
    connectTcp({
      ...options,
      onData(bytes) {
        if (shouldCorrupt) bytes[bytes.length - 1] ^= 1;
        shouldCorrupt = false;
        onData(bytes);
      },
    });
  const { wallet, peer, openChannel } = await createTestNetwork(t, {
    nodeOptions: { connectTcp: connectCorrupting },
  });
  await openChannel();

  shouldCorrupt = true;

  assert.equal((await wallet.pay(peer.createInvoice({ amountMsat: 1000 }))).status, 'succeeded');
});

test('a killed engine restarts by itself and finishes the payment', async (t) => {
  const launches = [];
  const startRecorded = (callbacks) => launches.push(callbacks) && startEngineInProcess(callbacks);
  const { wallet, peer, openChannel } = await createTestNetwork(t, {
    nodeOptions: { startEngine: startRecorded },
  });
  await openChannel();
  const request = peer.createInvoice({ amountMsat: 1_000_000, isHeld: true });
  await wallet.node.pay(request);

  launches[0].onExit();
  peer.settleInvoice(request.paymentHash);

  assert.equal((await wallet.waitForOutcome(request.paymentHash)).status, 'succeeded');
  assert.equal(launches.length, 2);
});

test('a peer whose messages keep crashing the engine loses its channel (LDK #5533, #3858, #5070)', async (t) => {
  let crashingNodeId = null;
  function startCrashing({ onMessage, onExit }) {
    const engine = startEngineInProcess({ onMessage, onExit });
    const fatal = () => ({
      type: 'fatal',
      error: { code: 'ENGINE_CRASHED', message: 'unreachable', details: {} },
      fault: { kind: 'peer', id: crashingNodeId },
    });
    const send = (text) =>
      crashingNodeId && text.includes('"readSocket"')
        ? onMessage(JSON.stringify(fatal()))
        : engine.send(text);
    return { ...engine, send };
  }
  const { wallet, peer, chain, acceptChannel } = await createTestNetwork(t, {
    nodeOptions: { startEngine: startCrashing },
  });
  const { id } = await acceptChannel({ pushSat: 50_000 });

  crashingNodeId = peer.nodeId;
  peer.setOnline(false);
  peer.setOnline(true);

  await waitUntil(
    () => chain.getMempoolTxids().length > 0 && wallet.node.getState().status === 'ready',
  );
  assert.equal(wallet.getChannel(id).closeReason, 'forcedByNode');
  assert.deepEqual(wallet.node.listPeers(), []);
});

test('arbitrary wire messages, onion messages among them, never crash the engine (LDK #4850)', async (t) => {
  let launchCount = 0;
  const startCounted = (callbacks) => ++launchCount && startEngineInProcess(callbacks);
  const { wallet, peer, acceptChannel } = await createTestNetwork(t, {
    nodeOptions: { startEngine: startCounted },
  });
  await acceptChannel();
  const { nodeId } = wallet.node.getState();
  // Channel, HTLC, gossip and onion message types of BOLT 1, 2, 4 and 7.
  const typeIds = fc.constantFrom(
    1,
    17,
    32,
    34,
    36,
    38,
    128,
    130,
    132,
    133,
    134,
    136,
    256,
    258,
    263,
    264,
    513,
  );
  const messages = fc.record({
    typeId: typeIds,
    payload: fc.uint8Array({ minLength: 32, maxLength: 1500, size: 'max' }),
  });

  for (const message of fc.sample(messages, { seed: 5, numRuns: 40 })) {
    await wallet.node.sync();
    peer.sendMessage({ nodeId, ...message });
  }

  await waitUntil(async () => {
    await wallet.node.sync();
    return wallet.node.listChannels()[0].isPeerConnected && peer.listChannels()[0].isUsable;
  });
  await peer.pay(await wallet.node.createInvoice({ amountMsat: 1000 }));
  assert.equal(launchCount, 1);
});
