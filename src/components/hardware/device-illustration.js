import { useEffect, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { addAlpha } from '../../lib/colors.js';
import { useTheme } from '../../providers/theme.js';
import { Icon } from '../common/icon.js';
import { Text } from '../common/text.js';

const WIDTH = 272;
const DEVICE_HEIGHT = 68;
const HALO_SIZE = 196;
const BADGE_SIZE = 52;
// On a short screen, or with large text, the words need the room.
const MIN_HEIGHT_FOR_FULL_SIZE = 700;
const REDUCED_SCALE = 0.56;
const PULSE_DURATION_MS = 1800;

// The device is an object, so its colours are the same in both appearances.
const DEVICE_COLORS = {
  body: '#1d1d20',
  edge: '#4a4a50',
  display: '#000000',
  pixels: '#eaf6ff',
  lightSteel: '#f1f2f4',
  darkSteel: '#a9adb5',
};

/**
 * A signing device whose display reads `displayText`, on a disc in the theme colour `color`.
 * `badgeIcon` marks its state, and `isWaiting` shows that the phone is waiting for it.
 */
export function DeviceIllustration({
  displayText = 'Bitcoin\nis ready',
  badgeIcon,
  color = 'onchain',
  isWaiting = false,
  isCompact = false,
}) {
  const { colors } = useTheme();
  const haloSize = isCompact ? HALO_SIZE * 0.62 : HALO_SIZE;
  const { height, fontScale } = useWindowDimensions();
  const scale = height / fontScale < MIN_HEIGHT_FOR_FULL_SIZE ? REDUCED_SCALE : 1;
  const sizeStyle = {
    height: haloSize,
    marginVertical: (haloSize * (scale - 1)) / 2,
    transform: [{ scale }],
  };
  const haloStyle = {
    width: haloSize,
    height: haloSize,
    backgroundColor: addAlpha(colors[color], 0.13),
  };
  const badgeStyle = { backgroundColor: colors[color], borderColor: colors.background };
  return (
    <View aria-hidden style={[styles.illustration, sizeStyle]}>
      <View style={[styles.halo, haloStyle]} />
      {isWaiting && <Pulse style={haloStyle} />}
      <View style={styles.device}>
        <DeviceBody />
        <View style={styles.display}>
          <Text variant="tab" allowFontScaling={false} isCentered style={styles.displayText}>
            {displayText}
          </Text>
        </View>
      </View>
      {badgeIcon && (
        <View style={[styles.badge, badgeStyle]}>
          <Icon icon={badgeIcon} size={24} color="background" strokeWidth={3} />
        </View>
      )}
    </View>
  );
}

function DeviceBody() {
  const gradientId = useId();
  const { body, edge, display, lightSteel, darkSteel } = DEVICE_COLORS;
  return (
    <Svg width={WIDTH} height={DEVICE_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={lightSteel} />
          <Stop offset="1" stopColor={darkSteel} />
        </LinearGradient>
      </Defs>
      <Rect x={1} y={1} width={214} height={66} rx={13} fill={body} stroke={edge} />
      <Circle cx={30} cy={34} r={15} fill={display} stroke={darkSteel} strokeWidth={3} />
      <Rect x={56} y={14} width={96} height={40} rx={5} fill={display} stroke={edge} />
      <Path
        d="M193 .5H262a9 9 0 0 1 9 9v49a9 9 0 0 1-9 9H193a33.5 33.5 0 0 1 0-67z"
        fill={`url(#${gradientId})`}
        stroke={darkSteel}
      />
      <Circle cx={193} cy={34} r={15} fill={body} stroke={lightSteel} strokeWidth={3} />
    </Svg>
  );
}

function Pulse({ style }) {
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.7 + 0.55 * progress.get() }],
  }));
  useEffect(() => {
    const timing = { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) };
    progress.set(withRepeat(withTiming(1, timing), -1));
  }, [progress]);
  return <Animated.View style={[styles.halo, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
  illustration: {
    width: WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', borderRadius: HALO_SIZE },
  device: {
    borderRadius: 13,
    boxShadow: '0 10px 20px rgba(0, 0, 0, 0.18)',
    transform: [{ rotate: '-8deg' }],
  },
  display: {
    position: 'absolute',
    left: 58,
    top: 14,
    width: 92,
    height: 40,
    justifyContent: 'center',
  },
  displayText: { color: DEVICE_COLORS.pixels },
  badge: {
    position: 'absolute',
    right: 46,
    bottom: 6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
