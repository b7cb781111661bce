import * as ldk from 'lightningdevkit';

import { listLiveChannels } from './channel-details.js';

export const MAX_RECENT_PAYMENT_COUNT = 16;

/**
 * The manager remembers a sent payment for eight timer ticks and is stored at every commit, so a
 * burst of payments would slow each later one. An extra tick after a payment ages them sooner.
 * It is the payment rows, not this memory, that refuse a second payment of an invoice.
 */
export function createPaymentHistoryLimit({ manager }) {
  // The timer also ends slow openings, closings, reconnections and partly received payments.
  const isIdle = ({ isOpen, isUsable, htlcs }) => isOpen && isUsable && htlcs.length === 0;

  return {
    handleEvent(event) {
      if (!(event instanceof ldk.Event_PaymentPathSuccessful)) return;
      if (manager.list_recent_payments().length <= MAX_RECENT_PAYMENT_COUNT) return;
      if (listLiveChannels(manager).every(isIdle)) manager.timer_tick_occurred();
    },
  };
}
