import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../providers/format.js';
import { ProgressBar } from '../common/progress-bar.js';
import { Text } from '../common/text.js';
import { GlassCard } from '../glass/glass-card.js';

/** What can be sent and what can be received, as the two ends of one bar. */
export function CapacityCard({ canSendSat, inboundCapacitySat }) {
  const { formatNumber, formatSats } = useFormat();
  const label = `Can send ${formatSats(canSendSat)}, can receive ${formatSats(inboundCapacitySat)}`;
  return (
    <GlassCard accessible aria-label={label}>
      <View aria-hidden style={styles.content}>
        <LabelPair color="muted" start="Can send" end="Can receive" />
        <ProgressBar
          label="Can send"
          color="lightning"
          fraction={canSendSat / Math.max(1, canSendSat + inboundCapacitySat)}
        />
        <LabelPair start={formatNumber(canSendSat)} end={formatNumber(inboundCapacitySat)} />
      </View>
    </GlassCard>
  );
}

function LabelPair({ start, end, color }) {
  return (
    <View style={styles.pair}>
      <Text variant="label" color={color} style={styles.start}>
        {start}
      </Text>
      <Text variant="label" color={color} style={styles.end}>
        {end}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  pair: { flexDirection: 'row', gap: 8 },
  start: { flex: 1 },
  end: { flex: 1, textAlign: 'right' },
});
