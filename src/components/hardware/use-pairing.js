import { useState } from 'react';

import { useRuntime } from '../../providers/application.js';
import { useDeviceOperation } from './use-device-operation.js';

/**
 * The steps of pairing: 'intro', 'search', 'connect', 'setup' and 'paired'. With `knownDevice`,
 * a PairedDevice record, there is no search.
 */
export function usePairing({ knownDevice, isHiddenAtFirst }) {
  const { hardware } = useRuntime();
  const { status, error, start, cancel } = useDeviceOperation();
  const [state, setState] = useState({
    step: 'intro',
    isHidden: isHiddenAtFirst,
    device: knownDevice && { ...knownDevice, name: knownDevice.label },
    nearbyDevices: [],
    identity: null,
    wallet: null,
  });
  const update = (changes) => setState((previous) => ({ ...previous, ...changes }));

  function search() {
    update({ step: 'search', device: null, nearbyDevices: [] });
    const onDevices = (nearbyDevices) => update({ nearbyDevices });
    start(({ signal }) => hardware.searchDevices({ signal, onDevices }));
  }

  function connect(device) {
    update({ step: 'connect', device });
    start(
      async ({ signal }) => {
        const identity = await hardware.readDevice({ device, signal });
        await hardware.reattachWallets(identity);
        return identity;
      },
      (identity) => update({ step: 'setup', identity }),
    );
  }

  function restart({ isHidden }) {
    cancel();
    update({ step: 'intro', isHidden, device: knownDevice || isHidden ? state.device : null });
  }

  return {
    ...state,
    isSearching: state.step === 'search' && status === 'connecting',
    error,
    search,
    connect,
    restart,
    /** Starts, or after an error repeats, the search or the connection. */
    proceed: () => (state.device ? connect(state.device) : search()),
    finish: (wallet) => update({ step: 'paired', wallet }),
  };
}
