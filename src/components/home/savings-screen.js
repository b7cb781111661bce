import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { ActivityList } from '../activity/activity-list.js';
import { AmountDisplay } from '../common/amount-display.js';
import { DetailRow } from '../common/detail-row.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { ConnectionStatus } from './connection-status.js';

export function SavingsScreen() {
  const router = useRouter();
  const isOffline = useIsOffline();
  return (
    <Screen
      title="Savings"
      isScrollable={false}
      footer={
        <GlassButton
          label="Transfer to spending"
          icon={ArrowRight}
          isDisabled={isOffline}
          onPress={() => router.navigate('/transfer')}
        />
      }
    >
      <ActivityList
        walletId={HOT_WALLET_ID}
        layer="onchain"
        header={<SavingsSummary />}
        bottomInset={0}
      />
    </Screen>
  );
}

function SavingsSummary() {
  const router = useRouter();
  const { formatSats, formatCount } = useFormat();
  const { balanceSat, spendableSat, pendingSat, utxos } = useStore(useRuntime().hotWallet.store);
  const frozenSat = utxos.reduce((sum, utxo) => sum + (utxo.frozen ? utxo.valueSat : 0), 0);
  return (
    <View style={styles.summary}>
      <View style={styles.balance}>
        <ConnectionStatus caption="On-chain" />
        <AmountDisplay label="Savings" amountSat={balanceSat} />
      </View>
      <GlassCard hasRows>
        <Section hasDividers>
          <DetailRow label="Can send" value={formatSats(spendableSat)} />
          {pendingSat > 0 && <DetailRow label="Confirming" value={formatSats(pendingSat)} />}
          {frozenSat > 0 && <DetailRow label="Frozen" value={formatSats(frozenSat)} />}
          <DetailRow
            label="Coins"
            value={formatCount(utxos.length, 'coin')}
            onPress={() =>
              router.navigate({ pathname: '/coins', params: { walletId: HOT_WALLET_ID } })
            }
          />
        </Section>
      </GlassCard>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 16, paddingBottom: 4 },
  balance: { alignItems: 'center', gap: 2 },
});
