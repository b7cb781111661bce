import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../providers/theme.js';

/** `fraction` is 0 to 1. */
export function ProgressBar({ label, fraction, color = 'foreground' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 12,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  bar: { height: '100%', borderRadius: 6 },
}));
