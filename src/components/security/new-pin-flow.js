import { useState } from 'react';

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../core/security/pin.js';
import { useServices } from '../../providers/application.js';
import { useErrorText } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { PinEntry } from './pin-entry.js';

const MISMATCH_TEXT = { title: 'The PINs didn’t match', message: 'Choose your PIN again.' };

/** Asks for a new PIN twice, then passes it to `onSubmit`, which stores it. */
export function NewPinFlow({ title, leading, onSubmit }) {
  const { haptics } = useServices();
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const submission = useAction(onSubmit);
  const errorText = useErrorText(submission.error);

  async function confirmPin(secondPin) {
    setHasMismatch(secondPin !== firstPin);
    if (secondPin === firstPin) {
      await submission.run(secondPin);
    } else {
      haptics.playError();
      setFirstPin(null);
    }
  }

  if (firstPin === null) {
    return (
      <PinEntry
        key="first"
        title={title}
        message="4 to 6 digits. It unlocks Holdfast and approves your payments."
        errorText={hasMismatch ? MISMATCH_TEXT : null}
        length={MAX_PIN_LENGTH}
        minLength={MIN_PIN_LENGTH}
        leading={leading}
        onSubmit={setFirstPin}
      />
    );
  }
  return (
    <PinEntry
      key="second"
      title="Enter it again"
      errorText={errorText}
      length={firstPin.length}
      onLeave={() => setFirstPin(null)}
      onSubmit={confirmPin}
    />
  );
}
