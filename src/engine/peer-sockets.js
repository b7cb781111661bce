import { bytesToHex, concatBytes, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

/**
 * LDK's PeerManager over numbered sockets. `onWrite(socketId, bytes)` and `onClose(socketId)`
 * are its outputs. Onion messages are ignored: parsing them can panic (LDK #4850, #3747, #3750).
 */
export function createPeerSockets({
  manager,
  routingHandler,
  nodeSigner,
  logger,
  nowSeconds,
  onWrite,
  onClose,
}) {
  const sockets = new Map();
  const connectedNodeIds = new Set();
  const customMessages = [];
  const ignoringHandler = ldk.IgnoringMessageHandler.constructor_new();
  const customHandler = createCustomMessageHandler({ connectedNodeIds, customMessages });
  const peerManager = ldk.PeerManager.constructor_new(
    manager.as_ChannelMessageHandler(),
    routingHandler,
    ignoringHandler.as_OnionMessageHandler(),
    customHandler,
    nowSeconds,
    randomBytes(32),
    logger,
    nodeSigner,
  );

  function addSocket(socketId, nodeId) {
    const socket = { nodeId, chunks: [], isClosed: false };
    socket.descriptor = ldk.SocketDescriptor.new_impl({
      send_data(data) {
        socket.chunks.push(data);
        return data.length;
      },
      disconnect_socket() {
        socket.isClosed = true;
      },
      eq: (other) => other.hash() === BigInt(socketId),
      hash: () => BigInt(socketId),
    });
    sockets.set(socketId, socket);
    return socket;
  }

  return {
    isConnected: (nodeId) => connectedNodeIds.has(nodeId),
    /** The outgoing sockets whose handshake is complete. */
    listEstablishedSocketIds: () =>
      [...sockets].filter(([, { nodeId }]) => connectedNodeIds.has(nodeId)).map(([id]) => id),
    /** The peer of an outgoing socket, or null. */
    getNodeId: (socketId) => sockets.get(socketId)?.nodeId ?? null,
    /** Starts the handshake: as the initiator towards `nodeId`, or as the responder without it. */
    openSocket(socketId, nodeId) {
      const socket = addSocket(socketId, nodeId);
      const address = ldk.Option_SocketAddressZ.constructor_none();
      const result = nodeId
        ? peerManager.new_outbound_connection(hexToBytes(nodeId), socket.descriptor, address)
        : peerManager.new_inbound_connection(socket.descriptor, address);
      if (!result.is_ok()) socket.isClosed = true;
      else if (nodeId) socket.chunks.push(result.res);
    },
    readSocket(socketId, bytes) {
      const socket = sockets.get(socketId);
      if (!socket || socket.isClosed) return;
      if (!peerManager.read_event(socket.descriptor, bytes).is_ok()) socket.isClosed = true;
    },
    closeSocket(socketId) {
      const socket = sockets.get(socketId);
      if (!socket) return;
      peerManager.socket_disconnected(socket.descriptor);
      sockets.delete(socketId);
    },
    /** Queues a wire message that LDK has no call for. */
    sendMessage(nodeId, typeId, payload) {
      customMessages.push({ nodeId, typeId, payload });
    },
    processEvents: () => peerManager.process_events(),
    tick: () => peerManager.timer_tick_occurred(),
    /** Ends a step with one write per socket. */
    flush() {
      for (const [socketId, socket] of sockets) {
        const bytes = concatBytes(...socket.chunks.splice(0));
        if (bytes.length > 0) onWrite(socketId, bytes);
        if (!socket.isClosed) continue;
        sockets.delete(socketId);
        onClose(socketId);
      }
    },
  };
}

function createCustomMessageHandler({ connectedNodeIds, customMessages }) {
  // LDK holds only a weak reference to a JavaScript implementation, until it has serialized it.
  let sentTypes = [];
  return ldk.CustomMessageHandler.new_impl(
    {
      get_and_clear_pending_msg() {
        const messages = customMessages.splice(0);
        sentTypes = messages.map(({ typeId, payload }) =>
          ldk.Type.new_impl({
            type_id: () => typeId,
            debug_str: () => `message ${typeId}`,
            write: () => payload,
          }),
        );
        return messages.map(({ nodeId }, index) =>
          ldk.TwoTuple_PublicKeyTypeZ.constructor_new(hexToBytes(nodeId), sentTypes[index]),
        );
      },
      peer_connected(nodeId) {
        connectedNodeIds.add(bytesToHex(nodeId));
        return ldk.Result_NoneNoneZ.constructor_ok();
      },
      peer_disconnected(nodeId) {
        connectedNodeIds.delete(bytesToHex(nodeId));
      },
      handle_custom_message: () => ldk.Result_NoneLightningErrorZ.constructor_ok(),
      provided_node_features: () => ldk.NodeFeatures.constructor_empty(),
      provided_init_features: () => ldk.InitFeatures.constructor_empty(),
    },
    {
      read: () =>
        ldk.Result_COption_TypeZDecodeErrorZ.constructor_ok(ldk.Option_TypeZ.constructor_none()),
    },
  );
}
