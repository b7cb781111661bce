import { useCallback, useSyncExternalStore } from 'react';

import {
  choosePaymentMethod,
  getDraftAmountSat,
  getLightningBlocker,
} from '../../core/payments/payment-method.js';
import { useRuntime, useServices } from '../../providers/application.js';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** Why Lightning cannot pay `amountSat` to `invoice` right now, or null. See getLightningBlocker. */
export function useLightningBlocker({ invoice, amountSat }) {
  const { clock } = useServices();
  const { lightning, payments } = useRuntime();
  const hasInvoice = invoice !== null;

  const subscribe = useCallback(
    (onChange) => {
      const timer = hasInvoice ? setInterval(onChange, EXPIRY_CHECK_INTERVAL_MS) : undefined;
      const unsubscribe = lightning.store.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lightning, hasInvoice],
  );

  return useSyncExternalStore(subscribe, () =>
    getLightningBlocker({
      invoice,
      amountSat,
      paymentStatus: invoice && payments.getPaymentStatus(invoice.paymentHash),
      lightningState: lightning.store.getState(),
      nowMs: clock.now(),
    }),
  );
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
