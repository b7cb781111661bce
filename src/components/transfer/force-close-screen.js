import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';

import { MAX_FORCE_CLOSE_DELAY_BLOCKS } from '../../core/lightning/limits.js';
import { useIsOffline } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { Heading } from '../common/heading.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { EmptyState, StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { canForceClose, formatBlockDuration } from '../spending/channel-status.js';
import { FactList } from '../spending/fact-list.js';
import { NodeStatusNotice } from '../spending/node-status-notice.js';
import { useChannel, usePeerNames, useSpending } from '../spending/use-spending.js';
import { useChannelClose } from './use-channel-close.js';

export function ForceCloseScreen() {
  const channel = useChannel(useLocalSearchParams().channelId);
  const { formatSats } = useFormat();
  const getPeerName = usePeerNames();
  const isOffline = useIsOffline();
  const isReady = useSpending(({ status }) => status === 'ready');
  const close = useChannelClose({ channels: channel ? [channel] : [], isForced: true });

  if (!channel || !canForceClose(channel)) {
    return (
      <Screen leading="close">
        {close.isPending ? (
          <StatusView isBusy />
        ) : (
          <EmptyState icon={Zap} title="Already closing" message="Its funds move to Savings." />
        )}
      </Screen>
    );
  }

  const delayBlocks = channel.forceCloseDelayBlocks ?? MAX_FORCE_CLOSE_DELAY_BLOCKS;
  const facts = [
    {
      icon: Clock,
      title: `It takes ${formatBlockDuration(delayBlocks)}`,
      message: 'The funds are locked until then. This can’t be undone.',
    },
    {
      icon: Coins,
      title: 'It costs more',
      message:
        close.costSat === null
          ? 'It pays network fees now, and again when the wait ends.'
          : `About ${formatSats(close.costSat)} at today’s network fees, and more if they rise before it ends.`,
    },
    {
      icon: Smartphone,
      title: 'Keep this phone until then',
      message: 'Your 12 words alone can’t collect these funds while they are locked.',
    },
  ];
  return (
    <Screen
      leading="close"
      footer={
        <GlassButton
          label="Force close with PIN"
          icon={Lock}
          variant="destructive"
          isDisabled={isOffline || !isReady}
          isBusy={close.isPending}
          onPress={() => close.run()}
        />
      }
    >
      <Heading
        title="Force close"
        message={`Move ${formatSats(channel.localSat)} to Savings without ${getPeerName(channel.peerNodeId)}.`}
      />
      <NodeStatusNotice />
      <ErrorNotice error={close.error} />
      {channel.state === 'open' && channel.isPeerConnected && (
        <Notice message="This peer is online, so Move to savings is faster and cheaper." />
      )}
      <FactList facts={facts.map((fact) => ({ ...fact, color: 'onchain' }))} />
    </Screen>
  );
}
