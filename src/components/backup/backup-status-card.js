import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../common/icon.js';
import { Text } from '../common/text.js';
import { GlassCard } from '../glass/glass-card.js';

/** One kind of backup: its state, what it covers, and its actions as `children`. */
export function BackupStatusCard({ icon, color, title, status, description, children }) {
  return (
    <GlassCard style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} color={color} />
        <View style={styles.texts}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          <Text variant="caption" color={color}>
            {status}
          </Text>
        </View>
      </View>
      <Text color="muted">{description}</Text>
      {children}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
