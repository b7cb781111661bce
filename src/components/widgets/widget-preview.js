import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { useTheme } from '../../providers/theme.js';
import { describeWidgetContent } from '../../widgets/widget-content.js';
import { getFittingFontSize } from '../common/amount-display.js';
import { Text } from '../common/text.js';
import { GlassCard } from '../glass/glass-card.js';

const CHART_HEIGHT = 76;
const MAX_BAR_WIDTH = 8;
const MAX_VALUE_FONT_SIZE = 36;
// The backdrop's padding, the card's padding and the unit.
const RESERVED_WIDTH = 120;

/** A widget as the home screen draws it. Widgets keep their size whatever the text setting. */
export function WidgetPreview({ content }) {
  const { colors } = useTheme();
  const valueWidth = useWindowDimensions().width - 2 * PAGE_MARGIN - RESERVED_WIDTH;
  const fontSize = getFittingFontSize(content.value, valueWidth, MAX_VALUE_FONT_SIZE);
  const { barFractions = [] } = content;
  const getBarColor = (index) =>
    colors[index === barFractions.length - 1 ? content.adviceColor : 'border'];

  return (
    <GlassCard accessible aria-label={describeWidgetContent(content)} style={styles.widget}>
      <View style={styles.texts}>
        <WidgetText variant="caption" color="muted" text={content.title} />
        <View>
          <View style={styles.valueLine}>
            <WidgetText variant="amount" text={content.value} style={{ fontSize }} />
            <WidgetText variant="row" color="muted" text={content.unit} />
          </View>
          {!!content.advice && (
            <WidgetText variant="caption" color={content.adviceColor} text={content.advice} />
          )}
          <WidgetText variant="caption" color="muted" text={content.caption} />
        </View>
      </View>
      <View style={styles.chart}>
        {barFractions.map((fraction, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height: fraction * CHART_HEIGHT, backgroundColor: getBarColor(index) },
            ]}
          />
        ))}
      </View>
    </GlassCard>
  );
}

function WidgetText({ text, ...props }) {
  return (
    <Text maxFontSizeMultiplier={1} numberOfLines={1} {...props}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  widget: { flexDirection: 'row', height: 148 },
  texts: { justifyContent: 'space-between', maxWidth: '100%' },
  valueLine: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  chart: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  bar: { flex: 1, maxWidth: MAX_BAR_WIDTH, marginLeft: 3, borderRadius: MAX_BAR_WIDTH / 2 },
});
