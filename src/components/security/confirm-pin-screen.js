import { Redirect, useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useApplication } from '../../providers/application.js';
import { PinPrompt } from './pin-prompt.js';
import { getPendingPinRequest } from './pin-request.js';

/** The prompt of `useRequirePin`. However the screen closes, the request is settled. */
export function ConfirmPinScreen() {
  const router = useRouter();
  const { security } = useApplication();
  const [request] = useState(getPendingPinRequest);
  const outcomeRef = useRef({ isVerified: false, isClosed: false });

  useEffect(() => {
    const outcome = outcomeRef.current;
    return () => {
      outcome.isClosed = true;
      request?.settle(outcome.isVerified);
    };
  }, [request]);

  function close(isVerified) {
    if (outcomeRef.current.isClosed) return;
    Object.assign(outcomeRef.current, { isVerified, isClosed: true });
    router.back();
  }

  async function verifyPin(pin) {
    await security.pin.verify(pin);
    close(true);
  }

  if (request === null) return <Redirect href="/" />;
  return (
    <SafeAreaProvider>
      <PinPrompt
        title={request.title}
        leading="close"
        onLeave={() => close(false)}
        onSubmit={verifyPin}
      />
    </SafeAreaProvider>
  );
}
