import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { describeWidgetContent } from './widget-content.js';

const PADDING = 16;
const UNIT_WIDTH = 56;
const CHARACTER_WIDTH = 0.62;
const MAX_VALUE_FONT_SIZE = 34;
const MIN_WIDTH_WITH_CHART = 280;
const CHART_HEIGHT = 64;

/** The layout of both Android widgets. It is drawn to a bitmap, so it can use no hook. */
export function AndroidWidget({ content, colors, width }) {
  const valueWidth = width - 2 * PADDING - UNIT_WIDTH;
  const valueFontSize = Math.min(
    MAX_VALUE_FONT_SIZE,
    Math.floor(valueWidth / (content.value.length * CHARACTER_WIDTH)),
  );
  const renderText = (text, fontSize, fontWeight, color) => (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize, fontWeight, color: colors[color] }}
    />
  );
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={describeWidgetContent(content)}
      style={{ ...styles.widget, backgroundColor: colors.surface }}
    >
      <FlexWidget style={styles.texts}>
        {renderText(content.title, 13, '700', 'muted')}
        <FlexWidget>
          <FlexWidget style={styles.valueLine}>
            {renderText(content.value, valueFontSize, '900', 'foreground')}
            {renderText(` ${content.unit}`, 15, '800', 'muted')}
          </FlexWidget>
          {content.advice && renderText(content.advice, 14, '800', content.adviceColor)}
          {renderText(content.caption, 13, '700', 'muted')}
        </FlexWidget>
      </FlexWidget>
      {content.barFractions && width >= MIN_WIDTH_WITH_CHART && (
        <FeeChart content={content} colors={colors} />
      )}
    </FlexWidget>
  );
}

function FeeChart({ content: { barFractions, adviceColor }, colors }) {
  return (
    <FlexWidget style={styles.chart}>
      {barFractions.map((fraction, index) => (
        <FlexWidget
          key={index}
          style={{
            ...styles.bar,
            height: Math.max(styles.bar.width, Math.round(fraction * CHART_HEIGHT)),
            backgroundColor: colors[index === barFractions.length - 1 ? adviceColor : 'border'],
          }}
        />
      ))}
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: PADDING,
    borderRadius: 24,
  },
  texts: { flex: 1, width: 0, height: 'match_parent', justifyContent: 'space-between' },
  valueLine: { flexDirection: 'row' },
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { width: 7, marginLeft: 3, borderRadius: 4 },
};
