import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';

const APPEARANCES_BY_STATUS = {
  unpaid: { icon: ShoppingBag, title: 'Review and pay', message: 'Not paid yet' },
  sending: { icon: Clock, title: 'Payment on its way', message: 'No need to pay again' },
  paid: { icon: Check, color: 'incoming', title: 'Order paid', message: 'The shop delivers it' },
  expired: { icon: TimerOff, title: 'Order expired', message: 'Check out again for a new price' },
  refunded: { icon: Undo2, title: 'Order refunded', message: 'The shop has the details' },
};

/** The state of the order. While it is unpaid, the bar leads back to Review. */
export function OrderBar({ order, status, onReview }) {
  const { formatSats } = useFormat();
  const { message, ...appearance } = APPEARANCES_BY_STATUS[status];
  return (
    <Notice
      {...appearance}
      message={`${formatSats(order.amountSat)} · ${message}`}
      aria-live="polite"
      onPress={status === 'unpaid' ? onReview : undefined}
    />
  );
}
