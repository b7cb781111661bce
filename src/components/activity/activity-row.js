import { memo } from 'react';
import { useStore } from 'zustand';

import { getActivityNote } from '../../core/activity/activity-feed.js';
import { useRuntime } from '../../providers/application.js';
import { useFiat } from '../../providers/fiat.js';
import { useFormat } from '../../providers/format.js';
import { useLabels, useTransferDirection } from '../../providers/wallet-data.js';
import { AmountRow } from '../common/amount-row.js';
import { getActivityAppearance } from './activity-appearance.js';
import { getConfirmationForecast, STATUS_TEXT } from './activity-status.js';
import { openActivity } from './open-activity.js';

/** Each row subscribes to its own note and status, so a change renders only that row. */
export const ActivityRow = memo(function ActivityRow({ activity }) {
  const { formatNumber, formatSignedAmount } = useFormat();
  const { formatFiat } = useFiat();
  const note = useLabels((labelsByKey) => getActivityNote(activity, labelsByKey));
  const appearance = getActivityAppearance(activity, useTransferDirection(activity));
  const subtitle = useSubtitle(activity);

  const { amountSat, amountDirection } = appearance;
  const title = note || appearance.title;
  const amountText = amountDirection
    ? formatSignedAmount(amountSat, amountDirection)
    : formatNumber(amountSat);

  return (
    <AmountRow
      icon={appearance.icon}
      color={appearance.iconColor}
      title={title}
      status={subtitle}
      amount={amountText}
      amountColor={appearance.amountColor}
      isAmountStruck={appearance.isVoid}
      caption={formatFiat(amountSat)}
      label={`${title}, ${amountText} sats, ${subtitle}`}
      onPress={() => openActivity(activity)}
    />
  );
});

function useSubtitle({ status, layer, feeRate, createdAt }) {
  const { formatTime } = useFormat();
  const isConfirming = status === 'pending' && layer === 'onchain';
  const forecast = useStore(useRuntime().chain.store, (state) =>
    isConfirming ? getConfirmationForecast(feeRate, state.feeEstimate) : null,
  );
  if (status === 'confirmed') return formatTime(createdAt);
  return forecast ? `${STATUS_TEXT[status]} · ${forecast}` : STATUS_TEXT[status];
}
