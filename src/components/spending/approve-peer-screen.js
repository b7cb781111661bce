import { useRouter } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { MAX_TOTAL_CAPACITY_SAT, MIN_CHANNEL_SAT } from '../../core/lightning/limits.js';
import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { useHotWalletRecord } from '../backup/use-hot-wallet-record.js';
import { Heading } from '../common/heading.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { NodeUriField, useNodeUriForm } from './node-uri-field.js';

export function ApprovePeerScreen() {
  const router = useRouter();
  const { lightning } = useRuntime();
  const { formatNumber, formatSats } = useFormat();
  const approval = useAction(async (peer) => {
    await lightning.approvePeer(peer);
    router.dismissTo('/spending/node');
  });
  const form = useNodeUriForm(approval.run);
  return (
    <Screen
      footer={<GlassButton label="Approve" isBusy={approval.isPending} onPress={form.submit} />}
    >
      <Heading
        title="Approve a peer"
        message={`This peer can then open a private channel of ${formatNumber(MIN_CHANNEL_SAT)} to ${formatSats(MAX_TOTAL_CAPACITY_SAT)} to you. Keep Holdfast open while it does.`}
      />
      <NodeUriField form={form} />
      <ErrorNotice error={approval.error} />
      <FormerPeerWarning />
    </Screen>
  );
}

/** A restored wallet cannot know which peers opened channels to it, so it warns about any. */
export function FormerPeerWarning() {
  if (useHotWalletRecord()?.origin !== 'restored') return null;
  return (
    <Notice
      icon={TriangleAlert}
      color="onchain"
      message="If this peer has a channel with your 12 words on another phone, connecting closes it."
    />
  );
}
