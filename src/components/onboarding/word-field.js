import { TextInput, View } from 'react-native';

import { PILL_RADIUS } from '../../lib/metrics.js';
import { DEFAULT_MAX_FONT_SCALE, TEXT_STYLES } from '../../lib/typography.js';
import { createThemedStyles, useTheme } from '../../providers/theme.js';
import { Text } from '../common/text.js';
import { WORD_INPUT_PROPS } from './secret-input-props.js';

/** The numbered field of one word. Other props go to the TextInput. */
export function WordField({ index, isFocused, isInvalid, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <Text variant="caption" color="muted" isTabular aria-hidden style={styles.number}>
        {index + 1}
      </Text>
      <TextInput
        {...WORD_INPUT_PROPS}
        aria-label={`Word ${index + 1}`}
        accessibilityHint={isInvalid ? 'Not on the word list' : undefined}
        cursorColor={colors.foreground}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        submitBehavior="submit"
        style={[styles.input, isInvalid && styles.invalidInput]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.foreground },
  invalid: { borderColor: colors.destructive },
  number: { minWidth: 20 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingVertical: 0,
    paddingLeft: 7,
    paddingRight: 4,
    fontFamily: TEXT_STYLES.row.fontFamily,
    fontSize: 17,
    color: colors.foreground,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalidInput: { color: colors.destructive },
}));
