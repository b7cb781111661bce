import { readSummary } from './summary.js';

/**
 * Finds the channels that were closed on-chain since the node last ran, as
 * `[{ channelId, closingTxid }]`. It needs neither the node nor a key, so a background task can
 * call it with the phone locked. `database` is the wallet's main database.
 */
export async function checkChannelsOnchain({ database, chainClient }) {
  const { channels } = await readSummary(database);
  const closedChannels = [];
  for (const channel of channels.filter(({ state }) => state !== 'closed')) {
    const spend = await chainClient.getOutputSpend({
      txid: channel.fundingTxid,
      vout: channel.fundingVout,
      script: channel.fundingScript,
    });
    if (spend && spend.txid !== channel.closingTxid) {
      closedChannels.push({ channelId: channel.id, closingTxid: spend.txid });
    }
  }
  return closedChannels;
}
