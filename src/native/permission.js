/** An Expo permission response as 'granted', 'undetermined', 'denied' (may ask again) or 'blocked'. */
export function convertPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
