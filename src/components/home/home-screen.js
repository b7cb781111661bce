import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { MIN_TARGET_SIZE } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';
import { useBalances } from '../../providers/wallet-data.js';
import { ActivityList } from '../activity/activity-list.js';
import { BackupBanner } from '../backup/backup-banner.js';
import { RestoreProgress } from '../backup/restore-progress.js';
import { AmountDisplay } from '../common/amount-display.js';
import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { useTabInsets } from '../common/use-tab-insets.js';
import { HardwareWalletList } from '../hardware/hardware-wallet-list.js';
import { IncompleteBalanceNotice } from '../server/incomplete-balance-notice.js';
import { LightningNotices } from '../spending/lightning-notices.js';
import { BalanceSplit } from './balance-split.js';
import { ConnectionStatus } from './connection-status.js';
import { HomeActions } from './home-actions.js';

export function HomeScreen() {
  const styles = useStyles();
  const insets = useTabInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ActivityList walletId={HOT_WALLET_ID} header={<HomeHeader />} bottomInset={insets.bottom} />
    </View>
  );
}

function HomeHeader() {
  const styles = useStyles();
  const router = useRouter();
  const { totalBalanceSat } = useBalances();
  return (
    <View style={styles.header}>
      <View>
        <View style={styles.topLine}>
          <View style={styles.status}>
            <ConnectionStatus caption="Total balance" />
          </View>
          <PressTarget
            aria-label="Search activity"
            pressedScale={0.85}
            onPress={() => router.navigate('/activity')}
            style={styles.search}
          >
            <Icon icon={Search} size={22} color="muted" />
          </PressTarget>
        </View>
        <AmountDisplay label="Total balance" amountSat={totalBalanceSat} />
      </View>
      <BalanceSplit />
      <HomeActions />
      <RestoreProgress />
      <IncompleteBalanceNotice walletId={HOT_WALLET_ID} />
      <BackupBanner />
      <LightningNotices />
      <HardwareWalletList />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: 16, paddingTop: 4, paddingBottom: 4 },
  topLine: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -10,
    marginBottom: -8,
    paddingLeft: MIN_TARGET_SIZE,
    zIndex: 1,
  },
  status: { flex: 1, alignItems: 'center' },
  search: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
