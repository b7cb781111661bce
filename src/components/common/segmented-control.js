import { View } from 'react-native';

import { MIN_TARGET_SIZE, PILL_RADIUS } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';
import { PressTarget } from './press-target.js';
import { Text } from './text.js';

/** `options` are `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressTarget
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="row"
              color={isSelected ? 'background' : 'foreground'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {option.label}
            </Text>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: PILL_RADIUS,
  },
  selected: { backgroundColor: colors.foreground },
  label: { fontSize: 15 },
}));
