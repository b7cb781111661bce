import { useLocalSearchParams } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useOnchainWallet, useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { AddressText } from '../common/address-text.js';
import { AmountDisplay } from '../common/amount-display.js';
import { CopyRow, DetailRow } from '../common/detail-row.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { EmptyState } from '../common/status-view.js';
import { ToggleRow } from '../common/toggle-row.js';
import { GlassCard } from '../glass/glass-card.js';
import { TagEditor } from '../labels/tag-editor.js';
import { describeCoinStatus } from './coin-row.js';

/** One coin: its tags, its freeze switch and where it came from. */
export function CoinScreen() {
  const { walletId, outpoint } = useLocalSearchParams();
  const { labels } = useRuntime();
  const formatter = useFormat();
  const utxo = useStore(useOnchainWallet(walletId).store, ({ utxos }) =>
    utxos.find((candidate) => candidate.outpoint === outpoint),
  );
  const labelKey = `coin:${outpoint}`;
  const freeze = useAction((frozen) => labels.updateLabel(labelKey, { frozen }));

  if (!utxo) {
    return (
      <Screen title="Coin">
        <EmptyState icon={Coins} title="This coin is gone" message="It was spent or replaced." />
      </Screen>
    );
  }
  return (
    <Screen title="Coin">
      <AmountDisplay amountSat={utxo.valueSat} />
      <GlassCard hasRows>
        <ToggleRow
          title="Freeze"
          subtitle="No payment, boost or transfer spends it"
          icon={Snowflake}
          isOn={utxo.frozen}
          onChange={freeze.run}
        />
      </GlassCard>
      <ErrorNotice error={freeze.error} />
      <GlassCard hasRows>
        <Section hasDividers>
          <DetailRow label="Status" value={describeCoinStatus(utxo, formatter)} />
          <CopyRow label="Transaction" text={utxo.txid} />
        </Section>
      </GlassCard>
      <GlassCard>
        <Section title={utxo.isChange ? 'Change address' : 'Address'}>
          <AddressText address={utxo.address} selectable style={styles.address} />
        </Section>
      </GlassCard>
      <TagEditor labelKey={labelKey} />
    </Screen>
  );
}

const styles = StyleSheet.create({ address: { fontSize: 16 } });
