import Server from 'lucide-react-native/icons/server';
import ServerOff from 'lucide-react-native/icons/server-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { parseServerUrl } from '../../core/chain/server-url.js';
import { useRuntime, useSettings } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { IconBadge } from '../common/icon.js';
import { Text } from '../common/text.js';
import { GlassCard } from '../glass/glass-card.js';

const PROTOCOL_NAMES = { esplora: 'Esplora', electrum: 'Electrum' };
const APPEARANCES = {
  connecting: { label: 'Connecting…', icon: Server, color: 'muted' },
  online: { label: 'Connected', icon: Server, color: 'incoming' },
  offline: { label: 'Offline', icon: ServerOff, color: 'destructive' },
};

/** The server in use and how the connection to it stands. */
export function ServerStatusCard() {
  const { formatNumber } = useFormat();
  const { status, tip } = useStore(useRuntime().chain.store);
  const { host, protocol } = parseServerUrl(useSettings((settings) => settings.serverUrl));
  const { label, icon, color } = APPEARANCES[status];
  const details = [PROTOCOL_NAMES[protocol]];
  if (status === 'online') details.push(`Block ${formatNumber(tip.height)}`);

  return (
    <GlassCard
      accessible
      aria-label={[host, label, ...details].join(', ')}
      aria-live="polite"
      style={styles.card}
    >
      <IconBadge icon={icon} color={color} size={52} />
      <View style={styles.texts}>
        <Text variant="row">{host}</Text>
        <Text variant="caption" color={color}>
          {label}
        </Text>
        <Text variant="caption" color="muted">
          {details.join(' · ')}
        </Text>
      </View>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 1 },
});
