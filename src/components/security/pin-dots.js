import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../providers/theme.js';
import { useAnnouncement } from '../common/use-announcement.js';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const SHAKE_STEP_MS = 55;

/** One dot per digit. The row shakes when `hasError` turns true. */
export function PinDots({ digitCount, length, minLength, hasError }) {
  const styles = useStyles();
  const progressText = `${digitCount} of ${length} digits entered`;
  useAnnouncement(digitCount > 0 && progressText);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!hasError) return;
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [hasError, offset]);

  return (
    <Animated.View
      accessible
      aria-label={progressText}
      aria-live="polite"
      style={[styles.row, shakeStyle]}
    >
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index >= minLength && styles.optional,
            index < digitCount && styles.filled,
          ]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 18 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.border,
  },
  optional: { backgroundColor: colors.background },
  filled: { borderColor: colors.foreground, backgroundColor: colors.foreground },
}));
