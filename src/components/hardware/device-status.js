import { useKeepAwake } from 'expo-keep-awake';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../core/errors.js';
import { useServices } from '../../providers/application.js';
import { useErrorText } from '../../providers/format.js';
import { Heading } from '../common/heading.js';
import { useAnnouncement } from '../common/use-announcement.js';
import { GlassButton } from '../glass/glass-button.js';
import { DeviceIllustration } from './device-illustration.js';

// A step that the user still has to take keeps the neutral colour; only a failure is red.
const ILLUSTRATIONS_BY_ERROR_CODE = {
  BLUETOOTH_OFF: { badgeIcon: BluetoothOff },
  BLUETOOTH_PERMISSION_DENIED: { badgeIcon: BluetoothOff },
  BLUETOOTH_NEEDS_LOCATION: { badgeIcon: MapPinOff },
  BLUETOOTH_UNAVAILABLE: { badgeIcon: BluetoothOff, color: 'destructive' },
  DEVICE_NONE_FOUND: { badgeIcon: SearchX, displayText: '' },
  DEVICE_UNREACHABLE: { badgeIcon: SearchX, displayText: '' },
  DEVICE_LOCKED: { badgeIcon: Lock, displayText: 'Enter PIN\n_ _ _ _' },
  DEVICE_APP_CLOSED: { badgeIcon: Bitcoin, displayText: '‹   Bitcoin   ›' },
  DEVICE_APP_OUTDATED: { badgeIcon: Bitcoin, displayText: 'Bitcoin' },
  DEVICE_WALLET_MISMATCH: { badgeIcon: KeyRound },
  DEVICE_REJECTED: { badgeIcon: X, displayText: 'Rejected', color: 'destructive' },
  DEVICE_TIMEOUT: { badgeIcon: Clock, displayText: '', color: 'destructive' },
  DEVICE_DISCONNECTED: { badgeIcon: Unplug, displayText: '', color: 'destructive' },
};
const FAILURE_ILLUSTRATION = { badgeIcon: TriangleAlert, displayText: '', color: 'destructive' };

/** A state of the device that fills the page. Other props go to the illustration. */
export function DeviceStatus({ title, message, isWaiting, children, ...illustrationProps }) {
  useAnnouncement(title);
  return (
    <View aria-live="polite" style={styles.status}>
      {isWaiting && <ScreenWakeLock />}
      <DeviceIllustration isWaiting={isWaiting} {...illustrationProps} />
      <Heading title={title} message={message} isCentered />
      {children}
    </View>
  );
}

/** The user's hands are on the device, and a phone that falls asleep would end the operation. */
function ScreenWakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function DeviceConnecting({
  message = 'Keep your device unlocked, with its Bitcoin app open.',
}) {
  return <DeviceStatus title="Connecting" message={message} isWaiting />;
}

export function DeviceError({ error, children }) {
  const illustration = ILLUSTRATIONS_BY_ERROR_CODE[error.code] ?? FAILURE_ILLUSTRATION;
  return (
    <DeviceStatus {...useErrorText(error)} {...illustration}>
      {children}
    </DeviceStatus>
  );
}

/** The buttons that can resolve `error`. */
export function DeviceErrorActions({ error, onRetry }) {
  const { system } = useServices();
  if (hasErrorCode(error, 'BLUETOOTH_UNAVAILABLE', 'PLAN_STALE')) return null;
  const needsPermission = hasErrorCode(error, 'BLUETOOTH_PERMISSION_DENIED');
  return (
    <>
      {needsPermission && (
        <GlassButton label="Open Settings" icon={Settings} onPress={() => system.openSettings()} />
      )}
      <GlassButton
        label="Retry"
        icon={RotateCw}
        variant={needsPermission ? 'secondary' : 'primary'}
        onPress={onRetry}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingVertical: 4 },
});
