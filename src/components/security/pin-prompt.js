import { useStore } from 'zustand';

import { hasErrorCode } from '../../core/errors.js';
import { useApplication } from '../../providers/application.js';
import { useErrorText } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { PinEntry } from './pin-entry.js';
import { useLockoutSeconds } from './use-lockout.js';

/** Asks for the stored PIN. `onSubmit(pin)` checks it; a rejection and a lockout are shown. */
export function PinPrompt({ onSubmit, ...entryProps }) {
  const { security, services } = useApplication();
  const pinLength = useStore(security.pin.store, (state) => state.pinLength);
  const lockoutSeconds = useLockoutSeconds();
  const submission = useAction(async (pin) => {
    try {
      await onSubmit(pin);
    } catch (error) {
      services.haptics.playError();
      throw error;
    }
  });
  const errorText = useErrorText(
    hasErrorCode(submission.error, 'PIN_LOCKED_OUT') ? null : submission.error,
  );
  const isLockedOut = lockoutSeconds > 0;
  const lockoutText = {
    title: 'Too many wrong PINs',
    message: `Try again in ${formatCountdown(lockoutSeconds)}`,
  };

  return (
    <PinEntry
      length={pinLength}
      errorText={isLockedOut ? lockoutText : errorText}
      isDisabled={isLockedOut}
      onSubmit={submission.run}
      {...entryProps}
    />
  );
}

/** Formats as 0:59, or as 1:04:00 from one hour up. */
function formatCountdown(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}
