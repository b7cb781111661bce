import { Redirect, useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useRuntime } from '../../providers/application.js';
import { Chip } from '../common/chip.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import {
  DeviceConnecting,
  DeviceError,
  DeviceErrorActions,
  DeviceStatus,
} from './device-status.js';
import { PlanComparison } from './plan-comparison.js';
import { useDeviceOperation } from './use-device-operation.js';
import { useHardwareWallet } from './use-hardware-records.js';
import { getApprovalRequest } from './use-sign-on-device.js';

export function DeviceApprovalScreen() {
  const [request] = useState(getApprovalRequest);
  if (!request) return <Redirect href="/" />;
  // An iOS modal starts below the status bar, so it has its own insets.
  return (
    <SafeAreaProvider>
      <Approval {...request} />
    </SafeAreaProvider>
  );
}

function Approval({ wallet, plan, settle }) {
  const router = useRouter();
  const { hardware } = useRuntime();
  const record = useHardwareWallet(wallet.id);
  const { status, error, start, cancel } = useDeviceOperation();

  const requestSignatures = useCallback(() => {
    start(
      (options) =>
        wallet.signPlan(plan, hardware.createSigner({ walletId: wallet.id, ...options })),
      (signed) => {
        router.back();
        settle(signed);
      },
    );
  }, [start, hardware, wallet, plan, router, settle]);

  useEffect(requestSignatures, [requestSignatures]);
  // A swipe, Android's back button and the lock screen all leave without an answer.
  useEffect(() => () => settle(null), [settle]);

  function giveUp() {
    cancel();
    router.back();
  }

  const footer = (
    <>
      {error && <DeviceErrorActions error={error} onRetry={requestSignatures} />}
      <GlassButton label="Cancel" variant="plain" onPress={giveUp} />
    </>
  );
  return (
    <Screen title={record?.name} leading="close" onLeave={giveUp} footer={footer}>
      {status === 'failed' && (
        <DeviceError error={error}>
          <Chip label="Nothing was sent" icon={ShieldCheck} style={styles.chip} />
        </DeviceError>
      )}
      {(status === 'idle' || status === 'connecting') && <DeviceConnecting />}
      {status === 'prompting' && (
        <DeviceStatus
          title="Approve on your device"
          message="Approve only if its screen shows exactly this."
          displayText={'Review\ntransaction'}
          isWaiting
          isCompact
        >
          <PlanComparison plan={plan} />
        </DeviceStatus>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});
