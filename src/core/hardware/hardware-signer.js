/**
 * The interface that a maker's adapter implements. It speaks only in standards: BIP32 paths,
 * BIP388 wallet policies and BIP174 PSBTs. Every failure is a WalletError with a code listed in
 * docs/hardware.md. Timeouts and all checks of a device's answers belong to the caller.
 *
 * @typedef {object} HardwareSigner
 * @property {(options: { signal: AbortSignal }) => Promise<void>} requestAccess
 *   Asks for the system's permission where needed, and resolves once the radio can be used.
 * @property {(options: { signal: AbortSignal, onDevice: (device: NearbyDevice) => void })
 *   => Promise<void>} scanDevices
 *   Reports devices, possibly repeatedly, and resolves when `signal` aborts.
 * @property {(options: { deviceId: string, network: string, signal: AbortSignal })
 *   => Promise<DeviceSession>} openSession
 *   Connects to an unlocked device that is ready for `network`. `signal` cancels the attempt.
 *
 * @typedef {{ id: string, name: string, model: string }} NearbyDevice
 *
 * @typedef {object} DeviceSession Pending calls reject when the connection ends.
 * @property {() => Promise<string>} getFingerprint The master key's, as 8 hex digits.
 * @property {(options: { path: string, isDisplayed?: boolean }) => Promise<string>} getXpub
 * @property {(options: { policy: WalletPolicy, isChange: boolean, index: number })
 *   => Promise<string>} showAddress
 *   Resolves with the displayed address once the user has confirmed it on the device.
 * @property {(options: { policy: WalletPolicy, psbt: Uint8Array })
 *   => Promise<InputSignature[]>} signPsbt
 * @property {() => Promise<void>} close Disconnects. Never rejects.
 *
 * @typedef {object} WalletPolicy
 * @property {string} descriptorTemplate
 * @property {string[]} keys
 * @property {string} [name] Empty for the single-key accounts, which need no registration.
 * @property {Uint8Array} [registrationProof]
 *
 * @typedef {{ inputIndex: number, publicKey: Uint8Array, signature: Uint8Array }} InputSignature
 */

const DESCRIPTOR_TEMPLATES = {
  p2pkh: 'pkh(@0/**)',
  'p2sh-p2wpkh': 'sh(wpkh(@0/**))',
  p2wpkh: 'wpkh(@0/**)',
  p2tr: 'tr(@0/**)',
};

/** The BIP388 policy of a hardware Wallet record, which has exactly one account. */
export function getWalletPolicy({ fingerprint, accounts: [account] }) {
  const keyOrigin = account.path.replace(/^m/, fingerprint);
  return {
    descriptorTemplate: DESCRIPTOR_TEMPLATES[account.addressType],
    keys: [`[${keyOrigin}]${account.xpub}`],
  };
}
