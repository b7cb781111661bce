import { useStore } from 'zustand';

import { useApplication } from '../../providers/application.js';
import { NewPinFlow } from '../security/new-pin-flow.js';

export function SetPinScreen() {
  const { security, services } = useApplication();
  const hasSkippedBackup = useStore(security.store, (state) => state.onboardingStep === 'backup');

  async function savePin(pin) {
    const canOfferBiometrics = (await services.biometrics.getKind()) !== null;
    await (canOfferBiometrics ? security.saveFirstPin(pin) : security.setPin(pin));
  }

  return (
    <NewPinFlow title="Set a PIN" leading={hasSkippedBackup ? 'back' : 'none'} onSubmit={savePin} />
  );
}
