import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useErrorText } from '../../providers/format.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { DetailsButton } from './details-button.js';
import { useSendFlow } from './send-flow-context.js';
import { StepScreen } from './step-screen.js';

const FINAL_BLOCKERS = {
  expired: { code: 'INVOICE_EXPIRED', icon: ClockAlert, color: 'destructive' },
  paid: { code: 'INVOICE_ALREADY_PAID', icon: Check, color: 'incoming' },
  inFlight: { code: 'PAYMENT_IN_PROGRESS', icon: Hourglass, color: 'lightning' },
};

export function isFinalBlocker(blocker) {
  return blocker in FINAL_BLOCKERS;
}

/** Takes the place of Review. `onRenew` asks a Lightning address for a new invoice. */
export function UnpayableInvoice({ blocker, invoice, onRenew }) {
  const { closeFlow } = useSendFlow();
  const { code, icon, color } = FINAL_BLOCKERS[blocker];
  const { title, message } = useErrorText({ code });
  const isExpired = blocker === 'expired';
  const footer = (
    <>
      <GlassButton label="Done" onPress={closeFlow} />
      {isExpired && onRenew && (
        <GlassButton label="Get a new invoice" variant="plain" onPress={onRenew} />
      )}
      {blocker === 'paid' && (
        <DetailsButton walletId={HOT_WALLET_ID} activityId={`payment:${invoice.paymentHash}`} />
      )}
    </>
  );
  return (
    <StepScreen footer={footer}>
      <StatusView
        icon={icon}
        color={color}
        title={title}
        message={isExpired ? `${message}\nNothing was sent.` : message}
      />
    </StepScreen>
  );
}
