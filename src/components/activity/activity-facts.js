import { useStore } from 'zustand';

import { useRuntime } from '../../providers/application.js';
import { useErrorText, useFormat } from '../../providers/format.js';
import { CopyRow, DetailRow } from '../common/detail-row.js';
import { Section } from '../common/section.js';
import { GlassCard } from '../glass/glass-card.js';
import { getConfirmationForecast, STATUS_TEXT } from './activity-status.js';

const STATUS_COLORS = { confirmed: 'incoming', failed: 'destructive', replaced: 'muted' };

/** The card with an activity's status, fee and ids. */
export function ActivityFacts({ activity }) {
  const { formatDateTime, formatSats, formatFeeRate, formatNumber } = useFormat();
  const { tip, feeEstimate } = useStore(useRuntime().chain.store);
  const capacitySat = useStore(
    useRuntime().lightning.store,
    (state) => state.transfersByTxid[activity.txidOrHash]?.capacitySat,
  );
  const { status, layer, direction, feeSat, feeRate, height, failureCode } = activity;
  const failureText = useErrorText(failureCode && { code: failureCode });

  const isOnchain = layer === 'onchain';
  const forecast = status === 'pending' && getConfirmationForecast(feeRate, feeEstimate);
  const hasConfirmations = isOnchain && status === 'confirmed' && tip !== null;
  // A first transfer also sets aside the fees of a later force close.
  const feeReserveSat = capacitySat ? activity.amountSat - capacitySat : 0;
  const feeText = [formatSats(feeSat), feeRate && formatFeeRate(feeRate)].filter(Boolean);

  return (
    <GlassCard hasRows>
      <Section hasDividers>
        <DetailRow
          label="Status"
          value={STATUS_TEXT[status]}
          color={STATUS_COLORS[status] ?? layer}
        />
        {!!failureText && <DetailRow label="Reason" value={failureText.title} />}
        {!!forecast && <DetailRow label="Wait" value={forecast} />}
        {hasConfirmations && (
          <DetailRow
            label="Confirmations"
            value={formatNumber(Math.max(tip.height - height + 1, 1))}
          />
        )}
        <DetailRow label="Date" value={formatDateTime(activity.createdAt)} />
        {feeReserveSat > 0 && <DetailRow label="Channel" value={formatSats(capacitySat)} />}
        {feeReserveSat > 0 && (
          <DetailRow label="Fee reserve" value={`${formatSats(feeReserveSat)} · still yours`} />
        )}
        {direction === 'out' && status !== 'failed' && (
          <DetailRow label="Fee" value={feeText.join(' · ')} />
        )}
        {!!activity.address && (
          <CopyRow label={direction === 'out' ? 'To' : 'Address'} text={activity.address} />
        )}
        <CopyRow label={isOnchain ? 'Transaction' : 'Payment hash'} text={activity.txidOrHash} />
        {direction === 'out' && !!activity.preimage && (
          <CopyRow label="Proof" text={activity.preimage} />
        )}
      </Section>
    </GlassCard>
  );
}
