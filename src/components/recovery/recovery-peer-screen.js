import { useLocalSearchParams, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { Heading } from '../common/heading.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { useRequirePin } from '../security/use-require-pin.js';
import { NodeStatusNotice } from '../spending/node-status-notice.js';
import { NodeUriField, useNodeUriForm } from '../spending/node-uri-field.js';
import { OtherPhoneWarning } from './other-phone-warning.js';

export function RecoveryPeerScreen() {
  const router = useRouter();
  const { lightning } = useRuntime();
  const requirePin = useRequirePin();
  const isOffline = useIsOffline();
  const request = useAction(async (peer) => {
    if (!(await requirePin({ title: 'Close earlier channels' }))) return;
    await lightning.recoverFromPeer(peer);
    router.dismissTo('/recovery');
  });
  const form = useNodeUriForm(request.run, useLocalSearchParams().nodeUri);
  return (
    <Screen
      footer={
        <GlassButton
          label="Close and recover"
          icon={Lock}
          isDisabled={isOffline}
          isBusy={request.isPending}
          onPress={form.submit}
        />
      }
    >
      <Heading
        title="Ask a peer"
        message="It closes any earlier channel with you, and your balance moves to Savings. Channels on this phone stay open."
      />
      <NodeStatusNotice />
      <NodeUriField form={form} />
      <ErrorNotice error={request.error} />
      <OtherPhoneWarning />
    </Screen>
  );
}
