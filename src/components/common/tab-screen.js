import { ScrollView, View } from 'react-native';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';
import { Text } from './text.js';
import { useTabInsets } from './use-tab-insets.js';

/** A scrolling tab with a large title. */
export function TabScreen({ title, children }) {
  const styles = useStyles();
  const insets = useTabInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: PAGE_MARGIN, paddingTop: 16 },
}));
