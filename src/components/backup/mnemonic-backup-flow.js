import { useState } from 'react';

import { useScreenPrivacy } from '../security/use-screen-privacy.js';
import { MnemonicStep } from './mnemonic-step.js';
import { QuizStep } from './quiz-step.js';

/** The words, then the quiz. Both are one route, so going back from the quiz shows no words. */
export function MnemonicBackupFlow({ leading, onLeave, onSkip, onVerified, onRestart }) {
  // Held here, the protection has no gap between the steps.
  const privacy = useScreenPrivacy();
  const [hasWrittenWords, setHasWrittenWords] = useState(false);
  if (hasWrittenWords) {
    return (
      <QuizStep
        leading={leading}
        onLeave={onLeave}
        onVerified={onVerified}
        onRestart={onRestart ?? (() => setHasWrittenWords(false))}
      />
    );
  }
  return (
    <MnemonicStep
      isCapturePossible={privacy.hasFailed}
      leading={leading}
      onLeave={onLeave}
      onSkip={onSkip}
      onContinue={() => setHasWrittenWords(true)}
    />
  );
}
