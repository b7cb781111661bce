import { StyleSheet, View } from 'react-native';

import { addAlpha } from '../../lib/colors.js';
import { useTheme } from '../../providers/theme.js';

/** A decorative lucide icon in a theme colour. */
export function Icon({ icon: Glyph, size = 24, color = 'foreground', strokeWidth = 2.6 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

/** An icon on a tinted disc. */
export function IconBadge({ icon, color = 'foreground', size = 44 }) {
  const { colors } = useTheme();
  const isNeutral = color === 'foreground' || color === 'muted';
  const backgroundColor = isNeutral ? colors.fill : addAlpha(colors[color], 0.14);
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
