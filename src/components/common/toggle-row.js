import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { addAlpha } from '../../lib/colors.js';
import { TRANSITION_MS } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';
import { ListRow } from './list-row.js';

const THUMB_TRAVEL = 20;

/** A row that is one switch: the whole row is the target. */
export function ToggleRow({ isOn, onChange, ...props }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
    }),
    [isOn],
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 51, padding: 2, borderRadius: 16, backgroundColor: addAlpha(colors.muted, 0.45) },
  trackOn: { backgroundColor: colors.incoming },
  thumb: { width: 27, height: 27, borderRadius: 14, backgroundColor: '#ffffff' },
}));
