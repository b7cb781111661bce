import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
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
  const { formatNumber } = useFormat();
  const { onchainBalanceSat, lightningBalanceSat } = useBalances();

  // Both cards share the size at which the larger amount fits. Below the minimum they stack.
  const rowWidth = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const textWidth = (rowWidth - MIN_TARGET_SIZE) / 2 - GAP - 2 * CARD_PADDING;
  const longestText = formatNumber(Math.max(onchainBalanceSat, lightningBalanceSat));
  const fittingFontSize = getFittingFontSize(longestText, textWidth, MAX_AMOUNT_FONT_SIZE);
  const isStacked = fittingFontSize < MIN_AMOUNT_FONT_SIZE;
  const fontSize = isStacked ? MAX_AMOUNT_FONT_SIZE : fittingFontSize;

  return (
    <View style={[styles.split, !isStacked && styles.sideBySide]}>
      <BalanceCard
        title="Savings"
        icon={Bitcoin}
        color="onchain"
        fontSize={fontSize}
        style={isStacked ? styles.stackedTarget : styles.sideTarget}
        amountSat={onchainBalanceSat}
        onPress={() => router.navigate('/savings')}
      />
      <GlassIconButton
        label="Transfer to spending"
        icon={isStacked ? ArrowDown : ArrowRight}
        size={MIN_TARGET_SIZE}
        isDisabled={isOffline}
        onPress={() => router.navigate('/transfer')}
      />
      <BalanceCard
        title="Spending"
        icon={Zap}
        color="lightning"
        fontSize={fontSize}
        style={isStacked ? styles.stackedTarget : styles.sideTarget}
        amountSat={lightningBalanceSat}
        onPress={() => router.navigate('/spending')}
      />
    </View>
  );
}

function BalanceCard({ title, icon, color, amountSat, fontSize, style, onPress }) {
  const { formatNumber, formatSats } = useFormat();
  return (
    <PressTarget aria-label={`${title}, ${formatSats(amountSat)}`} onPress={onPress} style={style}>
      <GlassView style={styles.card}>
        <View style={styles.title}>
          <Icon icon={icon} size={15} color={color} />
          <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </View>
        <Text variant="button" maxFontSizeMultiplier={1} style={{ fontSize }}>
          {formatNumber(amountSat)}
        </Text>
      </GlassView>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  split: { alignItems: 'center', gap: GAP },
  sideBySide: { flexDirection: 'row' },
  sideTarget: { flex: 1 },
  stackedTarget: { alignSelf: 'stretch' },
  card: {
    gap: 1,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
    borderRadius: 24,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
