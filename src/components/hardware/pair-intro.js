import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';

import { IconBadge } from '../common/icon.js';
import { ListRow } from '../common/list-row.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { DeviceStatus } from './device-status.js';

const OPEN_APP_STEP = {
  icon: Bitcoin,
  title: 'Open its Bitcoin app',
  subtitle: 'Version 2.1.0 or later',
};

const STANDARD_INTRO = {
  status: {
    title: 'Connect your Ledger',
    message: 'Its keys stay on the device, and every payment is approved on its screen.',
  },
  steps: [
    { icon: LockOpen, title: 'Unlock it', subtitle: 'Nano X, Nano Gen5, Flex or Stax' },
    OPEN_APP_STEP,
    { icon: Bluetooth, title: 'Allow Bluetooth', subtitle: 'Used only to reach your device' },
  ],
};

const HIDDEN_INTRO = {
  status: {
    title: 'Open the hidden wallet',
    message: 'A passphrase opens a separate wallet. You never type it on this phone.',
    displayText: 'Passphrase\n* * * * * *',
    badgeIcon: EyeOff,
  },
  steps: [
    {
      icon: KeyRound,
      title: 'Enter the passphrase on your device',
      subtitle: 'In its settings, or unlock it with the PIN tied to the passphrase',
    },
    OPEN_APP_STEP,
  ],
};

export function PairIntro({ pairing, screenProps }) {
  const { status, steps } = pairing.isHidden ? HIDDEN_INTRO : STANDARD_INTRO;
  const label = pairing.device ? 'Connect' : 'Search for devices';
  return (
    <Screen
      {...screenProps}
      footer={<GlassButton label={label} icon={Bluetooth} onPress={pairing.proceed} />}
    >
      <DeviceStatus {...status}>
        <View>
          {steps.map(({ icon, title, subtitle }) => (
            <ListRow
              key={title}
              leading={<IconBadge icon={icon} />}
              title={title}
              subtitle={subtitle}
            />
          ))}
        </View>
      </DeviceStatus>
    </Screen>
  );
}
