import { useState } from 'react';

import { checkServer } from '../../core/chain/server-check.js';
import { hasErrorCode } from '../../core/errors.js';
import { useApplication } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';

const EDITING = { name: 'editing' };

/**
 * The steps of changing the server: 'editing', 'approving' (an Electrum certificate), 'tested' and
 * 'saved'. Only a server that passed the test can be saved.
 */
export function useServerChange({ authorizeChange, onSaved, knownTip }) {
  const { services, settings } = useApplication();
  const [step, setStep] = useState(EDITING);

  const test = useAction(async (serverUrl, approvedFingerprint) => {
    const current = settings.store.getState();
    const savedFingerprint =
      serverUrl === current.serverUrl ? current.serverCertificateFingerprint : null;
    const certificateFingerprint = approvedFingerprint ?? savedFingerprint;
    // The default server is exempt, so that a server with an inflated tip cannot trap the user.
    const requiredTip = serverUrl === services.defaultServerUrl ? null : knownTip;
    setStep(EDITING);
    try {
      const tip = await checkServer({
        services,
        serverUrl,
        certificateFingerprint,
        knownTip: requiredTip,
      });
      const isNew = serverUrl !== current.serverUrl || certificateFingerprint !== savedFingerprint;
      setStep({ name: 'tested', serverUrl, certificateFingerprint, tip, isNew });
    } catch (error) {
      if (!hasErrorCode(error, 'SERVER_CERTIFICATE_UNTRUSTED')) throw error;
      const { fingerprint } = error.details;
      setStep({ name: 'approving', serverUrl, fingerprint, isChanged: !!certificateFingerprint });
    }
  });

  const save = useAction(async () => {
    if (!(await authorizeChange())) return;
    await settings.update({
      serverUrl: step.serverUrl,
      serverCertificateFingerprint: step.certificateFingerprint,
    });
    services.haptics.playSuccess();
    setStep({ name: 'saved' });
    onSaved?.();
  });

  function resetStep() {
    setStep(EDITING);
    test.clearError();
    save.clearError();
  }

  return {
    step,
    error: test.error ?? save.error,
    isTesting: test.isPending,
    isSaving: save.isPending,
    testServer: test.run,
    saveServer: save.run,
    resetStep,
  };
}
