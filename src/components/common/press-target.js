import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESS_SPRING } from '../../lib/metrics.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: it shrinks on a spring while pressed. */
export function PressTarget({ isDisabled = false, pressedScale = 0.95, style, ...props }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPressIn={() => scale.set(withSpring(pressedScale, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
