import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOffline } from '../../providers/application.js';
import { Notice } from '../common/notice.js';

/** Says why sending is disabled. Renders nothing while online. */
export function OfflineNotice() {
  if (!useIsOffline()) return null;
  return (
    <Notice
      accessible
      role="alert"
      icon={WifiOff}
      title="You’re offline"
      message="You can send once Holdfast reconnects."
    />
  );
}
