import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  choosePaymentMethod,
  getDraftAmountSat,
  getLightningBlocker,
} from '../../core/payments/payment-method.js';
import { useRuntime } from '../../providers/application.js';
import { useNow } from '../../providers/use-now.js';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** Why Lightning cannot pay `amountSat` to `invoice` right now, or null. See getLightningBlocker. */
export function useLightningBlocker({ invoice, amountSat }) {
  const { lightning, payments } = useRuntime();
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const { paymentStatus, ...lightningState } = useStore(
    lightning.store,
    useShallow(({ status, canSendSat }) => ({
      status,
      canSendSat,
      paymentStatus: invoice && payments.getPaymentStatus(invoice.paymentHash),
    })),
  );
  return getLightningBlocker({ invoice, amountSat, paymentStatus, lightningState, nowMs });
}

/** `{ layer, fallbackReason, lightningBlocker, amountSat }` for `draft`, kept current. */
export function usePaymentMethod(draft) {
  const lightningBlocker = useLightningBlocker({
    invoice: draft.request.invoice,
    amountSat: getDraftAmountSat(draft, 'lightning'),
  });
  const method = choosePaymentMethod(draft, lightningBlocker);
  return { ...method, lightningBlocker, amountSat: getDraftAmountSat(draft, method.layer) };
}
