import { View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';
import { Icon } from './icon.js';
import { PressTarget } from './press-target.js';
import { Text } from './text.js';

/** A small pill: a status, or with `onPress` a control with a full-size target. */
export function Chip({
  label,
  icon,
  color = 'foreground',
  iconColor = color,
  isSelected = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const pill = (
    <View
      style={[
        styles.pill,
        onPress ? styles.pressablePill : style,
        isSelected && styles.selectedPill,
      ]}
    >
      {icon && <Icon icon={icon} size={15} color={isSelected ? 'background' : iconColor} />}
      <Text
        variant="caption"
        color={isSelected ? 'background' : color}
        style={[styles.label, onPress && styles.pressableLabel]}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <PressTarget aria-label={label} onPress={onPress} style={[styles.target, style]} {...props}>
      {pill}
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: 3,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: 20,
    backgroundColor: colors.fill,
  },
  pressablePill: { paddingHorizontal: 15, paddingVertical: 9 },
  selectedPill: { backgroundColor: colors.foreground },
  label: { flexShrink: 1 },
  pressableLabel: { fontSize: 15, lineHeight: 20 },
}));
