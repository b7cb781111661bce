import Clock from 'lucide-react-native/icons/clock';
import Loader from 'lucide-react-native/icons/loader';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';

import { CHANNEL_CONFIRMATION_COUNT } from '../../core/lightning/limits.js';
import { BLOCK_INTERVAL_MS } from '../../core/lightning/reminders.js';
import { formatDuration } from '../../lib/format.js';
import { useSpending } from './use-spending.js';

export function formatBlockDuration(blockCount) {
  return `about ${formatDuration(blockCount * BLOCK_INTERVAL_MS)}`;
}

/** `{ icon, color, title, detail }` of `channel`, such as 'Open' and 'peer online'. */
export function useChannelStatus(channel) {
  const isReady = useSpending(({ status, isChainSynced }) => status === 'ready' && isChainSynced);
  const blockHeight = useSpending((state) => state.blockHeight);

  if (channel.state === 'opening') {
    return { icon: Loader, color: 'onchain', title: 'Opening', detail: describeOpening(channel) };
  }
  if (channel.state === 'closing') {
    const detail = describeClosing(channel, blockHeight);
    return { icon: Clock, color: 'onchain', title: 'Closing', detail };
  }
  if (channel.isPeerConnected && isReady) {
    return { icon: Zap, color: 'lightning', title: 'Open', detail: 'peer online' };
  }
  const detail = isReady ? 'peer offline' : 'not connected';
  return { icon: ZapOff, color: 'muted', title: 'Open', detail };
}

function describeOpening({ confirmationCount, requiredConfirmationCount }) {
  const requiredCount = requiredConfirmationCount ?? CHANNEL_CONFIRMATION_COUNT;
  if (confirmationCount >= requiredCount) return 'waiting for the peer';
  return `${confirmationCount} of ${requiredCount} confirmations`;
}

function describeClosing(channel, blockHeight) {
  const { closeReason, closingTxid, closingSat, fundsAvailableAtHeight } = channel;
  if (closingTxid === null) {
    return closeReason === 'cooperative' ? 'waiting for the peer' : 'waiting to confirm';
  }
  if (closingSat === 0) return 'confirming in Savings';
  if (blockHeight !== null && fundsAvailableAtHeight > blockHeight) {
    return `${formatBlockDuration(fundsAvailableAtHeight - blockHeight)} left`;
  }
  return 'on its way to Savings';
}

/** The wallet's funds that `channel` still holds. */
export function getChannelBalanceSat(channel) {
  return channel.state === 'closing' ? channel.closingSat : channel.localSat;
}

/**
 * A force close is the only way out before the channel opens, while the peer stalls a close, and
 * when the network does not take the agreed transaction, so that Savings never sees it.
 */
export function canForceClose({ state, closeReason, closingTxid, closingSat }) {
  if (state !== 'closing') return true;
  return closeReason === 'cooperative' && (closingTxid === null || closingSat > 0);
}
