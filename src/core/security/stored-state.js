import { HOT_WALLET_ID } from '../constants.js';
import { getIdentityXpub } from '../seed/wallet-record.js';
import { isUnreadableItemError } from './wallet-installer.js';

/** The state of `security.store` for an onboarding step. */
export function buildOnboardingState(onboardingStep, hasWallet = false) {
  return { phase: 'onboarding', hasWallet, onboardingStep };
}

/**
 * Works out the state of `security.store` from what is stored, and writes nothing.
 *
 * | Secret     | Registry record and installation | Result                       |
 * | ---------- | -------------------------------- | ---------------------------- |
 * | missing    | no record                        | 'welcome'                    |
 * | readable   | both, for one wallet             | locked, if it has a PIN      |
 * | readable   | anything else                    | 'existingWallet'             |
 * | missing    | a record                         | 'mnemonicRequired'           |
 * | unreadable | a record                         | 'mnemonicRequired'           |
 * | unreadable | no record                        | 'storageUnavailable'         |
 *
 * Without a PIN, onboarding resumes at 'backup' or 'pin' only for an unused wallet or once
 * `isMnemonicVerified`. Otherwise the step is 'pinMissing', since the wallet may hold funds.
 */
export async function readStoredState({ items, pin, registry, isForeground, isMnemonicVerified }) {
  const record = registry.getWallet(HOT_WALLET_ID);
  let isInstalled = false;
  let isUnused;
  try {
    const installation = await items.installation.read();
    isInstalled = record !== null && installation?.identityXpub === getIdentityXpub(record);
    if ((await items.secret.read()) === null) {
      return buildOnboardingState(record ? 'mnemonicRequired' : 'welcome');
    }
    await pin.load();
    isUnused = !pin.isSet() && (await items.unusedWalletMarker.read());
  } catch (error) {
    if (!isUnreadableItemError(error)) throw error;
    // In the background the phone can be locked, which says nothing about the wallet.
    if (!isForeground) return { phase: 'loading', hasWallet: isInstalled, onboardingStep: null };
    return buildOnboardingState(record ? 'mnemonicRequired' : 'storageUnavailable');
  }

  if (!isInstalled) return buildOnboardingState('existingWallet');
  if (pin.isSet()) return { phase: 'locked', hasWallet: true, onboardingStep: null };
  if (!isUnused && !isMnemonicVerified) return buildOnboardingState('pinMissing', true);
  return buildOnboardingState(record.backedUp ? 'pin' : 'backup', true);
}
