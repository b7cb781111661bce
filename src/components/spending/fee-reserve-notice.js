import Anchor from 'lucide-react-native/icons/anchor';
import Clock from 'lucide-react-native/icons/clock';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { buildRequestText } from '../../core/receive/request-text.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';
import { useOpenPayment } from '../send/use-open-payment.js';
import { useSpending } from './use-spending.js';

/** Offers to fund the fee reserve, without which an approved peer's anchor channel is refused. */
export function FeeReserveNotice() {
  const openPayment = useOpenPayment();
  const { formatSats } = useFormat();
  const { address, shortfallSat, isConfirming } = useSpending((state) => state.feeReserve);
  const isExpectingChannel = useSpending(
    ({ status, approvedPeers }) => status === 'ready' && approvedPeers.length > 0,
  );
  if (!isExpectingChannel || shortfallSat === 0) return null;

  if (isConfirming) {
    return (
      <Notice
        icon={Clock}
        color="onchain"
        title="Fee reserve is confirming"
        message="Your peer can open its channel after that."
      />
    );
  }
  const { text } = buildRequestText({ address, amountSat: shortfallSat, note: 'Fee reserve' });
  return (
    <Notice
      icon={Anchor}
      color="onchain"
      title="Add a fee reserve"
      message={`Most peers’ channels need ${formatSats(shortfallSat)} from Savings set aside. They stay yours.`}
      onPress={() => openPayment({ text, walletId: HOT_WALLET_ID })}
    />
  );
}
