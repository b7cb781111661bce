export const hardwareErrorText = {
  BLUETOOTH_OFF: {
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth on this phone, then try again.',
  },
  BLUETOOTH_PERMISSION_DENIED: ({ isLocationPermission }) => ({
    title: 'Bluetooth isn’t allowed',
    message: isLocationPermission
      ? 'This version of Android needs the Location permission to find Bluetooth devices. Allow it for Holdfast in your phone’s settings.'
      : 'Holdfast reaches your Ledger over Bluetooth. Allow it in your phone’s settings.',
  }),
  BLUETOOTH_NEEDS_LOCATION: {
    title: 'Location is off',
    message:
      'This phone finds Bluetooth devices only while Location is on. Turn it on, then try again.',
  },
  BLUETOOTH_UNAVAILABLE: {
    title: 'No Bluetooth on this phone',
    message: 'A Ledger connects over Bluetooth Low Energy, which this phone doesn’t have.',
  },
  DEVICE_NONE_FOUND: {
    title: 'No device found',
    message:
      'Unlock your Ledger, keep it close, and check that Bluetooth is on in its settings. Close any other app that uses it.',
  },
  DEVICE_UNREACHABLE: {
    title: 'Can’t reach your device',
    message:
      'Unlock it and keep it close. On a new phone, pair it again under Settings, Paired devices.',
  },
  DEVICE_PAIRING_FAILED: {
    title: 'Bluetooth pairing failed',
    message:
      'Remove the Ledger from your phone’s Bluetooth settings. Then try again, and confirm the code on both screens.',
  },
  DEVICE_LOCKED: {
    title: 'Device locked',
    message: 'Enter your PIN on the device, then try again.',
  },
  DEVICE_APP_CLOSED: {
    title: 'Open the Bitcoin app',
    message: 'Choose Bitcoin on your device and wait until it says it’s ready.',
  },
  DEVICE_APP_OUTDATED: {
    title: 'Update the Bitcoin app',
    message: 'Holdfast needs version 2.1.0 or later. Update it with Ledger’s own app.',
  },
  DEVICE_REJECTED: {
    title: 'Rejected on the device',
    message: 'If the two screens showed different details, don’t try again.',
  },
  DEVICE_TIMEOUT: {
    title: 'The device didn’t answer',
    message: 'Reject any request that is still on its screen, then try again.',
  },
  DEVICE_DISCONNECTED: {
    title: 'Device disconnected',
    message: 'Keep it unlocked and close to this phone, then try again.',
  },
  DEVICE_CANCELLED: {
    title: 'Cancelled',
    message: 'Reject any request that is still on the device’s screen.',
  },
  DEVICE_FAILED: {
    title: 'The device couldn’t do that',
    message: 'Close and reopen its Bitcoin app, then try again.',
  },
  DEVICE_WALLET_MISMATCH: ({ walletName, hasPassphrase, openWalletName }) => ({
    title: `Open “${walletName}” on your device`,
    message: [
      openWalletName ? `It has “${openWalletName}” open.` : 'It has a different wallet open.',
      hasPassphrase
        ? 'Enter this wallet’s passphrase on the device, or unlock it with the PIN tied to that passphrase.'
        : 'Restart it and unlock it with your main PIN, without a passphrase.',
    ].join(' '),
  }),
  DEVICE_ADDRESS_MISMATCH: {
    title: 'The addresses don’t match',
    message:
      'Your device showed a different address, so don’t use either one. Forget this wallet and pair it again.',
  },
  DEVICE_HOLDS_HOT_WALLET: {
    title: 'Same words as this phone',
    message:
      'This device holds the 12 words that are on this phone, so its bitcoin is already in Savings. Pair a device that has words of its own.',
  },
  HARDWARE_NAME_INVALID: ({ maxLength }) => ({
    title: 'Enter a name',
    message: `Use 1 to ${maxLength} characters.`,
  }),
  HARDWARE_WALLET_UNKNOWN: {
    title: 'No longer paired',
    message: 'Pair your device again to use this wallet.',
  },
};
