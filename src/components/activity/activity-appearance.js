import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Rocket from 'lucide-react-native/icons/rocket';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

const TRANSFER_TITLES = { toSpending: 'Transfer to spending', toSavings: 'Moved to savings' };
const KIND_TITLES = { cpfp: 'Boost fee', selfTransfer: 'Sent to yourself' };

/**
 * How an activity is shown. A transfer moves nothing in or out, so its amount has no sign; a
 * transaction that only cost its fee shows that fee.
 */
export function getActivityAppearance(activity, transferDirection) {
  const isFeeOnly = activity.kind in KIND_TITLES;
  const isVoid = activity.status === 'failed' || activity.status === 'replaced';
  const isReceived = activity.direction === 'in' && !transferDirection;
  const settledColor = isReceived ? 'incoming' : 'foreground';
  return {
    title: getTitle(activity, transferDirection),
    icon: getIcon(activity, transferDirection),
    iconColor: isVoid ? 'muted' : activity.layer,
    amountSat: isFeeOnly ? activity.feeSat : activity.amountSat,
    amountDirection: transferDirection ? undefined : activity.direction,
    amountColor: activity.status === 'confirmed' ? settledColor : 'muted',
    isVoid,
  };
}

function getTitle({ kind, direction, status }, transferDirection) {
  const specialTitle = TRANSFER_TITLES[transferDirection] ?? KIND_TITLES[kind];
  if (specialTitle) return specialTitle;
  if (status === 'confirmed') return direction === 'in' ? 'Received' : 'Sent';
  if (status === 'pending') return direction === 'in' ? 'Receiving' : 'Sending';
  return direction === 'in' ? 'Incoming payment' : 'Payment';
}

function getIcon({ status, kind, layer }, transferDirection) {
  if (status === 'failed') return X;
  if (status === 'replaced') return Repeat;
  if (status === 'pending') return Clock;
  if (transferDirection) return ArrowLeftRight;
  if (kind === 'cpfp') return Rocket;
  return layer === 'lightning' ? Zap : Bitcoin;
}
