import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';

import { useFiat } from '../../providers/fiat.js';
import { useFormat } from '../../providers/format.js';
import { AmountRow } from '../common/amount-row.js';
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
    <AmountRow
      icon={record.hasPassphrase ? EyeOff : KeyRound}
      title={record.name}
      status={subtitle}
      amount={isKnown ? formatNumber(balanceSat) : '—'}
      caption={isKnown ? formatFiat(balanceSat) : 'Checking'}
      label={`${record.name}, ${subtitle}, ${isKnown ? formatSats(balanceSat) : 'checking'}`}
      onPress={onPress}
    />
  );
}
