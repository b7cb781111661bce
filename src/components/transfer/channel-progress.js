import { StyleSheet, View } from 'react-native';

import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { ChannelRow } from '../spending/channel-row.js';
import { useCloseFlow } from '../spending/use-close-flow.js';

/** The last step of a transfer in either direction: its state above the live `channels`. */
export function ChannelProgress({ status, channels, children }) {
  const closeFlow = useCloseFlow();
  return (
    <Screen leading="none" footer={<GlassButton label="Done" onPress={closeFlow} />}>
      <StatusView key={status.title} {...status}>
        <View style={styles.details}>
          {channels.length > 0 && (
            <GlassCard hasRows>
              <Section hasDividers>
                {channels.map((channel) => (
                  <ChannelRow key={channel.id} channel={channel} />
                ))}
              </Section>
            </GlassCard>
          )}
          {children}
        </View>
      </StatusView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', gap: 12 },
});
