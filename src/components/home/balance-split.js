import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, PAGE_MARGIN } from '../../lib/metrics.js';
import { useIsOffline } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useBalances } from '../../providers/wallet-data.js';
import { getFittingFontSize } from '../common/amount-display.js';
import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { GlassView } from '../glass/glass-view.js';

const GAP = 8;
const CARD_PADDING = 14;
const MAX_AMOUNT_FONT_SIZE = 20;
const MIN_AMOUNT_FONT_SIZE = 12;

/** Savings and Spending, with the transfer between them. */
export function BalanceSplit() {
  const router = useRouter();
  const isOffline = useIsOffline();
  const { onchainBalanceSat, lightningBalanceSat } = useBalances();
  return (
    <View style={styles.split}>
      <BalanceCard
        title="Savings"
        icon={Bitcoin}
        color="onchain"
        amountSat={onchainBalanceSat}
        onPress={() => router.navigate('/savings')}
      />
      <GlassIconButton
        label="Transfer to spending"
        icon={ArrowRight}
        size={MIN_TARGET_SIZE}
        isDisabled={isOffline}
        onPress={() => router.navigate('/transfer')}
      />
      <BalanceCard
        title="Spending"
        icon={Zap}
        color="lightning"
        amountSat={lightningBalanceSat}
        onPress={() => router.navigate('/spending')}
      />
    </View>
  );
}

function BalanceCard({ title, icon, color, amountSat, onPress }) {
  const { formatNumber, formatSats } = useFormat();
  const rowWidth = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const textWidth = (rowWidth - MIN_TARGET_SIZE) / 2 - GAP - 2 * CARD_PADDING;
  const amountText = formatNumber(amountSat);
  const fittingFontSize = getFittingFontSize(amountText, textWidth, MAX_AMOUNT_FONT_SIZE);
  return (
    <PressTarget
      aria-label={`${title}, ${formatSats(amountSat)}`}
      onPress={onPress}
      style={styles.target}
    >
      <GlassView style={styles.card}>
        <View style={styles.title}>
          <Icon icon={icon} size={15} color={color} />
          <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </View>
        <Text
          variant="button"
          maxFontSizeMultiplier={1}
          style={{ fontSize: Math.max(fittingFontSize, MIN_AMOUNT_FONT_SIZE) }}
        >
          {amountText}
        </Text>
      </GlassView>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  target: { flex: 1, alignSelf: 'stretch' },
  card: {
    flexGrow: 1,
    gap: 1,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
    borderRadius: 24,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
