import { Redirect, useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DUST_LIMIT_SAT, MIN_FEE_RATE_SAT_VB } from '../../core/onchain/fees.js';
import { getMaxLightningAmountSat } from '../../core/payments/lightning-amounts.js';
import { getEndpointName } from '../../core/payments/lnurl.js';
import { getPayTermsRange } from '../../core/payments/lnurl-pay.js';
import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { AmountEntry } from '../common/amount-entry.js';
import { Chip } from '../common/chip.js';
import { ErrorState, StatusView } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { usePlan } from '../fees/use-plan.js';
import { GlassButton } from '../glass/glass-button.js';
import { abbreviateRecipient, LAYER_ICONS } from './request-description.js';
import { useDraft, useSendFlow } from './send-flow-context.js';
import { useSourceChoice } from './source-screen.js';
import { StepScreen } from './step-screen.js';
import { useAsyncResult } from './use-async-result.js';
import { usePaymentMethod } from './use-payment-method.js';
import { isAwaitingCoins, useSendPlanner } from './use-send-planner.js';

/** Asks for the amount when the request names none. */
export function AmountScreen() {
  const draft = useDraft();
  const { layer } = usePaymentMethod(draft);
  if (layer === 'onchain') return <OnchainAmountForm draft={draft} />;
  if (draft.request.lnurlEndpoint && !draft.payTerms) return <PayTermsLoader draft={draft} />;
  return <LightningAmountForm draft={draft} />;
}

function PayTermsLoader({ draft: { request } }) {
  const { payments } = useRuntime();
  const load = useMemo(
    () => () => payments.fetchPayTerms(request.lnurlEndpoint),
    [payments, request],
  );
  const { value: payTerms, error, reload } = useAsyncResult(load);

  useEffect(() => {
    if (!payTerms) return;
    const { minAmountSat, maxAmountSat } = getPayTermsRange(payTerms);
    payments.updateDraft({
      payTerms,
      ...(minAmountSat === maxAmountSat && { amountSat: minAmountSat }),
    });
  }, [payments, payTerms]);

  return (
    <StepScreen title="Send" footer={error && <GlassButton label="Try again" onPress={reload} />}>
      {error ? (
        <ErrorState error={error} />
      ) : (
        <StatusView isBusy title="Looking up" message={getEndpointName(request.lnurlEndpoint)} />
      )}
    </StepScreen>
  );
}

function LightningAmountForm({ draft }) {
  const { payments, lightning } = useRuntime();
  const { formatSats } = useFormat();
  const canSendSat = useStore(lightning.store, (state) => state.canSendSat);
  const { minAmountSat, maxAmountSat } = draft.payTerms
    ? getPayTermsRange(draft.payTerms)
    : { minAmountSat: 1, maxAmountSat: Infinity };
  if (minAmountSat === maxAmountSat) return <Redirect href="/send/review" />;

  const amountSat = draft.amountSat ?? 0;
  const maxSat = Math.min(maxAmountSat, getMaxLightningAmountSat(canSendSat));
  const isOutOfRange = amountSat > 0 && (amountSat < minAmountSat || amountSat > maxAmountSat);

  // An amount above the balance goes on to Review, which offers Transfer to spending.
  function getWarning() {
    if (amountSat > maxAmountSat) return `This recipient takes at most ${formatSats(maxAmountSat)}`;
    if (isOutOfRange) return `This recipient takes at least ${formatSats(minAmountSat)}`;
    return amountSat > canSendSat ? `Spending can send ${formatSats(canSendSat)}` : null;
  }

  return (
    <AmountForm
      draft={draft}
      layer="lightning"
      amountSat={amountSat}
      maxSat={maxSat}
      warning={getWarning()}
      isValid={amountSat > 0 && !isOutOfRange}
      onMax={() => payments.updateDraft({ amountSat: maxSat, isMax: false })}
    />
  );
}

function OnchainAmountForm({ draft }) {
  const { payments } = useRuntime();
  const { formatSats } = useFormat();
  const { feeChoice } = useSendFlow();
  // Until the user picks coins, the maximum is that of all of them.
  const maxDraft = isAwaitingCoins(draft) ? { ...draft, autopilotStrategy: 'largest' } : draft;
  const maxPlanner = useSendPlanner(maxDraft, { isMax: true });
  const maxSat =
    usePlan(maxPlanner, feeChoice.feeRateSatVb ?? MIN_FEE_RATE_SAT_VB).displayedValue?.amountSat ??
    0;
  const amountSat = draft.isMax ? maxSat : (draft.amountSat ?? 0);

  // An amount above the maximum goes on to Review, where a lower fee or other coins may cover it.
  function getWarning() {
    if (amountSat === 0) return null;
    if (amountSat < DUST_LIMIT_SAT) return `The minimum is ${formatSats(DUST_LIMIT_SAT)}`;
    return amountSat > maxSat ? 'Not enough funds for amount plus fee' : null;
  }

  return (
    <AmountForm
      draft={draft}
      layer="onchain"
      amountSat={amountSat}
      maxSat={maxSat}
      warning={getWarning()}
      isValid={amountSat >= DUST_LIMIT_SAT}
      onMax={() =>
        payments.updateDraft({ amountSat: maxSat, isMax: true, preferredLayer: 'onchain' })
      }
    />
  );
}

function AmountForm({ draft, layer, amountSat, maxSat, warning, isValid, onMax }) {
  const router = useRouter();
  const { payments } = useRuntime();
  const { formatNumber } = useFormat();
  const source = useSourceChoice(draft, layer);
  return (
    <StepScreen
      title="Send"
      contentStyle={styles.content}
      footer={
        <GlassButton
          label="Review"
          isDisabled={!isValid}
          onPress={() => router.navigate('/send/review')}
        />
      }
    >
      <View style={styles.recipient}>
        <Chip
          label={abbreviateRecipient(draft.request, layer)}
          icon={LAYER_ICONS[layer]}
          iconColor={layer}
          style={styles.recipientChip}
        />
      </View>
      <AmountEntry
        amountSat={amountSat}
        onChange={(newAmountSat) =>
          payments.updateDraft({ amountSat: newAmountSat || null, isMax: false })
        }
      >
        <View style={styles.chips}>
          {source.openChoice && <Chip label={`From ${source.name}`} onPress={source.openChoice} />}
          {maxSat > 0 && (
            <Chip
              label={`Max · ${formatNumber(maxSat)}`}
              isSelected={draft.isMax}
              onPress={onMax}
            />
          )}
        </View>
        <View style={styles.warning}>
          {!!warning && (
            <Text variant="caption" color="destructive" role="alert" isCentered>
              {warning}
            </Text>
          )}
        </View>
      </AmountEntry>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingTop: 0, paddingBottom: 0 },
  recipient: { alignItems: 'center' },
  recipientChip: { paddingHorizontal: 15, paddingVertical: 10 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
  warning: { minHeight: 24, justifyContent: 'center' },
});
