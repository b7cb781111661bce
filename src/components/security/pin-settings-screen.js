import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Timer from 'lucide-react-native/icons/timer';

import { AUTO_LOCK_TIMEOUT_MS } from '../../core/security/auto-lock.js';
import { formatDuration } from '../../lib/format.js';
import { useApplication, useSettings } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ListRow } from '../common/list-row.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { ToggleRow } from '../common/toggle-row.js';
import { useBiometricMethod } from './use-biometric-method.js';
import { useRequirePin } from './use-require-pin.js';

export function PinSettingsScreen() {
  const router = useRouter();
  const { security, services, settings } = useApplication();
  const requirePin = useRequirePin();
  const method = useBiometricMethod();
  const isBiometricsOn = useSettings((state) => state.biometrics);
  const biometricsChange = useAction(async (isOn) => {
    if (!isOn) await settings.update({ biometrics: false });
    else if (await requirePin({ title: 'Enter your PIN' })) await security.enableBiometrics();
  });

  return (
    <Screen title="PIN and unlock">
      <Section hasDividers>
        <ListRow
          icon={RectangleEllipsis}
          title="Change PIN"
          onPress={() => router.navigate('/settings/change-pin')}
        />
        {method && (
          <ToggleRow
            icon={method.icon}
            title={`Unlock with ${method.name}`}
            subtitle="Sending still asks for your PIN"
            isOn={isBiometricsOn}
            onChange={biometricsChange.run}
          />
        )}
        {method === null && (
          <ListRow
            icon={ScanFace}
            title="Unlock with face or fingerprint"
            subtitle="Set it up, and allow it for Holdfast, in your phone’s settings"
            onPress={() => services.system.openSettings()}
          />
        )}
        <ListRow icon={Lock} title="Lock now" onPress={security.lock} />
      </Section>
      <ErrorNotice error={biometricsChange.error} />
      <Notice
        icon={Timer}
        title="Holdfast locks by itself"
        message={`At every launch, and after ${formatDuration(AUTO_LOCK_TIMEOUT_MS)} in the background. Five wrong PINs start a lockout that doubles each time.`}
      />
    </Screen>
  );
}
