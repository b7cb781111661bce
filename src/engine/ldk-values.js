import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

/** The value of an LDK `Option`, or null. */
export function readOption(option) {
  return option.some ?? null;
}

/** The number in an LDK `Option` of an integer, or null. */
export function readNumberOption(option) {
  return option.some === undefined ? null : Number(option.some);
}

/** An absent optional struct arrives as a wrapper around a null pointer. */
export function isPresent(struct) {
  return struct.ptr !== 0n;
}

/** The value of a `Result` that can fail only through a fault of the engine. */
export function unwrapResult(result, operationName) {
  if (!result.is_ok()) throw new Error(`${operationName} failed`);
  return result.res;
}

/** LDK holds txids in internal byte order; the wallet writes them reversed, as explorers do. */
export function encodeTxid(bytes) {
  return bytesToHex(bytes.slice().reverse());
}

export function decodeTxid(txid) {
  return hexToBytes(txid).reverse();
}

export function readOutpoint(outpoint) {
  return { txid: encodeTxid(outpoint.get_txid()), vout: outpoint.get_index() };
}

export function formatOutpoint({ txid, vout }) {
  return `${txid}:${vout}`;
}

export function encodeChannelId(channelId) {
  return bytesToHex(channelId.get_a());
}

export function decodeChannelId(channelId) {
  return ldk.ChannelId.constructor_from_bytes(hexToBytes(channelId));
}

export function getPeerNodeId(channelDetails) {
  return bytesToHex(channelDetails.get_counterparty().get_node_id());
}

export function getLdkNetwork(network) {
  return network === 'mainnet' ? ldk.Network.LDKNetwork_Bitcoin : ldk.Network.LDKNetwork_Regtest;
}

/**
 * An `EventHandler` that only collects. An exception inside an LDK callback is fatal to the
 * instance, so events are handled after the call that raised them has returned.
 */
export function createEventCollector() {
  const events = [];
  const handler = ldk.EventHandler.new_impl({
    handle_event(event) {
      events.push(event);
      return ldk.Result_NoneReplayEventZ.constructor_ok();
    },
  });
  return { handler, takeEvents: () => events.splice(0) };
}
