import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import {
  getCheckIntervalDays,
  getShortestDisputeDelayBlocks,
} from '../../core/lightning/reminders.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { Notice } from '../common/notice.js';
import { useSpending } from './use-spending.js';

/** How often the app must be opened, in days, or null while no channel needs watching. */
export function useCheckIntervalDays() {
  const delayBlocks = useSpending(({ channels }) => getShortestDisputeDelayBlocks(channels));
  return delayBlocks === null ? null : getCheckIntervalDays(delayBlocks);
}

/** Shown while a channel needs watching and no reminder can be delivered. */
export function ReminderNotice() {
  const { lightning } = useRuntime();
  const { system } = useServices();
  const permission = useSpending((state) => state.notificationPermission);
  const intervalDays = useCheckIntervalDays();
  if (intervalDays === null) return null;

  if (permission === 'denied') {
    return (
      <Notice
        icon={BellOff}
        color="destructive"
        title="Reminders are off"
        message={`Open Holdfast every ${intervalDays} days yourself, or allow notifications`}
        onPress={() => system.openSettings()}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon={Bell}
        color="lightning"
        title="Turn on reminders"
        message={`Holdfast must be opened every ${intervalDays} days`}
        onPress={() => lightning.requestNotificationPermission()}
      />
    );
  }
  return null;
}
