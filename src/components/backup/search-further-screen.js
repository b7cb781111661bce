import { Redirect, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useIsOffline, useOnchainWallet } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { DetailRow } from '../common/detail-row.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { ProgressBar } from '../common/progress-bar.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { useHotWalletRecord } from './use-hot-wallet-record.js';

const START_LABELS = {
  idle: 'Start search',
  cancelled: 'Continue search',
  failed: 'Try again',
  complete: 'Search again',
};

/** The wide scan of the wallet `walletId`, which defaults to Savings. */
export function SearchFurtherScreen() {
  const { walletId = HOT_WALLET_ID } = useLocalSearchParams();
  const wallet = useOnchainWallet(walletId);
  return wallet ? <WalletSearch wallet={wallet} /> : <Redirect href="/" />;
}

function WalletSearch({ wallet }) {
  const { formatNumber, formatSats } = useFormat();
  const isOffline = useIsOffline();
  const search = useStore(wallet.store, (state) => state.search);
  const balanceSat = useStore(wallet.store, (state) => state.balanceSat);
  const isEmpty = useStore(wallet.store, (state) => state.activities.length === 0);
  const isRestored = useHotWalletRecord()?.origin === 'restored';
  const isHotWallet = wallet.id === HOT_WALLET_ID;
  const { status } = search;

  return (
    <Screen
      title="Search further"
      footer={
        status === 'searching' ? (
          <GlassButton variant="secondary" label="Cancel" onPress={() => wallet.cancelSearch()} />
        ) : (
          <GlassButton
            variant={status === 'complete' ? 'secondary' : 'primary'}
            label={START_LABELS[status]}
            isDisabled={isOffline}
            onPress={() => wallet.searchFurther()}
          />
        )
      }
    >
      <StatusView {...getStatusProps(search)}>
        {status !== 'idle' && status !== 'complete' && (
          <ProgressBar label="Search progress" fraction={search.progress} color="onchain" />
        )}
      </StatusView>
      {status === 'failed' && <ErrorNotice error={{ code: search.errorCode, details: {} }} />}
      {isOffline && status !== 'failed' && (
        <Notice icon={WifiOff} title="Offline" message="The search needs a connection." />
      )}
      {status !== 'idle' && (
        <GlassCard hasRows>
          <Section hasDividers>
            <DetailRow label="Addresses checked" value={formatNumber(search.checkedAddressCount)} />
            <DetailRow
              label="New transactions"
              value={formatNumber(search.foundTransactionCount)}
            />
            <DetailRow label={isHotWallet ? 'Savings' : 'Balance'} value={formatSats(balanceSat)} />
          </Section>
        </GlassCard>
      )}
      {isHotWallet && isRestored && isEmpty && status !== 'searching' && (
        <Notice
          icon={KeyRound}
          title="Check the passphrase"
          message="A missing or mistyped passphrase opens a different, empty wallet. To try another, wipe this wallet in Settings and restore again."
        />
      )}
    </Screen>
  );
}

function getStatusProps({ status, foundTransactionCount }) {
  switch (status) {
    case 'searching':
      return {
        isBusy: true,
        title: 'Searching',
        message: 'This can take a while. You can use the rest of Holdfast meanwhile.',
      };
    case 'cancelled':
    case 'failed':
      return {
        icon: Search,
        color: 'muted',
        title: 'The search is not finished',
        message: 'What it found so far is kept, and it continues where it stopped.',
      };
    case 'complete':
      return {
        icon: Check,
        color: 'incoming',
        title: foundTransactionCount > 0 ? 'Found more' : 'Nothing more found',
        message: 'Holdfast checked 1,000 addresses past the last used one.',
      };
    default:
      return {
        icon: Search,
        color: 'onchain',
        title: 'Missing some bitcoin?',
        message:
          'A restore stops after 20 unused addresses in a row. If another wallet skipped more, this search looks up to 1,000 ahead.',
      };
  }
}
