import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import { getChannelBalanceSat } from '../spending/channel-status.js';
import { useSpending } from '../spending/use-spending.js';
import { ChannelProgress } from './channel-progress.js';

const PENDING_STATUS = {
  icon: Clock,
  color: 'onchain',
  title: 'Moving to Savings',
  message: 'It stays in your total on the way. Spending shows how long is left.',
};
const ARRIVED_STATUS = {
  icon: Check,
  color: 'incoming',
  title: 'Moved to Savings',
  message: 'You can send it once it confirms.',
};

export function CloseStatusScreen() {
  const channelIds = (useLocalSearchParams().channelIds ?? '').split(',');
  const channels = useSpending((state) => state.channels).filter(
    (channel) => channelIds.includes(channel.id) && getChannelBalanceSat(channel) > 0,
  );
  const status = channels.length > 0 ? PENDING_STATUS : ARRIVED_STATUS;
  return <ChannelProgress status={status} channels={channels} />;
}
