import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useStore } from 'zustand';

import { useOnchainWallet } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';

/** Shown while the server cannot list the history of an address of the wallet `walletId`. */
export function IncompleteBalanceNotice({ walletId }) {
  const router = useRouter();
  const { formatNumber } = useFormat();
  const addressCount = useStore(
    useOnchainWallet(walletId).store,
    (state) => state.unreadableAddressCount,
  );
  if (addressCount === 0) return null;
  return (
    <Notice
      icon={CircleAlert}
      color="destructive"
      title="Your balance may be incomplete"
      message={`This server can’t list all the payments of ${formatNumber(addressCount)} of your addresses. Tap to choose another server.`}
      onPress={() => router.navigate('/settings/server')}
    />
  );
}
