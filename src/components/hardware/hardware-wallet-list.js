import { useRouter } from 'expo-router';

import { Section } from '../common/section.js';
import { HardwareWalletRow } from './hardware-wallet-row.js';
import { useHardwareWallets } from './use-hardware-records.js';

/** Home's way into each hardware wallet. Renders nothing without one. */
export function HardwareWalletList() {
  const router = useRouter();
  const records = useHardwareWallets();
  if (records.length === 0) return null;
  return (
    <Section title="Hardware wallets · not in the total" hasDividers>
      {records.map((record) => (
        <HardwareWalletRow
          key={record.id}
          record={record}
          onPress={() =>
            router.navigate({ pathname: '/hardware/[walletId]', params: { walletId: record.id } })
          }
        />
      ))}
    </Section>
  );
}
