import {
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { biometrics } from './biometrics.js';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  SecurityLevel: { BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

test.each([
  ['a strong face sensor', 3, [2], 'face'],
  ['both sensors', 3, [1, 2], 'fingerprint'],
  ['only a weak sensor', 2, [2], null],
])('getKind with %s', async (_, level, types, expectedKind) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  supportedAuthenticationTypesAsync.mockResolvedValue(types);
  expect(await biometrics.getKind()).toBe(expectedKind);
});

test("authenticate accepts neither the phone's passcode nor a weak sensor", async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await biometrics.authenticate();
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }),
  );
});

test('a cancelled prompt is not a success', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await biometrics.authenticate()).toBe(false);
});
