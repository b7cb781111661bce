import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';
import { Header } from './header.js';

/** The content of a route that is presented with SHEET_OPTIONS. */
export function Sheet({ title, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.sheet, { paddingBottom: insets.bottom + PAGE_MARGIN }]}>
      <Header title={title} leading="close" />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { paddingTop: 10, backgroundColor: colors.background },
  content: { gap: 16, paddingHorizontal: PAGE_MARGIN, paddingTop: 4 },
}));
