import { StyleSheet } from 'react-native';

import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { GlassView } from './glass-view.js';

const SQUARE_RADIUS = 18;

/** A round icon button. With `showsLabel` it is a rounded square with `label` below it. */
export function GlassIconButton({
  icon,
  label,
  size = 56,
  isPrimary = false,
  isDisabled = false,
  showsLabel = false,
  style,
  ...props
}) {
  const isFilled = isPrimary && !isDisabled;
  const contentColor = isDisabled ? 'muted' : 'foreground';
  const borderRadius = showsLabel ? SQUARE_RADIUS : size / 2;
  return (
    <PressTarget
      aria-label={label}
      isDisabled={isDisabled}
      pressedScale={0.9}
      style={[styles.target, style]}
      {...props}
    >
      <GlassView
        tint={isFilled ? 'foreground' : undefined}
        style={[styles.surface, { width: size, height: size, borderRadius }]}
      >
        <Icon icon={icon} size={size * 0.47} color={isFilled ? 'background' : contentColor} />
      </GlassView>
      {showsLabel && (
        <Text variant="caption" color={contentColor} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', gap: 6 },
  surface: { alignItems: 'center', justifyContent: 'center' },
});
