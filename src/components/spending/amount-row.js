import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT } from '../../lib/metrics.js';
import { IconBadge } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';

/** A badge, a title with its status, and an amount with its caption. */
export function AmountRow(props) {
  const { icon, color, title, status, amount, caption, isAmountMuted, label, onPress } = props;
  const Container = onPress ? PressTarget : View;
  const pressProps = onPress && { onPress, pressedScale: 0.98 };
  return (
    <Container accessible aria-label={label} style={styles.row} {...pressProps}>
      <IconBadge icon={icon} color={color} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={1} style={styles.description}>
            {title}
          </Text>
          <Text
            variant="button"
            color={isAmountMuted ? 'muted' : 'foreground'}
            maxFontSizeMultiplier={1.3}
          >
            {amount}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="muted" style={styles.description}>
            {status}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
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
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  description: { flex: 1 },
});
