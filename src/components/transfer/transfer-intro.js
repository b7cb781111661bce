import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Zap from 'lucide-react-native/icons/zap';

import { getCheckIntervalDays } from '../../core/lightning/reminders.js';
import { Heading } from '../common/heading.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { FactList } from '../spending/fact-list.js';

const FACTS = [
  {
    icon: Zap,
    color: 'lightning',
    title: 'Instant, with tiny fees',
    message: 'A transfer opens a channel with a peer on Lightning. Only you can spend your side.',
  },
  {
    icon: CalendarCheck,
    color: 'lightning',
    title: `Open Holdfast every ${getCheckIntervalDays()} days`,
    message: 'That gives it time to stop a peer that tries to cheat. It can remind you.',
  },
  {
    icon: LifeBuoy,
    color: 'lightning',
    title: 'If you lose this phone',
    message:
      'Your 12 words bring Spending back, but only in Holdfast and only if the peer can be reached. Keep what you can’t afford to lose in Savings.',
  },
];

/** What the user has to know before the first channel. */
export function TransferIntro({ onContinue }) {
  return (
    <Screen leading="close" footer={<GlassButton label="Continue" onPress={onContinue} />}>
      <Heading title="Before you transfer" />
      <FactList facts={FACTS} />
    </Screen>
  );
}
