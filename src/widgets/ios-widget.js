import { Capsule, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The layout of both iOS widgets. The 'widget' directive turns this function into source text that
 * the widget extension evaluates, so it can use only its arguments and the imports above. Both
 * props are absent while the system draws a placeholder.
 */
export function IosWidget({ content, colorsByScheme }, environment) {
  'widget';
  if (!content) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Holdfast</Text>;
  }
  const colors = colorsByScheme[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const chartHeight = 84;
  const hasChart = content.barFractions && environment.widgetFamily !== 'systemSmall';

  const renderText = (text, size, weight, color) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(colors[color]),
        lineLimit(1),
        minimumScaleFactor(0.4),
      ]}
    >
      {text}
    </Text>
  );

  const renderBar = (fraction, index, fractions) => (
    <Capsule
      key={index}
      modifiers={[
        frame({ width: 8, height: Math.max(8, fraction * chartHeight) }),
        foregroundStyle(colors[index === fractions.length - 1 ? content.adviceColor : 'border']),
      ]}
    />
  );

  return (
    <HStack
      alignment="bottom"
      spacing={0}
      modifiers={[containerBackground(colors.surface, 'widget')]}
    >
      <VStack alignment="leading" spacing={2}>
        {renderText(content.title, 13, 'bold', 'muted')}
        <Spacer />
        <HStack alignment="firstTextBaseline" spacing={5} modifiers={[privacySensitive()]}>
          {renderText(content.value, 36, 'black', 'foreground')}
          {renderText(content.unit, 16, 'heavy', 'muted')}
        </HStack>
        {content.advice ? renderText(content.advice, 14, 'heavy', content.adviceColor) : []}
        <HStack modifiers={[privacySensitive()]}>
          {renderText(content.caption, 13, 'bold', 'muted')}
        </HStack>
      </VStack>
      <Spacer minLength={0} />
      <HStack alignment="bottom" spacing={4}>
        {hasChart ? content.barFractions.map(renderBar) : []}
      </HStack>
    </HStack>
  );
}
