import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';

import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useNow } from '../../providers/use-now.js';
import { Chip } from '../common/chip.js';
import { Text } from '../common/text.js';

const AGE_UPDATE_INTERVAL_MS = 30_000;

/** The caption above a balance, which becomes "Offline" with the age of the cached figure. */
export function ConnectionStatus({ caption }) {
  if (useIsOffline()) return <OfflineChip />;
  return (
    <Text variant="caption" color="muted" isCentered>
      {caption}
    </Text>
  );
}

function OfflineChip() {
  const { formatAge } = useFormat();
  const lastSyncedAtMs = useStore(useRuntime().hotWallet.store, (state) => state.lastSyncedAtMs);
  useNow(AGE_UPDATE_INTERVAL_MS);
  const label = lastSyncedAtMs ? `Offline · updated ${formatAge(lastSyncedAtMs)}` : 'Offline';
  return <Chip label={label} icon={WifiOff} />;
}
