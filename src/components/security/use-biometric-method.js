import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../providers/application.js';

const METHODS_BY_KIND = {
  face: { icon: ScanFace, name: Platform.select({ ios: 'Face ID', default: 'your face' }) },
  fingerprint: {
    icon: Fingerprint,
    name: Platform.select({ ios: 'Touch ID', default: 'your fingerprint' }),
  },
};

/** The phone's biometric method as `{ name, icon }`; null without one, undefined until known. */
export function useBiometricMethod() {
  const { appState, biometrics } = useServices();
  const [method, setMethod] = useState(undefined);

  useEffect(() => {
    function loadMethod() {
      biometrics.getKind().then(
        (kind) => setMethod(METHODS_BY_KIND[kind] ?? null),
        () => setMethod(null),
      );
    }
    loadMethod();
    // The user can enrol in the phone's settings and come back.
    return appState.subscribe((state) => state === 'active' && loadMethod());
  }, [appState, biometrics]);

  return method;
}
