import { View } from 'react-native';

import { addAlpha } from '../../lib/colors.js';
import { MIN_TARGET_SIZE } from '../../lib/metrics.js';
import { useFormat } from '../../providers/format.js';
import { createThemedStyles, useTheme } from '../../providers/theme.js';
import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { useMapColors } from './map-colors.js';
import { getMerchantAppearance } from './merchant-appearance.js';

export const PIN_LABEL_WIDTH = 104;
export const PIN_LABEL_HEIGHT = 30;

/** One merchant. The disc stays at the element's centre, which a map places on the coordinate. */
export function MerchantPin({ merchant, showsName, isSelected, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, icon, color } = getMerchantAppearance(merchant);
  return (
    <View style={[styles.pin, showsName && styles.labelledPin]}>
      <PressTarget
        aria-label={`Pin: ${merchant.name}, ${label}`}
        pressedScale={0.85}
        onPress={onPress}
        style={styles.target}
      >
        <View
          style={[styles.disc, isSelected && styles.selected, { backgroundColor: colors[color] }]}
        >
          <Icon icon={icon} size={isSelected ? 22 : 17} color="background" />
        </View>
      </PressTarget>
      {showsName && (
        <View aria-hidden style={styles.label}>
          <Text variant="tab" isCentered numberOfLines={2} maxFontSizeMultiplier={1}>
            {merchant.name}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ClusterPin({ merchantCount, onPress }) {
  const styles = useStyles();
  const { formatCount, formatNumber } = useFormat();
  const size = Math.min(27 + 4.5 * Math.log10(merchantCount), MIN_TARGET_SIZE);
  const thousands = merchantCount / 1000;
  const countText =
    merchantCount < 1000
      ? formatNumber(merchantCount)
      : `${formatNumber(thousands < 10 ? Math.floor(thousands * 10) / 10 : Math.floor(thousands))}k`;
  return (
    <PressTarget
      aria-label={`${formatCount(merchantCount, 'place')}, zoom in`}
      pressedScale={0.85}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.disc, styles.cluster, { width: size, height: size }]}>
        <Text variant="tab" color="background" maxFontSizeMultiplier={1}>
          {countText}
        </Text>
      </View>
    </PressTarget>
  );
}

export function PositionDot() {
  const styles = useStyles();
  const { position } = useMapColors();
  return (
    <View
      accessible
      role="img"
      aria-label="Your position"
      style={[styles.halo, { backgroundColor: addAlpha(position, 0.18) }]}
    >
      <View style={[styles.disc, styles.dot, { backgroundColor: position }]} />
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const useStyles = createThemedStyles((colors) => ({
  pin: { ...centered, pointerEvents: 'box-none' },
  labelledPin: { width: PIN_LABEL_WIDTH, height: MIN_TARGET_SIZE + 2 * PIN_LABEL_HEIGHT },
  target: { ...centered, width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  disc: {
    ...centered,
    width: 36,
    height: 36,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.22)',
  },
  selected: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderWidth: 3 },
  cluster: { backgroundColor: colors.foreground },
  label: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: PIN_LABEL_HEIGHT,
    pointerEvents: 'none',
  },
  halo: { ...centered, width: 40, height: 40, borderRadius: 20, pointerEvents: 'none' },
  dot: { width: 20, height: 20, borderWidth: 3, borderColor: '#ffffff' },
}));
