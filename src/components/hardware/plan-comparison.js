import { StyleSheet, View } from 'react-native';

import { formatBtcAmount } from '../../core/amounts.js';
import { useFormat } from '../../providers/format.js';
import { AddressText } from '../common/address-text.js';
import { DetailRow } from '../common/detail-row.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';
import { GlassCard } from '../glass/glass-card.js';

/** What the device displays for `plan`, in its order. It hides change, which it checks itself. */
export function PlanComparison({ plan }) {
  const payments = plan.outputs.filter(({ role, address }) => role !== 'change' && address);
  return (
    <GlassCard hasRows>
      <Section hasDividers>
        {payments.length === 0 && <DetailRow label="Amount" value="Self-transfer" />}
        {payments.flatMap(({ address, valueSat }) => [
          <BitcoinRow key={`amount-${address}`} label="Amount" amountSat={valueSat} />,
          <View key={`address-${address}`} style={styles.address}>
            <Text variant="label" color="muted">
              Address
            </Text>
            <AddressText address={address} />
          </View>,
        ])}
        <BitcoinRow label="Fees" amountSat={plan.feeSat} />
      </Section>
    </GlassCard>
  );
}

/** The device shows BTC with a decimal point, whatever the phone's locale. */
function BitcoinRow({ label, amountSat }) {
  const { formatSats } = useFormat();
  const btcText = `${formatBtcAmount(amountSat)} BTC`;
  return (
    <View accessible aria-label={`${label}, ${btcText}`} style={styles.row}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View style={styles.values}>
        <Text variant="row">{btcText}</Text>
        <Text variant="caption" color="muted">
          {formatSats(amountSat)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  address: { gap: 4, paddingVertical: 12 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingVertical: 11,
  },
  values: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
