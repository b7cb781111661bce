import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import { ReminderNotice } from '../spending/reminder-notice.js';
import { useChannel } from '../spending/use-spending.js';
import { ChannelProgress } from './channel-progress.js';

const STATUSES = {
  opening: {
    icon: Clock,
    color: 'onchain',
    title: 'On its way',
    message: 'You can spend it once the transfer confirms. Holdfast can be closed meanwhile.',
  },
  open: {
    icon: Check,
    color: 'incoming',
    title: 'Ready to spend',
    message: 'Your payments are now instant.',
  },
};
const CLOSED_STATUS = {
  icon: CircleAlert,
  color: 'destructive',
  title: 'The channel closed',
  message: 'Its funds return to Savings, less network fees.',
};

export function TransferStatusScreen() {
  const channel = useChannel(useLocalSearchParams().channelId);
  return (
    <ChannelProgress
      status={STATUSES[channel?.state] ?? CLOSED_STATUS}
      channels={channel ? [channel] : []}
    >
      <ReminderNotice />
    </ChannelProgress>
  );
}
