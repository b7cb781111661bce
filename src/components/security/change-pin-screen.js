import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { useApplication } from '../../providers/application.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { NewPinFlow } from './new-pin-flow.js';
import { PinPrompt } from './pin-prompt.js';

export function ChangePinScreen() {
  const router = useRouter();
  const { security, services } = useApplication();
  const [currentPin, setCurrentPin] = useState(null);
  const [isChanged, setIsChanged] = useState(false);

  async function verifyPin(pin) {
    await security.pin.verify(pin);
    setCurrentPin(pin);
  }

  async function changePin(newPin) {
    await security.changePin({ currentPin, newPin });
    services.haptics.playSuccess();
    setIsChanged(true);
    setCurrentPin(null);
  }

  if (isChanged) {
    return (
      <Screen leading="none" footer={<GlassButton label="Done" onPress={() => router.back()} />}>
        <StatusView icon={Check} color="incoming" title="PIN changed" />
      </Screen>
    );
  }
  if (currentPin === null) return <PinPrompt title="Enter your current PIN" onSubmit={verifyPin} />;
  return <NewPinFlow title="Set a new PIN" onSubmit={changePin} />;
}
