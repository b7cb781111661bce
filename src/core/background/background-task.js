import { checkChannelsOnchain } from '../lightning/channel-watch.js';

const NODE_RUN_DURATION_MS = 15_000;

/**
 * The work of the system's periodic background task. Where the engine's WebView is still alive,
 * the node runs for `nodeRunDurationMs`. A channel close that the node has not seen is announced.
 */
export async function runBackgroundTask(
  application,
  { nodeRunDurationMs = NODE_RUN_DURATION_MS } = {},
) {
  await application.start();
  const { runtime } = application.store.getState();
  if (!runtime) return;
  const { chain, hotWallet, lightning, widgets } = runtime;

  await chain.refresh();
  if (chain.store.getState().status !== 'online') return;

  const { status, channels } = lightning.store.getState();
  if (status === 'ready' && channels.length > 0) {
    // Not awaited: a suspended WebView never answers, and peers deliver payments after the sync.
    lightning.refresh();
    await new Promise((resolve) => setTimeout(resolve, nodeRunDurationMs));
  }
  await announceClosedChannels(application.services, chain.client);
  await hotWallet.sync();
  await widgets.refresh();
}

async function announceClosedChannels({ database, notifications }, chainClient) {
  const closedChannels = await checkChannelsOnchain({ database, chainClient });
  if (closedChannels.length === 0) return;
  await notifications.present({
    id: 'channel-closed',
    title: 'Open Holdfast now',
    body: 'A Spending channel was closed. Holdfast needs to run to secure its balance.',
  });
}
