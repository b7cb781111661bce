import { Redirect, useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEndpointName } from '../../core/payments/lnurl.js';
import { getPayTermsRange } from '../../core/payments/lnurl-pay.js';
import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { AmountEntry } from '../common/amount-entry.js';
import { Chip } from '../common/chip.js';
import { ErrorState, StatusView } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { abbreviateRecipient, LAYER_ICONS } from './request-description.js';
import { useDraft } from './send-flow-context.js';
import { useSourceChoice } from './source-screen.js';
import { StepScreen } from './step-screen.js';
import { useLightningAmountRules, useOnchainAmountRules } from './use-amount-rules.js';
import { useAsyncResult } from './use-async-result.js';
import { usePaymentMethod } from './use-payment-method.js';

/** Asks for the amount when the request names none. */
export function AmountScreen() {
  const draft = useDraft();
  const { layer } = usePaymentMethod(draft);
  if (layer === 'lightning' && draft.request.lnurlEndpoint) {
    if (!draft.payTerms) return <PayTermsLoader draft={draft} />;
    if (getFixedAmountSat(draft.payTerms) !== null) return <Redirect href="/send/review" />;
  }
  return <AmountForm draft={draft} layer={layer} />;
}

function getFixedAmountSat(payTerms) {
  const { minAmountSat, maxAmountSat } = getPayTermsRange(payTerms);
  return minAmountSat === maxAmountSat ? minAmountSat : null;
}

function PayTermsLoader({ draft: { request } }) {
  const { payments } = useRuntime();
  const load = useMemo(
    () => () => payments.fetchPayTerms(request.lnurlEndpoint),
    [payments, request],
  );
  const { value: payTerms, error, reload } = useAsyncResult(load);

  useEffect(() => {
    if (payTerms) payments.updateDraft({ payTerms, amountSat: getFixedAmountSat(payTerms) });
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

function AmountForm({ draft, layer }) {
  const router = useRouter();
  const { payments } = useRuntime();
  const { formatNumber } = useFormat();
  const source = useSourceChoice(draft, layer);
  // A unified request changes layer while the user types, and the keypad must keep its state.
  const rulesByLayer = {
    lightning: useLightningAmountRules(draft),
    onchain: useOnchainAmountRules(draft),
  };
  const { amountSat, maxSat, maxChanges, warning, isValid } = rulesByLayer[layer];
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
              onPress={() => payments.updateDraft(maxChanges)}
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
