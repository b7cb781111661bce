import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/common/text.js';
import { createThemedStyles } from '../../src/providers/theme.js';

export function PanelSection({ title, children }) {
  return (
    <View style={useStyles().section}>
      <Text variant="caption" color="muted" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ChipRow({ children }) {
  return <View style={styles.chips}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 6, paddingTop: 14, borderTopWidth: 1, borderColor: colors.border },
}));

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
