import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ROW_HEIGHT } from '../../lib/metrics.js';
import { useTheme } from '../../providers/theme.js';

const PULSE_DURATION_MS = 800;

/** A pulsing block where content will appear. */
export function Skeleton({ width = '100%', height = 16, radius = height / 2, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const blockStyle = { width, height, borderRadius: radius, backgroundColor: colors.fill };
  return <Animated.View style={[blockStyle, style, pulseStyle]} />;
}

export function SkeletonRows({ rowCount = 3 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="30%" height={12} />
          </View>
          <Skeleton width={64} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, height: ROW_HEIGHT },
  lines: { flex: 1, gap: 8 },
});
