import { View } from 'react-native';

import { createThemedStyles } from '../../providers/theme.js';
import { Text } from '../common/text.js';

/** `rows` of `{ label, value }` for a screen's footer, so that Confirm never shows without them. */
export function CostSummary({ rows }) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      {rows.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.row}>
          <Text variant="label" color="muted" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    gap: 6,
    paddingTop: 12,
    paddingBottom: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', gap: 14 },
  value: { flex: 1, textAlign: 'right' },
}));
