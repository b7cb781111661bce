import { useRouter } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useApplication, useSettings } from '../../providers/application.js';
import { GlassButton } from '../glass/glass-button.js';
import { PinPrompt } from './pin-prompt.js';
import { useBiometricMethod } from './use-biometric-method.js';

export function UnlockScreen() {
  const router = useRouter();
  const { security, services } = useApplication();
  const method = useBiometricMethod();
  const canUseBiometrics = useSettings((settings) => settings.biometrics) && Boolean(method);

  const unlockWithBiometrics = useCallback(() => {
    // Whatever goes wrong, the PIN pad is on the screen already, with any lockout.
    security.unlockWithBiometrics().catch(() => {});
  }, [security]);

  useEffect(() => {
    if (!canUseBiometrics) return undefined;
    if (services.appState.getState() === 'active') {
      unlockWithBiometrics();
      return undefined;
    }
    // Only once: the system's prompt itself makes the app inactive and then active again.
    const unsubscribe = services.appState.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      unlockWithBiometrics();
    });
    return unsubscribe;
  }, [canUseBiometrics, services, unlockWithBiometrics]);

  return (
    <PinPrompt
      title="Enter your PIN"
      leading="none"
      onSubmit={security.unlock}
      extraKey={
        canUseBiometrics && {
          label: `Unlock with ${method.name}`,
          icon: method.icon,
          onPress: unlockWithBiometrics,
        }
      }
      action={
        <GlassButton
          variant="plain"
          label="Forgot PIN"
          onPress={() => router.navigate('/forgot-pin')}
        />
      }
    />
  );
}
