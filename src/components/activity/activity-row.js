import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getActivityNote } from '../../core/activity/activity-feed.js';
import { ROW_HEIGHT } from '../../lib/metrics.js';
import { useRuntime } from '../../providers/application.js';
import { useFiat } from '../../providers/fiat.js';
import { useFormat } from '../../providers/format.js';
import { useLabels, useTransferDirection } from '../../providers/wallet-data.js';
import { IconBadge } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { getActivityAppearance } from './activity-appearance.js';
import { getConfirmationForecast, STATUS_TEXT } from './activity-status.js';
import { openActivity } from './open-activity.js';

const LONG_AMOUNT_LENGTH = 13;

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
    <PressTarget
      aria-label={`${title}, ${amountText} sats, ${subtitle}`}
      pressedScale={0.98}
      onPress={() => openActivity(activity)}
      style={styles.row}
    >
      <IconBadge icon={appearance.icon} color={appearance.iconColor} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={1} style={styles.description}>
            {title}
          </Text>
          <Text
            variant="button"
            color={appearance.amountColor}
            maxFontSizeMultiplier={1.3}
            style={[
              appearance.isVoid && styles.voidAmount,
              amountText.length > LONG_AMOUNT_LENGTH && styles.longAmount,
            ]}
          >
            {amountText}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.description}>
            {subtitle}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {formatFiat(amountSat)}
          </Text>
        </View>
      </View>
    </PressTarget>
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: ROW_HEIGHT,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  description: { flex: 1 },
  voidAmount: { textDecorationLine: 'line-through' },
  longAmount: { fontSize: 12 },
});
