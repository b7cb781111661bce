/** `kind` is 'face', 'fingerprint', or null for a phone with nothing enrolled. */
export function createFakeBiometrics({ kind: initialKind = null } = {}) {
  let kind = initialKind;
  let isRecognized = true;
  return {
    getKind: async () => kind,
    authenticate: async () => kind !== null && isRecognized,
    setKind(value) {
      kind = value;
    },
    setRecognized(value) {
      isRecognized = value;
    },
  };
}
