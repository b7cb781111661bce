import { requireOptionalNativeModule } from 'expo';

import { deleteWebViewStorage } from './web-view-control.js';

/** Removes what the phone would keep of the wallet's screens after a lock or a wipe. */
export function startSessionCleanup(securityStore) {
  securityStore.subscribe(({ phase, hasWallet }, previous) => {
    if (previous.phase === 'unlocked' && phase !== 'unlocked') dismissModals();
    // The call rejects on a phone that has no WebView, and so no site data.
    if (previous.hasWallet && !hasWallet) deleteWebViewStorage().catch(() => {});
  });
}

// When a stack unmounts on iOS, react-native-screens calls `dismiss` on each of its modals. UIKit
// applies that to whatever the modal presents, such as the PIN prompt or a share sheet, so the
// modal itself would stay above the lock screen. modules/modal-control exists on iOS only.
function dismissModals() {
  requireOptionalNativeModule('ModalControl')?.dismissModals();
}
