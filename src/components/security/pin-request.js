/** The open request, which the caller and the /confirm-pin route share outside route parameters. */
let pendingRequest = null;

export function getPendingPinRequest() {
  return pendingRequest;
}

/** Resolves with whether the PIN was verified. The lock ends the request as cancelled. */
export function openPinRequest({ title, securityStore }) {
  return new Promise((resolve) => {
    const unsubscribe = securityStore.subscribe(({ phase }) => {
      if (phase !== 'unlocked') request.settle(false);
    });
    const request = {
      title,
      settle(isVerified) {
        unsubscribe();
        if (pendingRequest === request) pendingRequest = null;
        resolve(isVerified);
      },
    };
    pendingRequest = request;
  });
}
