import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { DEFAULT_MAX_FONT_SCALE, MAX_FONT_SCALES, TEXT_STYLES } from '../../lib/typography.js';
import { useTheme } from '../../providers/theme.js';
import { useAnnouncement } from './use-announcement.js';

/**
 * `variant` is a key of TEXT_STYLES and `color` the name of a theme colour. `isTabular` gives all
 * digits one width; it is opt-in because Inter's tabular set also widens hyphens and spaces.
 */
export function Text({
  variant = 'body',
  color = 'foreground',
  isCentered = false,
  isTabular = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  // Neither phone announces the role 'alert' by itself.
  const TextComponent = props.role === 'alert' || props['aria-live'] ? LiveText : NativeText;
  return (
    <TextComponent
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

function LiveText(props) {
  const textParts = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  useAnnouncement(textParts.join(''));
  return <NativeText aria-live="polite" {...props} />;
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
