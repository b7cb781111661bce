import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useRuntime } from '../../providers/application.js';
import { AttemptScreen } from './attempt-screen.js';
import { useSendFlow } from './send-flow-context.js';

export function ResultScreen() {
  const router = useRouter();
  const { payments } = useRuntime();
  const { confirmation, closeFlow } = useSendFlow();
  const [attempt] = useState(confirmation.attempt);

  // With the same coins, only one of the two transactions can confirm, whatever the server did.
  function changeFee() {
    const selectedOutpoints = attempt.plan.inputs.map((input) => input.outpoint);
    payments.updateDraft({ autopilotStrategy: null, selectedOutpoints });
    confirmation.discardAttempt();
    router.replace('/send/review');
  }

  return <AttemptScreen attempt={attempt} onClose={closeFlow} onChangeFee={changeFee} />;
}
