import { Stack } from 'expo-router';
import { useStore } from 'zustand';

import { getStackOptions } from '../../lib/navigation.js';
import { useApplication } from '../../providers/application.js';
import { useTheme } from '../../providers/theme.js';
import { MNEMONIC_ENTRY_STEPS, STORED_WALLET_STEPS } from './stored-wallet-screen.js';

/**
 * The steps at which each route exists. The first route of a step is where a launch resumes, and
 * where the stack goes when a new step removes every open route.
 */
const STEPS_BY_ROUTE = {
  'stored-wallet': STORED_WALLET_STEPS,
  'start-over': ['existingWallet', 'mnemonicRequired', 'pinMissing', 'storageUnavailable'],
  'write-words': ['backup'],
  'set-pin': ['backup', 'pin'],
  'offer-biometrics': ['biometrics'],
  welcome: ['welcome', 'backup', null],
  'choose-server': ['welcome', 'backup'],
  restore: ['welcome', 'backup', ...MNEMONIC_ENTRY_STEPS],
};

export function OnboardingStack() {
  const { colors } = useTheme();
  const step = useStore(useApplication().security.store, (state) => state.onboardingStep);
  return (
    <Stack screenOptions={getStackOptions(colors)}>
      {Object.entries(STEPS_BY_ROUTE).map(([name, steps]) => (
        <Stack.Protected key={name} guard={steps.includes(step)}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
