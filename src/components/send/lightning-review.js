import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getLightningFeeLimitSat, MSAT_PER_SAT } from '../../core/payments/lightning-amounts.js';
import { formatDuration } from '../../lib/format.js';
import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useNow } from '../../providers/use-now.js';
import { AmountDisplay } from '../common/amount-display.js';
import { DetailRow } from '../common/detail-row.js';
import { ErrorNotice } from '../common/notice.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';
import { CostSummary } from '../fees/cost-summary.js';
import { GlassButton } from '../glass/glass-button.js';
import { useQuickPayUsage } from '../quick-pay/use-quick-pay-usage.js';
import { OfflineNotice } from './offline-notice.js';
import { abbreviateRecipient } from './request-description.js';
import { RecipientCard, RepeatNotice, SourceNotice, useFormatWithFiat } from './review-parts.js';
import { useSendFlow } from './send-flow-context.js';
import { ShortfallActions } from './shortfall-actions.js';
import { useSourceChoice } from './source-screen.js';
import { StepScreen } from './step-screen.js';
import { isFinalBlocker, UnpayableInvoice } from './unpayable-invoice.js';
import { useAsyncResult } from './use-async-result.js';
import { useIsArmed } from './use-is-armed.js';
import { useLightningBlocker } from './use-payment-method.js';

// An invoice names no payee. Its end is what the user can compare with the payee's screen.
const INVOICE_SUFFIX_LENGTH = 8;

/** Review of a Lightning payment, to an invoice or to one fetched from a Lightning address. */
export function LightningReview({ draft, amountSat }) {
  const { formatSats } = useFormat();
  const formatWithFiat = useFormatWithFiat();
  const { request } = draft;
  const source = useSourceChoice(draft, 'lightning');
  const lnurl = useLnurlInvoice(draft, amountSat);
  const invoice = request.invoice ?? lnurl.value?.invoice ?? null;
  const blocker = useLightningBlocker({ invoice, amountSat });

  if (isFinalBlocker(blocker)) {
    const onRenew = request.lnurlEndpoint ? lnurl.reload : null;
    return <UnpayableInvoice blocker={blocker} invoice={invoice} onRenew={onRenew} />;
  }

  const feeLimitSat = getLightningFeeLimitSat(amountSat);
  const note = request.invoice?.description ?? request.note ?? lnurl.value?.description;
  const payment = invoice && {
    invoice,
    amountMsat: invoice.amountMsat ?? amountSat * MSAT_PER_SAT,
    note,
    source: draft.source,
    successMessage: lnurl.value?.successMessage,
  };

  const footer = (
    <>
      <CostSummary
        rows={[
          { label: 'Fee', value: `Up to ${formatWithFiat(feeLimitSat)}` },
          { label: 'Total', value: `Up to ${formatSats(amountSat + feeLimitSat)}` },
        ]}
      />
      <ReviewActions {...{ payment, amountSat, blocker, lnurl }} source={draft.source} />
    </>
  );

  return (
    <StepScreen title="Review" contentStyle={styles.content} footer={footer}>
      <AmountDisplay label="Amount" amountSat={amountSat} />
      <SourceNotice source={draft.source} />
      <RepeatNotice draft={draft} />
      <RecipientCard note={note}>
        <Text variant="row">{abbreviateRecipient(request, 'lightning')}</Text>
        {request.invoice && (
          <Text variant="caption" color="muted">
            {`Ends in ${request.invoice.encoded.slice(-INVOICE_SUFFIX_LENGTH)}`}
          </Text>
        )}
      </RecipientCard>
      <Section hasDividers>
        <DetailRow label="From" value={source.name} onPress={source.openChoice} />
        {request.invoice && <ExpiryRow expiresAtMs={request.invoice.expiresAtMs} />}
      </Section>
    </StepScreen>
  );
}

/** Fetches the invoice of an LNURL request. It loads nothing for any other request. */
function useLnurlInvoice({ request: { lnurlEndpoint }, payTerms }, amountSat) {
  const { payments } = useRuntime();
  const load = useMemo(() => {
    if (!lnurlEndpoint) return null;
    return async () => {
      const terms = payTerms ?? (await payments.fetchPayTerms(lnurlEndpoint));
      const result = await payments.fetchPayInvoice({ terms, amountSat });
      return { ...result, description: terms.description };
    };
  }, [payments, lnurlEndpoint, payTerms, amountSat]);
  return useAsyncResult(load);
}

function ExpiryRow({ expiresAtMs }) {
  const remainingMs = Math.max(0, expiresAtMs - useNow(1000));
  return <DetailRow label="Expires" value={`In ${formatDuration(remainingMs)}`} />;
}

function ReviewActions({ payment, amountSat, source, blocker, lnurl }) {
  const { status, unavailableError } = useStore(useRuntime().lightning.store);

  if (blocker === 'unavailable') return <ErrorNotice error={unavailableError} />;
  if (status !== 'ready') return <GlassButton label="Getting ready" isBusy />;
  if (lnurl.error) {
    return (
      <>
        <ErrorNotice error={lnurl.error} />
        <GlassButton label="Try again" onPress={lnurl.reload} />
      </>
    );
  }
  if (blocker === 'balance') return <ShortfallActions amountSat={amountSat} />;
  if (!payment) return <GlassButton label="Getting the invoice" isBusy />;
  return <PayActions {...{ payment, amountSat, source }} />;
}

function PayActions({ payment, amountSat, source }) {
  const { formatSats } = useFormat();
  const { confirmation } = useSendFlow();
  const { quickPay } = useRuntime();
  const { isEnabled, remainingSat } = useQuickPayUsage();
  const isOffline = useIsOffline();
  const isArmed = useIsArmed();
  const isQuickPay = quickPay.canPay({ amountSat, source });
  const title = `Pay ${formatSats(amountSat)}`;

  return (
    <>
      <OfflineNotice />
      <ErrorNotice error={confirmation.error} />
      {isEnabled && source !== 'shop' && (
        <Text variant="caption" color="muted" isCentered>
          {isQuickPay
            ? 'Quick pay · no PIN needed'
            : `Above the ${formatSats(remainingSat)} left in quick pay today`}
        </Text>
      )}
      <GlassButton
        label={isQuickPay ? title : 'Confirm with PIN'}
        icon={isQuickPay ? Zap : Lock}
        isDisabled={isOffline || (isQuickPay && !isArmed)}
        isBusy={confirmation.isPending}
        onPress={() => confirmation.confirmInvoice({ ...payment, title })}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 14, paddingTop: 0 } });
