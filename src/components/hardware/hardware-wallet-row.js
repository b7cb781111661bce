import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT } from '../../lib/metrics.js';
import { useFiat } from '../../providers/fiat.js';
import { useFormat } from '../../providers/format.js';
import { IconBadge } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { usePairedDevice } from './use-hardware-records.js';
import { useWalletState } from './use-wallet-state.js';

/** A hardware wallet with its balance. `record` is its Wallet record. */
export function HardwareWalletRow({ record, onPress }) {
  const { formatNumber, formatSats } = useFormat();
  const { formatFiat } = useFiat();
  const device = usePairedDevice(record.deviceId);
  // Until its first scan ends, a wallet's balance can be too low.
  const balanceSat = useWalletState(record.id, (state) =>
    state.scan.status === 'complete' ? state.balanceSat : undefined,
  );
  const isKnown = balanceSat !== undefined;
  const subtitle = record.hasPassphrase ? 'Hidden wallet' : (device?.label ?? 'Hardware wallet');

  return (
    <PressTarget
      aria-label={`${record.name}, ${subtitle}, ${isKnown ? formatSats(balanceSat) : 'checking'}`}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.row}
    >
      <IconBadge icon={record.hasPassphrase ? EyeOff : KeyRound} />
      <View style={styles.columns}>
        <View style={styles.names}>
          <Text variant="row">{record.name}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </View>
        <View style={styles.balance}>
          <Text variant="row" isTabular>
            {isKnown ? formatNumber(balanceSat) : '—'}
          </Text>
          <Text variant="caption" color="muted">
            {isKnown ? formatFiat(balanceSat) : 'Checking'}
          </Text>
        </View>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: ROW_HEIGHT,
    paddingVertical: 12,
  },
  // The balance moves below the name when one line cannot hold both.
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  names: { flexShrink: 1, gap: 1 },
  balance: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end', gap: 1 },
});
