import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { useFiat } from '../../providers/fiat.js';
import { useFormat } from '../../providers/format.js';
import { Text } from './text.js';

// Widths in Inter Black, as a fraction of the font size.
const DIGIT_WIDTH = 0.68;
const SEPARATOR_WIDTH = 0.3;
const UNIT_WIDTH = 56;

/** The one large amount of a screen, above its fiat value. `direction` 'in' or 'out' signs it. */
export function AmountDisplay({ amountSat, direction, color, size, caption, label }) {
  const { formatNumber, formatSignedAmount } = useFormat();
  const { formatFiat } = useFiat();
  const text = direction ? formatSignedAmount(amountSat, direction) : formatNumber(amountSat);
  const unit = amountSat === 1 ? 'sat' : 'sats';
  return (
    <View style={styles.display}>
      <LargeAmount text={text} unit={unit} color={color} size={size} label={label} />
      <Text variant="label" color="muted" isCentered maxFontSizeMultiplier={1.5}>
        {caption ?? formatFiat(amountSat)}
      </Text>
    </View>
  );
}

/** Digits and their unit on one line, shrunk to fit the page. */
export function LargeAmount({ text, unit, color, size = 48, label }) {
  const availableWidth = useWindowDimensions().width - 2 * PAGE_MARGIN - UNIT_WIDTH;
  const fontSize = getFittingFontSize(text, availableWidth, size);
  return (
    <View
      accessible
      aria-label={[label, `${text} ${unit}`].filter(Boolean).join(', ')}
      style={styles.line}
    >
      <Text
        variant="amount"
        color={color}
        isTabular
        style={{ fontSize, lineHeight: size * 1.2, letterSpacing: fontSize * -0.035 }}
      >
        {text}
      </Text>
      <Text variant="button" color="muted" maxFontSizeMultiplier={1}>
        {unit}
      </Text>
    </View>
  );
}

/** The largest font size, up to `maxFontSize`, at which a formatted number fits the width. */
export function getFittingFontSize(text, availableWidth, maxFontSize) {
  const separatorCount = text.replace(/[^.,\s’]/g, '').length;
  const width = (text.length - separatorCount) * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
  return Math.min(maxFontSize, Math.floor(availableWidth / width));
}

const styles = StyleSheet.create({
  display: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 7 },
});
