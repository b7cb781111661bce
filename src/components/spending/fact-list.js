import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../common/icon.js';
import { Text } from '../common/text.js';

/** Things to know before acting. Each of `facts` is `{ icon, color, title, message }`. */
export function FactList({ facts }) {
  return (
    <View style={styles.list}>
      {facts.map(({ icon, color, title, message }) => (
        <View key={title} accessible style={styles.fact}>
          <IconBadge icon={icon} color={color} />
          <View style={styles.texts}>
            <Text variant="row">{title}</Text>
            <Text color="muted" style={styles.message}>
              {message}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 20, paddingVertical: 8 },
  fact: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: 2 },
  message: { fontSize: 15, lineHeight: 21 },
});
