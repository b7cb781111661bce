import { useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';

// A request holds a wallet object and a callback, so it cannot travel in route parameters.
let pendingRequest = null;

/** `{ wallet, plan, settle(signed | null) }` for the approval screen, or null. */
export function getApprovalRequest() {
  return pendingRequest;
}

function createApprovalRequest({ wallet, plan, onSettled }) {
  const request = {
    wallet,
    plan,
    settle(signed) {
      if (pendingRequest === request) pendingRequest = null;
      onSettled(signed);
    },
  };
  pendingRequest = request;
  return request;
}

/**
 * Returns `signOnDevice({ wallet, plan })`, which opens the approval screen. It resolves with the
 * result of `wallet.signPlan`, or with null when the user gives up. Failures stay on that screen.
 */
export function useSignOnDevice() {
  const router = useRouter();
  const requestRef = useRef(null);
  useEffect(() => () => requestRef.current?.settle(null), []);

  return async function signOnDevice({ wallet, plan }) {
    // A double tap must not sign twice.
    if (getApprovalRequest()) return null;
    return new Promise((resolve) => {
      requestRef.current = createApprovalRequest({ wallet, plan, onSettled: resolve });
      router.navigate('/device-approval');
    });
  };
}
