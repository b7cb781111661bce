import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { ListRow } from '../common/list-row.js';
import { ErrorNotice } from '../common/notice.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { useRequirePin } from '../security/use-require-pin.js';

/** The imported settings that only the PIN can apply. */
export function PendingSettingsCard({ pendingSettings }) {
  const { backup } = useRuntime();
  const { formatSats } = useFormat();
  const requirePin = useRequirePin();
  const { quickPayEnabled, quickPayDailyLimitSat, serverUrl } = pendingSettings;
  const approval = useAction(async () => {
    if (await requirePin({ title: 'Enter your PIN' })) await backup.applyPendingSettings();
  });
  const refusal = useAction(backup.discardPendingSettings);

  return (
    <GlassCard>
      <Text variant="row" role="heading">
        Also use these settings?
      </Text>
      <Text variant="caption" color="muted">
        From your backup file. They need your PIN.
      </Text>
      <Section hasDividers>
        {quickPayEnabled && <ListRow title="Quick pay" value="On" />}
        {quickPayDailyLimitSat !== undefined && (
          <ListRow title="Daily limit" value={formatSats(quickPayDailyLimitSat)} />
        )}
        {serverUrl !== undefined && <ListRow title="Server" subtitle={serverUrl} />}
      </Section>
      <View style={styles.actions}>
        <ErrorNotice error={approval.error ?? refusal.error} />
        <GlassButton label="Use these settings" onPress={approval.run} />
        <GlassButton variant="plain" label="Keep mine" onPress={refusal.run} />
      </View>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 6, paddingTop: 6 },
});
