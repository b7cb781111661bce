import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { useStore } from 'zustand';

import { useApplication } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';

const STATUS_BY_STEP = {
  existingWallet: {
    icon: Wallet,
    color: 'onchain',
    title: 'Your wallet is still here',
    message: 'This phone kept the keys of a Holdfast wallet. Carry on where you left off.',
  },
  mnemonicRequired: {
    icon: KeyRound,
    color: 'onchain',
    title: 'Enter your 12 words',
    message:
      'Holdfast found your wallet, but not its keys. They never move to a new phone. Your words bring them back.',
  },
  pinMissing: {
    icon: KeyRound,
    color: 'onchain',
    title: 'Confirm it’s you',
    message: 'This wallet has no PIN yet. Enter its 12 words again, then set one.',
  },
  storageUnavailable: {
    icon: ShieldAlert,
    color: 'destructive',
    title: 'Secure storage is not responding',
    message: 'It may hold a wallet, so nothing was changed. Restart your phone and try again.',
  },
  wipeIncomplete: {
    icon: ShieldAlert,
    color: 'destructive',
    title: 'The wipe is not finished',
    message: 'Some data could not be deleted yet. Try again, or restart your phone first.',
  },
};
const RETRY_STEPS = ['mnemonicRequired', 'storageUnavailable', 'wipeIncomplete'];

export const STORED_WALLET_STEPS = Object.keys(STATUS_BY_STEP);
/** The steps at which only the stored wallet's own words lead on. */
export const MNEMONIC_ENTRY_STEPS = ['mnemonicRequired', 'pinMissing'];

/** What a launch shows when the stores disagree about the wallet. It changes nothing unasked. */
export function StoredWalletScreen() {
  const router = useRouter();
  const { security } = useApplication();
  const step = useStore(security.store, (state) => state.onboardingStep);
  const adoption = useAction(security.adoptExistingWallet);
  const retry = useAction(security.reload);

  return (
    <Screen
      leading="none"
      footer={
        <>
          <ErrorNotice error={adoption.error ?? retry.error} />
          {MNEMONIC_ENTRY_STEPS.includes(step) && (
            <GlassButton label="Enter 12 words" onPress={() => router.navigate('/restore')} />
          )}
          {step === 'existingWallet' && (
            <GlassButton
              label="Use this wallet"
              isBusy={adoption.isPending}
              onPress={adoption.run}
            />
          )}
          {RETRY_STEPS.includes(step) && (
            <GlassButton
              variant={step === 'mnemonicRequired' ? 'secondary' : 'primary'}
              label="Try again"
              isBusy={retry.isPending}
              onPress={retry.run}
            />
          )}
          {step !== 'wipeIncomplete' && (
            <GlassButton
              variant="plain"
              label="Start over"
              onPress={() => router.navigate('/start-over')}
            />
          )}
        </>
      }
    >
      <StatusView {...STATUS_BY_STEP[step]} />
    </Screen>
  );
}
