import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../providers/theme.js';
import { Icon } from '../common/icon.js';

const MARK_SIZE = 96;
const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => `${index * 30}deg`);
const RAY_TRAVEL = 42;
const RAY_TIMING = { duration: 750, easing: Easing.out(Easing.cubic) };
const ENTRY_SPRING = { damping: 10, stiffness: 190, mass: 0.8 };

/** A check mark that springs in and sends out rays once. With Reduce Motion it only appears. */
export function ReceivedMark() {
  const styles = useStyles();
  const scale = useSharedValue(0.3);
  const progress = useSharedValue(0);
  const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSpring(1, ENTRY_SPRING));
    progress.set(withTiming(1, RAY_TIMING));
  }, [scale, progress]);

  return (
    <View aria-hidden style={styles.mark}>
      {RAY_ANGLES.map((angle) => (
        <Ray key={angle} angle={angle} progress={progress} />
      ))}
      <Animated.View style={[styles.disc, discStyle]}>
        <Icon icon={Check} size={48} color="background" strokeWidth={3.4} />
      </Animated.View>
    </View>
  );
}

function Ray({ angle, progress }) {
  const styles = useStyles();
  const rayStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ rotate: angle }, { translateY: -MARK_SIZE / 2 - RAY_TRAVEL * progress.get() }],
  }));
  return <Animated.View style={[styles.ray, rayStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  mark: { marginTop: RAY_TRAVEL / 2, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.incoming,
  },
  ray: {
    position: 'absolute',
    width: 5,
    height: 16,
    borderRadius: 3,
    backgroundColor: colors.incoming,
  },
}));
