import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState } from 'react';

import { useFormat } from '../../providers/format.js';
import { DetailRow } from '../common/detail-row.js';
import { Heading } from '../common/heading.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { ToggleRow } from '../common/toggle-row.js';
import { CostSummary } from '../fees/cost-summary.js';
import { FeePicker } from '../fees/fee-picker.js';
import { useFeeChoice } from '../fees/use-fee-choice.js';
import { useFeeQuotes, usePlan } from '../fees/use-plan.js';
import { GlassCard } from '../glass/glass-card.js';
import { ConfirmPlanButton } from '../send/confirm-plan-button.js';
import { OfflineNotice } from '../send/offline-notice.js';
import { useFormatWithFiat } from '../send/review-parts.js';

const METHOD_MESSAGES = {
  rbf: 'The same payment goes out again with a higher fee, and replaces the first.',
  cpfp: 'A small transaction to yourself pays the extra fee, so both confirm sooner.',
};

/** The fee picker of a boost. It offers only the rates within `limits`. */
export function BoostForm({ wallet, activityId, limits, confirmation }) {
  const { formatSats, formatCount } = useFormat();
  const formatWithFiat = useFormatWithFiat();
  const feeChoice = useFeeChoice({ minimumSatVb: limits.minFeeRateSatVb, defaultTierId: 'fast' });
  // Consent covers one reduction. A rate that takes more from the recipient asks again.
  const [acceptedReductionSat, setAcceptedReductionSat] = useState(0);
  const planAtRate = useCallback(
    (feeRateSatVb) => wallet.planBoost({ activityId, feeRateSatVb, allowAmountReduction: true }),
    [wallet, activityId],
  );
  const planResult = usePlan(planAtRate, feeChoice.feeRateSatVb);
  const getFeeSat = useFeeQuotes(planAtRate, feeChoice);
  const shownPlan = planResult.displayedValue;
  const reductionSat = shownPlan?.amountReductionSat ?? 0;
  const hasConsent = reductionSat <= acceptedReductionSat;
  const plan = hasConsent ? planResult.value : null;
  const evictedCount = shownPlan?.evictedActivityIds?.length ?? 0;

  async function confirmPlan() {
    const title = `Boost for ${formatSats(plan.additionalFeeSat)}`;
    await confirmation.confirmPlan({ wallet, plan, title });
    // If this form is still shown, signing failed, possibly because the coins have changed.
    planResult.reload();
  }

  const extraFeeText = shownPlan ? formatWithFiat(shownPlan.additionalFeeSat) : '—';
  const footer = (
    <>
      <CostSummary rows={[{ label: 'Extra fee', value: extraFeeText }]} />
      <OfflineNotice />
      {evictedCount > 0 && (
        <Notice
          accessible
          role="alert"
          icon={TriangleAlert}
          color="destructive"
          title={`This cancels ${formatCount(evictedCount, 'later payment')}`}
          message="What was paid from this payment’s change has to be sent again."
        />
      )}
      <ErrorNotice error={planResult.error ?? confirmation.error} />
      <ConfirmPlanButton
        walletId={wallet.id}
        plan={plan}
        isBusy={confirmation.isPending}
        onConfirm={confirmPlan}
      />
    </>
  );

  return (
    <Screen title="Boost" leading="close" footer={footer}>
      <Heading title="Confirm sooner" message={METHOD_MESSAGES[limits.method]} />
      <FeePicker feeChoice={feeChoice} getFeeSat={getFeeSat} />
      {reductionSat > 0 && (
        <GlassCard hasRows>
          <ToggleRow
            title="Take it from the payment"
            subtitle={`No other coin can pay the fee. The recipient gets ${formatSats(reductionSat)} less.`}
            isOn={hasConsent}
            onChange={(isOn) => setAcceptedReductionSat(isOn ? reductionSat : 0)}
          />
        </GlassCard>
      )}
      <BoostSummary limits={limits} plan={shownPlan} />
    </Screen>
  );
}

function BoostSummary({ limits, plan }) {
  const { formatSats, formatFeeRate, formatCount } = useFormat();
  const isChild = limits.method === 'cpfp';
  return (
    <Section hasDividers>
      <DetailRow label="Current rate" value={formatFeeRate(limits.currentFeeRateSatVb)} />
      <DetailRow
        label={isChild ? 'Package rate' : 'New rate'}
        value={plan ? formatFeeRate(isChild ? plan.packageFeeRateSatVb : plan.feeRateSatVb) : '—'}
      />
      {plan?.addedInputCount > 0 && (
        <DetailRow label="Added" value={formatCount(plan.addedInputCount, 'coin')} />
      )}
      {plan?.amountReductionSat > 0 && (
        <DetailRow label="Recipient gets" value={formatSats(plan.amountSat)} color="destructive" />
      )}
    </Section>
  );
}
