import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../core/errors.js';
import { useRuntime } from '../../providers/application.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { useRequirePin } from '../security/use-require-pin.js';
import { ServerForm } from './server-form.js';
import { ServerStatusCard } from './server-status-card.js';

/** Settings → Server: the state of the connection, and changing the server behind the PIN. */
export function ServerScreen() {
  const requirePin = useRequirePin();
  const { tip, error } = useStore(useRuntime().chain.store);
  return (
    <ServerForm
      knownTip={tip}
      authorizeChange={() => requirePin({ title: 'Change server' })}
      renderStatus={({ isIdle, testSavedServer }) => (
        <>
          <ServerStatusCard />
          {isIdle && <ConnectionProblem error={error} onReview={testSavedServer} />}
        </>
      )}
    />
  );
}

function ConnectionProblem({ error, onReview }) {
  if (!hasErrorCode(error, 'SERVER_CERTIFICATE_UNTRUSTED')) return <ErrorNotice error={error} />;
  return (
    <Notice
      icon={ShieldAlert}
      color="destructive"
      title="Check the certificate"
      message="It isn’t the one you approved, so nothing is sent to this server."
      onPress={onReview}
    />
  );
}
