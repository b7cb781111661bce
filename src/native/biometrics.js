import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

export const biometrics = {
  /** 'face' or 'fingerprint', or null when no strong biometric is enrolled. */
  async getKind() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    const types = await supportedAuthenticationTypesAsync();
    // Where an Android phone has both sensors, the fingerprint sensor is the strong one.
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  /** Whether the user was recognised. The phone's passcode is not accepted in place of the PIN. */
  async authenticate() {
    const { success } = await authenticateAsync({
      promptMessage: 'Unlock Holdfast',
      cancelLabel: 'Use PIN',
      fallbackLabel: '',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    });
    return success;
  },
};
