import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOnchainWallet } from '../../providers/application.js';
import { useFiat } from '../../providers/fiat.js';
import { useFormat } from '../../providers/format.js';
import { IconBadge } from '../common/icon.js';
import { ListRow } from '../common/list-row.js';
import { Text } from '../common/text.js';
import { usePairedDevice } from './use-hardware-records.js';

/** A hardware wallet with its balance. `record` is its Wallet record. */
export function HardwareWalletRow({ record, onPress }) {
  const wallet = useOnchainWallet(record.id);
  const device = usePairedDevice(record.deviceId);
  const rowProps = {
    title: record.name,
    subtitle: record.hasPassphrase ? 'Hidden wallet' : device?.label,
    leading: <IconBadge icon={record.hasPassphrase ? EyeOff : KeyRound} />,
    onPress,
  };
  // The runtime starts a wallet a moment after its record is saved.
  return wallet ? <BalanceRow wallet={wallet} {...rowProps} /> : <ListRow {...rowProps} />;
}

function BalanceRow({ wallet, ...rowProps }) {
  const { formatNumber, formatSats } = useFormat();
  const { formatFiat } = useFiat();
  const balanceSat = useStore(wallet.store, (state) => state.balanceSat);
  const isBalanceKnown = useStore(wallet.store, ({ scan }) => scan.status === 'complete');
  const balanceLabel = isBalanceKnown ? formatSats(balanceSat) : 'checking the balance';
  return (
    <ListRow
      {...rowProps}
      aria-label={[rowProps.title, rowProps.subtitle, balanceLabel].filter(Boolean).join(', ')}
      trailing={
        <View style={styles.balance}>
          <Text variant="row" isTabular>
            {isBalanceKnown ? formatNumber(balanceSat) : '—'}
          </Text>
          <Text variant="caption" color="muted">
            {isBalanceKnown ? formatFiat(balanceSat) : 'Checking'}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  balance: { maxWidth: '50%', alignItems: 'flex-end', gap: 1 },
});
