import { LightningReview } from './lightning-review.js';
import { OnchainReview } from './onchain-review.js';
import { useDraft } from './send-flow-context.js';
import { usePaymentMethod } from './use-payment-method.js';

export function ReviewScreen() {
  const draft = useDraft();
  const { layer, fallbackReason, amountSat } = usePaymentMethod(draft);
  return layer === 'lightning' ? (
    <LightningReview draft={draft} amountSat={amountSat} />
  ) : (
    <OnchainReview draft={draft} amountSat={amountSat} fallbackReason={fallbackReason} />
  );
}
