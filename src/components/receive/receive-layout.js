import { createContext, useContext, useState } from 'react';

import { ModalStack } from '../common/modal-stack.js';

export const EMPTY_REQUEST = { amountSat: null, note: '' };

const RequestContext = createContext(null);

/** `[request, setRequest]`: the optional amount and note, shared by the flow's screens. */
export function useRequestState() {
  return useContext(RequestContext);
}

export function ReceiveLayout() {
  const requestState = useState(EMPTY_REQUEST);
  return (
    <RequestContext value={requestState}>
      <ModalStack />
    </RequestContext>
  );
}
