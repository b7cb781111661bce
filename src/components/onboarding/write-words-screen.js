import { useRouter } from 'expo-router';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useApplication } from '../../providers/application.js';
import { MnemonicBackupFlow } from '../backup/mnemonic-backup-flow.js';

/** Passing the quiz changes `onboardingStep`, and the layout then moves on to Set PIN. */
export function WriteWordsScreen() {
  const router = useRouter();
  const { registry } = useApplication();
  // Only a wallet that was just created may be given up for a restore.
  const canGoBack = registry.getWallet(HOT_WALLET_ID)?.origin === 'created';
  return (
    <MnemonicBackupFlow
      leading={canGoBack ? 'back' : 'none'}
      onLeave={() => router.dismissTo('/welcome')}
      onSkip={() => router.navigate('/set-pin')}
    />
  );
}
