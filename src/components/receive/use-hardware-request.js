import { useState } from 'react';

import { useRuntime, useServices } from '../../providers/application.js';
import { useDeviceOperation } from '../hardware/use-device-operation.js';
import { useHardwareWallets } from '../hardware/use-hardware-records.js';
import { useReceiveAddress } from './use-receive-address.js';

/** The Hardware tab's wallet and address, and whether the device has confirmed that address. */
export function useHardwareRequest(initialWalletId) {
  const { hardware } = useRuntime();
  const { haptics } = useServices();
  const records = useHardwareWallets();
  const [selectedId, setSelectedId] = useState(initialWalletId);
  const record = records.find(({ id }) => id === selectedId) ?? records[0];
  const { wallet, receiveAddress } = useReceiveAddress(record?.id, record?.addressType);
  const { status, error, start, cancel } = useDeviceOperation();
  // A sync can move `receiveAddress` on while the device still displays the earlier one.
  const [promptedAddress, setPromptedAddress] = useState(null);
  const [verifiedAddress, setVerifiedAddress] = useState(null);

  function verify() {
    setPromptedAddress(receiveAddress.address);
    start(
      (options) => hardware.verifyAddress({ walletId: record.id, receiveAddress, ...options }),
      () => {
        haptics.playSuccess();
        setVerifiedAddress(receiveAddress.address);
      },
    );
  }

  function selectWallet(walletId) {
    cancel();
    setSelectedId(walletId);
  }

  return {
    records,
    record,
    wallet,
    receiveAddress,
    promptedAddress,
    isVerified: verifiedAddress !== null && verifiedAddress === receiveAddress?.address,
    status,
    error,
    verify,
    cancel,
    selectWallet,
  };
}
