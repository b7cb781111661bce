import { useLocalSearchParams, useRouter } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';

import { useRuntime } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { DeviceStatus } from './device-status.js';
import { NotPairedScreen } from './not-paired-screen.js';
import { useHardwareWallet, usePairedDevice } from './use-hardware-records.js';

/** Confirms forgetting the wallet `walletId`, or the device `deviceId` with its wallets. */
export function ForgetScreen() {
  const router = useRouter();
  const { hardware } = useRuntime();
  const { walletId, deviceId } = useLocalSearchParams();
  // The records are kept, so that the page stays as it is while it slides away.
  const [wallet] = useState(useHardwareWallet(walletId));
  const [device] = useState(usePairedDevice(deviceId));
  const forgetting = useAction(async () => {
    await (wallet ? hardware.forgetWallet(walletId) : hardware.forgetDevice(deviceId));
    router.dismissAll();
  });
  if (!wallet && !device) return <NotPairedScreen />;

  const footer = (
    <>
      <ErrorNotice error={forgetting.error} />
      <GlassButton
        label="Forget"
        variant="destructive"
        isBusy={forgetting.isPending}
        onPress={forgetting.run}
      />
      <GlassButton label="Keep it" variant="plain" onPress={() => router.back()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <DeviceStatus
        title={`Forget “${wallet?.name ?? device.label}”?`}
        message={getConsequenceText(wallet)}
        displayText=""
        badgeIcon={Unplug}
        color="destructive"
      />
    </Screen>
  );
}

function getConsequenceText(wallet) {
  if (!wallet) {
    return 'Its wallets leave this phone. Your bitcoin doesn’t move, and it’s back when you pair the device again.';
  }
  const condition = wallet.hasPassphrase ? ' with the same passphrase' : '';
  return `Its balance and activity leave this phone. Your bitcoin doesn’t move, and it’s back when you pair the device again${condition}.`;
}
