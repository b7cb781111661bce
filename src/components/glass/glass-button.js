import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, MIN_TARGET_SIZE } from '../../lib/metrics.js';
import { useTheme } from '../../providers/theme.js';
import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { GlassView } from './glass-view.js';

const APPEARANCES = {
  primary: { tint: 'foreground', color: 'background' },
  secondary: { color: 'foreground' },
  destructive: { tint: 'destructive', color: 'background' },
  plain: { color: 'muted' },
};
const DISABLED_APPEARANCE = { tint: 'fill', color: 'muted' };

/** A pill button. `variant` is 'primary', 'secondary', 'destructive' or 'plain' (text only). */
export function GlassButton({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  ...props
}) {
  const { colors } = useTheme();
  const { tint, color } = isDisabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  const isPlain = variant === 'plain';
  const content = (
    <>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} size={20} color={color} />}
      <Text variant={isPlain ? 'label' : 'button'} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </>
  );
  return (
    <PressTarget
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      pressedScale={0.97}
      {...props}
    >
      {isPlain ? (
        <View style={[styles.content, styles.plain]}>{content}</View>
      ) : (
        <GlassView tint={tint} style={[styles.content, styles.pill]}>
          {content}
        </GlassView>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  pill: { minHeight: BUTTON_HEIGHT, borderRadius: BUTTON_HEIGHT / 2 },
  plain: { minHeight: MIN_TARGET_SIZE },
  label: { flexShrink: 1 },
});
