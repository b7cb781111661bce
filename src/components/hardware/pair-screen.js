import { useLocalSearchParams, useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';

import { Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import {
  DeviceConnecting,
  DeviceError,
  DeviceErrorActions,
  DeviceStatus,
} from './device-status.js';
import { PairIntro } from './pair-intro.js';
import { PairSearch } from './pair-search.js';
import { PairSetup } from './pair-setup.js';
import { usePairedDevice } from './use-hardware-records.js';
import { usePairing } from './use-pairing.js';

/** With `deviceId`, adds a wallet of that paired device: `kind` is 'hidden' or 'addressType'. */
export function PairScreen() {
  const { deviceId, kind } = useLocalSearchParams();
  const knownDevice = usePairedDevice(deviceId);
  const pairing = usePairing({ knownDevice, isHiddenAtFirst: kind === 'hidden' });
  const { step, error, isHidden } = pairing;
  const screenProps = { title: isHidden ? 'Add hidden wallet' : 'Pair a device', leading: 'close' };

  if (step === 'setup') {
    return (
      <PairSetup
        pairing={pairing}
        screenProps={screenProps}
        isAddingTypeAtFirst={kind === 'addressType'}
      />
    );
  }
  if (step === 'paired') return <PairResult pairing={pairing} />;

  const restartButton = (
    <GlassButton label="Start over" variant="plain" onPress={() => pairing.restart({ isHidden })} />
  );
  if (error) {
    const actions = <DeviceErrorActions error={error} onRetry={pairing.proceed} />;
    return (
      <Screen
        {...screenProps}
        footer={
          <>
            {actions}
            {restartButton}
          </>
        }
      >
        <DeviceError error={error} />
      </Screen>
    );
  }
  if (step === 'connect') {
    return (
      <Screen {...screenProps} footer={restartButton}>
        <DeviceConnecting message="If both screens show a pairing code, check that it’s the same and confirm it on both." />
      </Screen>
    );
  }
  if (step === 'search') return <PairSearch pairing={pairing} screenProps={screenProps} />;
  return <PairIntro pairing={pairing} screenProps={screenProps} />;
}

function PairResult({ pairing }) {
  const router = useRouter();
  const footer = (
    <>
      <GlassButton
        label="Add a hidden wallet"
        icon={EyeOff}
        variant="secondary"
        onPress={() => pairing.restart({ isHidden: true })}
      />
      <GlassButton label="Done" onPress={() => router.back()} />
    </>
  );
  return (
    <Screen leading="none" footer={footer}>
      <DeviceStatus
        title="Paired"
        message={`“${pairing.wallet.name}” is on Home now. This phone can watch it, and only your device can spend from it.`}
        badgeIcon={Check}
        color="incoming"
      >
        {pairing.wallet.hasPassphrase && (
          <Notice
            icon={KeyRound}
            title="Check the passphrase once"
            message="A typo opens a different wallet. Restart the device and enter it again before you verify your first address."
          />
        )}
      </DeviceStatus>
    </Screen>
  );
}
