import { useEffect, useRef, useState } from 'react';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { createSeedSigner } from '../../core/onchain/seed-signer.js';
import { useApplication, useRuntime, useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { useSignOnDevice } from '../hardware/use-sign-on-device.js';
import { useRequirePin } from '../security/use-require-pin.js';

/**
 * Takes a reviewed payment through the PIN, quick pay or the hardware device, and starts it.
 * `attempt` is null until then. A flow confirms one payment: further calls do nothing.
 */
export function useConfirmation() {
  const { vault } = useApplication().security;
  const { network } = useServices();
  const { payments } = useRuntime();
  const requirePin = useRequirePin();
  const signOnDevice = useSignOnDevice();
  const [attempt, setAttempt] = useState(null);
  const canStartRef = useRef(false);

  useEffect(() => {
    canStartRef.current = true;
    return () => {
      canStartRef.current = false;
    };
  }, []);

  /** A flow that the user closed while it was signing sends nothing. */
  function startAttempt(newAttempt, options) {
    if (!canStartRef.current) return;
    canStartRef.current = false;
    setAttempt(newAttempt);
    newAttempt.send(options);
  }

  /** Returns to the review of a payment that has failed. */
  function discardAttempt() {
    canStartRef.current = true;
    setAttempt(null);
  }

  async function signPlan({ wallet, plan, title }) {
    if (wallet.id !== HOT_WALLET_ID) return signOnDevice({ wallet, plan });
    if (!(await requirePin({ title }))) return null;
    return wallet.signPlan(plan, createSeedSigner({ vault, network }));
  }

  async function confirmPlan({ wallet, plan, note, title }) {
    const signed = await signPlan({ wallet, plan, title });
    if (signed) startAttempt(payments.createOnchainAttempt({ wallet, signed, note }));
  }

  async function confirmInvoice({ title, ...payment }) {
    const newAttempt = payments.createLightningAttempt(payment);
    const isPinRequired = newAttempt.isPinRequired();
    if (isPinRequired && !(await requirePin({ title }))) return;
    startAttempt(newAttempt, { isPinVerified: isPinRequired });
  }

  const { run, isPending, error } = useAction((confirm, payment) =>
    canStartRef.current ? confirm(payment) : undefined,
  );
  return {
    attempt,
    isPending,
    error,
    discardAttempt,
    confirmPlan: (payment) => run(confirmPlan, payment),
    confirmInvoice: (payment) => run(confirmInvoice, payment),
  };
}
