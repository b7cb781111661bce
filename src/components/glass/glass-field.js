import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { BUTTON_HEIGHT, FIELD_RADIUS } from '../../lib/metrics.js';
import { DEFAULT_MAX_FONT_SCALE, TEXT_STYLES } from '../../lib/typography.js';
import { createThemedStyles, useTheme } from '../../providers/theme.js';
import { Icon } from '../common/icon.js';
import { Text } from '../common/text.js';

/** A labelled text input with its hint or error below. Other props go to the TextInput. */
export function GlassField({
  label,
  showsLabel = true,
  icon,
  trailing,
  hint,
  errorText,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.group, style]}>
      {showsLabel && (
        <Text variant="caption" color="muted" aria-hidden style={styles.caption}>
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, !!errorText && styles.invalid]}>
        {icon && <Icon icon={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.foreground}
          maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {!!errorText && (
        <Text variant="caption" color="destructive" role="alert" style={styles.caption}>
          {errorText}
        </Text>
      )}
      {!errorText && !!hint && (
        <Text variant="caption" color="muted" style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 6 },
  caption: { paddingHorizontal: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: FIELD_RADIUS,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.foreground },
  invalid: { borderColor: colors.destructive },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    paddingHorizontal: 0,
    fontFamily: TEXT_STYLES.label.fontFamily,
    fontSize: 17,
    color: colors.foreground,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
