import { useEffect, useState } from 'react';

import { useApplication } from '../../providers/application.js';
import { useHotWalletRecord } from '../backup/use-hot-wallet-record.js';
import { Notice } from '../common/notice.js';
import { MnemonicForm } from '../onboarding/mnemonic-form.js';
import { NewPinFlow } from './new-pin-flow.js';

export function ForgotPinScreen() {
  const { security, services } = useApplication();
  const record = useHotWalletRecord();
  const [secret, setSecret] = useState(null);

  // Verified words must not wait behind the lock for whoever opens the app next.
  useEffect(
    () => services.appState.subscribe((state) => state === 'background' && setSecret(null)),
    [services],
  );

  async function verifySecret(enteredSecret) {
    await security.vault.verifySecret(enteredSecret);
    setSecret(enteredSecret);
  }

  if (secret !== null) {
    return (
      <NewPinFlow
        title="Set a new PIN"
        onSubmit={(newPin) => security.resetPin({ ...secret, newPin })}
      />
    );
  }
  return (
    <MnemonicForm
      title="Forgot your PIN?"
      message="Your 12 words set a new one. Nothing else changes."
      submitLabel="Continue"
      hasPassphrase={record?.hasPassphrase}
      onSubmit={verifySecret}
    >
      <Notice
        title="Don’t have the words?"
        message="Then only the PIN opens this wallet. Don’t delete Holdfast: that can erase the keys."
      />
    </MnemonicForm>
  );
}
