import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon.js';
import { PressTarget } from './press-target.js';
import { Text } from './text.js';

/**
 * A row of a list or of Settings. It starts with `icon` or `leading`, and ends with `value`,
 * `trailing` or, when it can be pressed, a chevron.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color = 'foreground',
  onPress,
  ...props
}) {
  const contentColor = props.isDisabled ? 'muted' : color;
  const content = (
    <>
      {icon ? <Icon icon={icon} color={contentColor} /> : leading}
      <View style={styles.texts}>
        <Text variant="row" color={contentColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text
          variant="label"
          color="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {onPress && !trailing && !value && <Icon icon={ChevronRight} size={20} color="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressTarget
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 54, paddingVertical: 12 },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '42%', textAlign: 'right', fontSize: 15 },
});
