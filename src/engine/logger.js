import * as ldk from 'lightningdevkit';

const OUTDATED_CHANNEL_PATTERN = /^We have fallen behind[^]* on channel ([0-9a-f]{64})/;
const PEER_MESSAGE_PATTERN = /^Got (?:Err|warning) message from ([0-9a-f]{66}): ([^]*)$/;

/**
 * LDK's `Logger`. It writes nothing, since the lines hold amounts and peers. It reads the two
 * facts that LDK reports nowhere else: why a peer refuses a channel, and which channel a peer
 * has proved to be outdated (the line that precedes a deliberate panic).
 */
export function createLogger({ onOutdatedChannel }) {
  let onPeerMessage = null;
  return {
    ldkLogger: ldk.Logger.new_impl({
      log(record) {
        const level = record.get_level();
        if (level === ldk.Level.LDKLevel_Error) {
          const match = OUTDATED_CHANNEL_PATTERN.exec(record.get_args());
          if (match) onOutdatedChannel(match[1]);
        } else if (onPeerMessage && level === ldk.Level.LDKLevel_Debug) {
          const match = PEER_MESSAGE_PATTERN.exec(record.get_args());
          if (match) onPeerMessage({ nodeId: match[1], text: match[2] });
        }
      },
    }),
    /** Reading a line is slow, so `listener` is null unless a channel is being negotiated. */
    setPeerMessageListener(listener) {
      onPeerMessage = listener;
    },
  };
}
