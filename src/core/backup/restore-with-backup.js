import { withDerivedSeed } from '../security/vault.js';
import { decodeBackupFile } from './backup-file.js';

/**
 * Restores the wallet of `secret` and imports its backup file. The file is checked first: one that
 * is refused, as after a mistyped passphrase, leaves the phone without a wallet.
 */
export async function restoreWithBackup({ application, secret, bytes }) {
  const { network } = application.services;
  const contents = await withDerivedSeed(secret, (seed) =>
    decodeBackupFile({ seed, network, bytes }),
  );
  await application.security.restoreWallet(secret);
  await application.start();
  const { runtime, startupError } = application.store.getState();
  if (startupError) throw startupError;
  await runtime.backup.importContents(contents);
}
