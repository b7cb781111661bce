import { useStore } from 'zustand';

import { DUST_LIMIT_SAT, MIN_FEE_RATE_SAT_VB } from '../../core/onchain/fees.js';
import { getMaxLightningAmountSat } from '../../core/payments/lightning-amounts.js';
import { getPayTermsRange } from '../../core/payments/lnurl-pay.js';
import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { usePlan } from '../fees/use-plan.js';
import { useSendFlow } from './send-flow-context.js';
import { isAwaitingCoins, useSendPlanner } from './use-send-planner.js';

// Both hooks return `{ amountSat, maxSat, maxChanges, warning, isValid }`, where `maxChanges` is
// what Max sets in the draft. An amount above the balance is valid, with a warning: Review can
// still offer a lower fee, another wallet or Transfer to spending.

export function useLightningAmountRules(draft) {
  const { formatSats } = useFormat();
  const canSendSat = useStore(useRuntime().lightning.store, (state) => state.canSendSat);
  const { minAmountSat, maxAmountSat } = draft.payTerms
    ? getPayTermsRange(draft.payTerms)
    : { minAmountSat: 1, maxAmountSat: Infinity };
  const amountSat = draft.amountSat ?? 0;
  const maxSat = Math.min(maxAmountSat, getMaxLightningAmountSat(canSendSat));

  function getWarning() {
    if (amountSat === 0) return null;
    if (amountSat < minAmountSat)
      return `This recipient takes at least ${formatSats(minAmountSat)}`;
    if (amountSat > maxAmountSat) return `This recipient takes at most ${formatSats(maxAmountSat)}`;
    return amountSat > canSendSat ? `Spending can send ${formatSats(canSendSat)}` : null;
  }

  return {
    amountSat,
    maxSat,
    maxChanges: { amountSat: maxSat, isMax: false },
    warning: getWarning(),
    isValid: amountSat >= minAmountSat && amountSat <= maxAmountSat,
  };
}

export function useOnchainAmountRules(draft) {
  const { formatSats } = useFormat();
  const { feeChoice } = useSendFlow();
  // Until the user picks coins, the maximum is that of all of them.
  const maxDraft = isAwaitingCoins(draft) ? { ...draft, autopilotStrategy: 'largest' } : draft;
  const planner = useSendPlanner(maxDraft, { isMax: true });
  const { displayedValue: maxPlan, error } = usePlan(
    planner,
    feeChoice.feeRateSatVb ?? MIN_FEE_RATE_SAT_VB,
  );
  const maxSat = maxPlan?.amountSat ?? 0;
  const amountSat = draft.isMax ? maxSat : (draft.amountSat ?? 0);

  function getWarning() {
    if (amountSat === 0) return null;
    if (amountSat < DUST_LIMIT_SAT) return `The minimum is ${formatSats(DUST_LIMIT_SAT)}`;
    const isShort = maxPlan ? amountSat > maxSat : error?.code === 'INSUFFICIENT_FUNDS';
    return isShort ? 'Not enough funds for amount plus fee' : null;
  }

  return {
    amountSat,
    maxSat,
    maxChanges: { amountSat: maxSat, isMax: true, preferredLayer: 'onchain' },
    warning: getWarning(),
    isValid: amountSat >= DUST_LIMIT_SAT,
  };
}
