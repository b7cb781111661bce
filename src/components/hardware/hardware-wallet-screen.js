import { useLocalSearchParams, useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { useOnchainWallet } from '../../providers/application.js';
import { ActivityList } from '../activity/activity-list.js';
import { HEADER_BUTTON_SIZE } from '../common/header.js';
import { Screen } from '../common/screen.js';
import { SkeletonRows } from '../common/skeleton.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { HardwareWalletSummary } from './hardware-wallet-summary.js';
import { NotPairedScreen } from './not-paired-screen.js';
import { useHardwareWallet } from './use-hardware-records.js';

export function HardwareWalletScreen() {
  const router = useRouter();
  const { walletId } = useLocalSearchParams();
  const record = useHardwareWallet(walletId);
  const wallet = useOnchainWallet(walletId);
  if (!record) return <NotPairedScreen />;

  const detailsButton = (
    <GlassIconButton
      icon={Ellipsis}
      label="Wallet details"
      size={HEADER_BUTTON_SIZE}
      onPress={() =>
        router.navigate({ pathname: '/settings/devices/wallet', params: { walletId } })
      }
    />
  );
  return (
    <Screen title={record.name} trailing={detailsButton} isScrollable={!wallet}>
      {wallet ? (
        <ActivityList
          walletId={walletId}
          header={<HardwareWalletSummary record={record} wallet={wallet} />}
        />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
