import { useRouter } from 'expo-router';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Coins from 'lucide-react-native/icons/coins';
import { StyleSheet } from 'react-native';

import { useOnchainWallet } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { AddressText } from '../common/address-text.js';
import { AmountDisplay } from '../common/amount-display.js';
import { DetailRow } from '../common/detail-row.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Section } from '../common/section.js';
import { CostSummary } from '../fees/cost-summary.js';
import { FeePicker } from '../fees/fee-picker.js';
import { useFeeQuotes, usePlan } from '../fees/use-plan.js';
import { GlassButton } from '../glass/glass-button.js';
import { ConfirmPlanButton } from './confirm-plan-button.js';
import { OfflineNotice } from './offline-notice.js';
import { RecipientCard, RepeatNotice, SourceNotice, useFormatWithFiat } from './review-parts.js';
import { useSendFlow } from './send-flow-context.js';
import { useSourceChoice } from './source-screen.js';
import { StepScreen } from './step-screen.js';
import { isAwaitingCoins, useSendPlanner } from './use-send-planner.js';

const FALLBACK_MESSAGES = {
  expired: 'The Lightning invoice in this request has expired.',
  balance: 'Spending can’t cover this amount.',
  unavailable: 'Spending isn’t available right now.',
  invalid: 'The Lightning part of this request can’t be used.',
};

/** Review of an on-chain payment. Every figure comes from the plan that is then signed. */
export function OnchainReview({ draft, amountSat, fallbackReason }) {
  const router = useRouter();
  const { formatCount, formatSats } = useFormat();
  const formatWithFiat = useFormatWithFiat();
  const { feeChoice, confirmation } = useSendFlow();
  const { request, walletId, isMax, autopilotStrategy, selectedOutpoints } = draft;
  const wallet = useOnchainWallet(walletId);
  const source = useSourceChoice(draft, 'onchain');
  const planner = useSendPlanner(draft, { amountSat, isMax });
  const {
    value: plan,
    displayedValue: shownPlan,
    error,
  } = usePlan(planner, feeChoice.feeRateSatVb);
  const getFeeSat = useFeeQuotes(planner, feeChoice);
  const note = request.note ?? request.invoice?.description;
  const openCoins = () => router.navigate('/send/coins');

  function describeCoins() {
    if (isAwaitingCoins(draft)) return 'None chosen';
    if (autopilotStrategy === null)
      return `${formatCount(selectedOutpoints.length, 'coin')} · Manual`;
    return shownPlan ? `${formatCount(shownPlan.inputs.length, 'coin')} · Autopilot` : 'Autopilot';
  }

  function confirmPlan() {
    confirmation.confirmPlan({ wallet, plan, note, title: `Send ${formatSats(plan.amountSat)}` });
  }

  const footer = (
    <>
      {!error && (
        <CostSummary
          rows={[
            { label: 'Fee', value: shownPlan ? formatWithFiat(shownPlan.feeSat) : '—' },
            { label: 'Total', value: shownPlan ? formatSats(shownPlan.totalSat) : '—' },
          ]}
        />
      )}
      <OfflineNotice />
      <ErrorNotice error={error ?? confirmation.error} />
      {isAwaitingCoins(draft) ? (
        <GlassButton label="Choose coins" icon={Coins} onPress={openCoins} />
      ) : (
        <ConfirmPlanButton
          walletId={walletId}
          plan={plan}
          isBusy={confirmation.isPending}
          onConfirm={confirmPlan}
        />
      )}
    </>
  );

  return (
    <StepScreen title="Review" footer={footer} contentStyle={styles.content}>
      <AmountDisplay label="Amount" amountSat={shownPlan?.amountSat ?? amountSat} />
      <SourceNotice source={draft.source} />
      <RepeatNotice draft={draft} />
      <RecipientCard note={note}>
        <AddressText address={shownPlan?.recipientAddress ?? request.address} />
      </RecipientCard>
      {!!fallbackReason && (
        <Notice
          accessible
          icon={Bitcoin}
          color="onchain"
          title="Paying on-chain"
          message={FALLBACK_MESSAGES[fallbackReason]}
        />
      )}
      <FeePicker feeChoice={feeChoice} getFeeSat={getFeeSat} />
      <Section hasDividers>
        {source.openChoice && (
          <DetailRow label="From" value={source.name} onPress={source.openChoice} />
        )}
        <DetailRow label="Coins" value={describeCoins()} onPress={openCoins} />
      </Section>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: 14, paddingTop: 0 } });
