import {
  GlassView as SystemGlassView,
  isGlassEffectAPIAvailable,
  isLiquidGlassAvailable,
} from 'expo-glass-effect';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../providers/theme.js';

const hasSystemGlass = isLiquidGlassAvailable() && isGlassEffectAPIAvailable();

/**
 * System glass where the phone has it, otherwise an opaque surface. `tint` names a theme colour.
 * Never set or animate its opacity, or a parent's: system glass then stops rendering.
 */
export function GlassView({ tint, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (hasSystemGlass) return <SystemGlassView tintColor={colors[tint]} style={style} {...props} />;
  const fillStyle = tint
    ? { backgroundColor: colors[tint], borderColor: colors[tint] }
    : styles.surface;
  return <View style={[styles.outline, fillStyle, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  outline: { borderWidth: 1 },
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: '0 5px 16px rgba(0, 0, 0, 0.05)',
  },
}));
