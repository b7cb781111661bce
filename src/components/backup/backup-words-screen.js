import { useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { useApplication } from '../../providers/application.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { PinPrompt } from '../security/pin-prompt.js';
import { MnemonicBackupFlow } from './mnemonic-backup-flow.js';

/** The backup flow of a wallet in use. The PIN is its first step, however the route is reached. */
export function BackupWordsScreen() {
  const router = useRouter();
  const { security } = useApplication();
  const [step, setStep] = useState('pin');

  async function verifyPin(pin) {
    await security.pin.verify(pin);
    setStep('words');
  }

  if (step === 'pin') {
    return (
      <PinPrompt
        title="Enter your PIN"
        message="Your 12 words come next. Make sure that nobody can see your screen."
        leading="close"
        onSubmit={verifyPin}
      />
    );
  }
  if (step === 'words') {
    return (
      <MnemonicBackupFlow
        leading="close"
        onVerified={() => setStep('done')}
        onRestart={() => setStep('pin')}
      />
    );
  }
  return (
    <Screen leading="none" footer={<GlassButton label="Done" onPress={() => router.back()} />}>
      <StatusView
        icon={ShieldCheck}
        color="incoming"
        title="You’re backed up"
        message="Keep the paper somewhere safe and offline. Nobody from Holdfast will ever ask for your words."
      />
    </Screen>
  );
}
