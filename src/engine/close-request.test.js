import assert from 'node:assert/strict';
import test from 'node:test';

import { bytesToHex } from '@noble/hashes/utils.js';

import { createMemoryDatabase } from '../../dev/fakes/database.js';
import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { waitUntil } from '../../dev/wait-until.js';
import { createChannelClosing } from './channel-closing.js';

const REESTABLISH_MESSAGE_TYPE = 136;
const ERROR_MESSAGE_TYPE = 17;

test('a close request starts with the channel_reestablish on which LND closes', () => {
  const messages = [];
  const sockets = {
    isConnected: () => true,
    sendMessage: (nodeId, typeId, payload) => messages.push({ typeId, hex: bytesToHex(payload) }),
  };
  const channelId = 'ab'.repeat(32);

  createChannelClosing({ sockets }).sendCloseRequest({ nodeId: '02'.repeat(33), channelId });

  const typeIds = messages.map(({ typeId }) => typeId);
  assert.deepEqual(typeIds, [REESTABLISH_MESSAGE_TYPE, ERROR_MESSAGE_TYPE]);
  assert.match(messages[0].hex, new RegExp(`^${channelId}0{96}0[23][0-9a-f]{64}$`));
});

test('a dropped close request leaves a newer channel with that peer open', async (t) => {
  const { wallet, peer, openChannel } = await createTestNetwork(t);
  const lostChannel = await openChannel();
  await wallet.start({ database: createMemoryDatabase() });
  await wallet.node.requestChannelClose({ peer: peer.address, channelId: lostChannel.id });
  await waitUntil(() => peer.listChannels().length === 0);
  const { id } = await openChannel();

  peer.setOnline(false);
  peer.setOnline(true);
  await waitUntil(() => peer.listChannels()[0]?.isUsable);

  const payment = await wallet.pay(peer.createInvoice({ amountMsat: 1_000_000 }));
  assert.equal(payment.status, 'succeeded');
  assert.equal(wallet.getChannel(id).state, 'open');
});
