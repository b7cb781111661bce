import { useRouter } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Inbox from 'lucide-react-native/icons/inbox';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useOnchainWallet, useRuntime } from '../../providers/application.js';
import { useTheme } from '../../providers/theme.js';
import { useAction } from '../../providers/use-action.js';
import { useActivities } from '../../providers/wallet-data.js';
import { Chip } from '../common/chip.js';
import { SkeletonRows } from '../common/skeleton.js';
import { EmptyState } from '../common/status-view.js';
import { ActivityRows } from './activity-rows.js';

/** A wallet's whole history below `header`, with pull to refresh. `layer` limits it to one layer. */
export function ActivityList({ walletId, layer, header, bottomInset }) {
  const { colors } = useTheme();
  const activities = useActivities(walletId, layer);
  const refresh = useAction(useRuntime().refresh);
  return (
    <ActivityRows
      activities={activities}
      header={header}
      emptyState={<EmptyHistory walletId={walletId} />}
      bottomInset={bottomInset}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.run}
          tintColor={colors.muted}
        />
      }
    />
  );
}

function EmptyHistory({ walletId }) {
  const router = useRouter();
  const scanStatus = useStore(useOnchainWallet(walletId).store, (state) => state.scan.status);
  // Only a completed scan shows that the wallet is empty.
  if (scanStatus !== 'complete') return <SkeletonRows />;
  const params = walletId === HOT_WALLET_ID ? {} : { walletId };
  return (
    <EmptyState icon={Inbox} title="No activity yet" message="Your payments will show up here.">
      <Chip
        label="Get your first sats"
        icon={ArrowDownLeft}
        onPress={() => router.navigate({ pathname: '/receive', params })}
      />
    </EmptyState>
  );
}
