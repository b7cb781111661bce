import { waitUntil } from '../wait-until.js';
import { createChannel } from './gossip-fixtures.js';
import { createGossipPeer } from './gossip-peer.js';
import { createTestNetwork } from './test-network.js';

const AMOUNT_MSAT = 5_000_000;
const SYNC_TIMEOUT_MS = 180_000;

/**
 * A test network of wallet – peer – payee, where the second channel is in no invoice and only
 * `gossipPeer` announces it, among `otherChannels`.
 */
export async function createGossipNetwork(testContext, { otherChannels = [], nodeOptions } = {}) {
  const network = await createTestNetwork(testContext, { nodeOptions });
  const { peer, wallet } = network;
  const payee = await network.addPeer();
  await network.openChannel();
  await network.linkPeers(peer, payee);
  const hint = payee.listRouteHints()[0];
  const payeeChannel = createChannel({
    channelId: hint.shortChannelId,
    nodeIds: [peer.nodeId, payee.nodeId],
  });
  const gossipPeer = await createGossipPeer({ channels: [payeeChannel, ...otherChannels] });
  testContext.after(gossipPeer.stop);

  const createInvoice = () => payee.createInvoice({ amountMsat: AMOUNT_MSAT, routeHints: [] });
  const getStoredSyncSeconds = async () => {
    const row = await wallet.routingDatabase.get('routing:manifest');
    const syncTimes = row ? JSON.parse(JSON.parse(row).data.content).syncTimes : [];
    return new Map(syncTimes).get(gossipPeer.address.nodeId) ?? 0;
  };
  return {
    ...network,
    gossipPeer,
    payeeChannel,
    payee,
    payPayee: () => wallet.pay({ invoice: createInvoice().invoice }),
    /** Runs `action`, and waits until a later sync with `gossipPeer` is stored. */
    async waitForStoredSync(action = () => wallet.node.approvePeer(gossipPeer.address)) {
      const earlierSeconds = await getStoredSyncSeconds();
      await action();
      await waitUntil(async () => (await getStoredSyncSeconds()) > earlierSeconds, {
        timeoutMs: SYNC_TIMEOUT_MS,
      });
    },
  };
}
