import { AttemptScreen } from './attempt-screen.js';
import { useSendFlow } from './send-flow-context.js';

export function ResultScreen() {
  const { confirmation, closeFlow } = useSendFlow();
  return <AttemptScreen attempt={confirmation.attempt} onClose={closeFlow} />;
}
