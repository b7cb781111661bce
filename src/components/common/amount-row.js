import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT } from '../../lib/metrics.js';
import { IconBadge } from './icon.js';
import { PressTarget } from './press-target.js';
import { Text } from './text.js';

const LONG_AMOUNT_LENGTH = 13;
// The title and the amount share a line, so they grow less than other text.
const MAX_TITLE_FONT_SCALE = 1.5;
const MAX_AMOUNT_FONT_SCALE = 1.3;

/** A badge, a title with its status, and an amount with its caption. `label` names the row. */
export function AmountRow({
  icon,
  color,
  title,
  status,
  amount,
  amountColor,
  isAmountStruck = false,
  caption,
  label,
  onPress,
}) {
  const Container = onPress ? PressTarget : View;
  const pressProps = onPress && { onPress, pressedScale: 0.98 };
  return (
    <Container accessible aria-label={label} style={styles.row} {...pressProps}>
      <IconBadge icon={icon} color={color} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text
            variant="row"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.description}
          >
            {title}
          </Text>
          <Text
            variant="button"
            color={amountColor}
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
            style={[
              isAmountStruck && styles.struckAmount,
              amount?.length > LONG_AMOUNT_LENGTH && styles.longAmount,
            ]}
          >
            {amount}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="muted" numberOfLines={3} style={styles.description}>
            {status}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}>
            {caption}
          </Text>
        </View>
      </View>
    </Container>
  );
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
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  description: { flex: 1 },
  struckAmount: { textDecorationLine: 'line-through' },
  longAmount: { fontSize: 12 },
});
