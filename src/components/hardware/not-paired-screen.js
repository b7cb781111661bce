import Unplug from 'lucide-react-native/icons/unplug';

import { Screen } from '../common/screen.js';
import { EmptyState } from '../common/status-view.js';
import { PairButton } from './pair-button.js';

/** Stands in for the page of a wallet or device that has been forgotten. */
export function NotPairedScreen() {
  return (
    <Screen footer={<PairButton />}>
      <EmptyState
        icon={Unplug}
        title="No longer paired"
        message="Pair the device again to see its wallets."
      />
    </Screen>
  );
}
