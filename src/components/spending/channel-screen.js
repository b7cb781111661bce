import { useLocalSearchParams, useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Rocket from 'lucide-react-native/icons/rocket';
import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { AmountDisplay } from '../common/amount-display.js';
import { CopyRow, DetailRow } from '../common/detail-row.js';
import { Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { CapacityCard } from './capacity-card.js';
import {
  canForceClose,
  formatBlockDuration,
  getChannelBalanceSat,
  useChannelStatus,
} from './channel-status.js';
import { useChannel, usePeerNames } from './use-spending.js';

const CLOSE_REASON_TEXT = {
  cooperative: 'You and the peer are closing this channel together.',
  forcedByUser: 'You closed this channel without the peer.',
  forcedByPeer: 'The peer closed this channel.',
  forcedByNode: 'Holdfast closed this channel to protect its funds.',
};

export function ChannelScreen() {
  const channel = useChannel(useLocalSearchParams().channelId);
  if (channel) return <ChannelDetails channel={channel} />;
  return (
    <Screen title="Channel">
      <StatusView
        icon={Check}
        color="incoming"
        title="Channel closed"
        message="Whatever it held for you is in Savings."
      />
    </Screen>
  );
}

function ChannelDetails({ channel }) {
  const { formatSats, formatDay } = useFormat();
  const { title, detail } = useChannelStatus(channel);
  const isClosing = channel.state === 'closing';
  return (
    <Screen
      title={usePeerNames()(channel.peerNodeId)}
      footer={canForceClose(channel) && <ChannelActions channel={channel} />}
    >
      <AmountDisplay
        label="Your balance"
        amountSat={getChannelBalanceSat(channel)}
        caption={`${title} · ${detail}`}
      />
      {channel.state === 'open' && (
        <CapacityCard canSendSat={channel.canSendSat} inboundCapacitySat={channel.inboundSat} />
      )}
      {isClosing && (
        <Notice
          title={CLOSE_REASON_TEXT[channel.closeReason]}
          message="Its funds move to Savings by themselves. Keep Holdfast installed until then."
        />
      )}
      <GlassCard hasRows>
        <Section hasDividers>
          <DetailRow label="Size" value={formatSats(channel.capacitySat)} />
          {!isClosing && <DetailRow label="Reserve" value={formatSats(channel.reserveSat)} />}
          <DetailRow
            label={channel.isOutbound ? 'You opened it' : 'Peer opened it'}
            value={formatDay(channel.createdAtMs)}
          />
          {!isClosing && (
            <DetailRow
              label="Time to dispute"
              value={formatBlockDuration(channel.disputeDelayBlocks)}
            />
          )}
          <CopyRow label="Node id" text={channel.peerNodeId} />
          {!!channel.fundingTxid && <CopyRow label="Opening" text={channel.fundingTxid} />}
          {!!channel.closingTxid && <CopyRow label="Closing" text={channel.closingTxid} />}
        </Section>
      </GlassCard>
    </Screen>
  );
}

function ChannelActions({ channel }) {
  const router = useRouter();
  const isOffline = useIsOffline();
  const activityId = `tx:${channel.fundingTxid}`;
  const canBoost = useStore(useRuntime().hotWallet.store, ({ activities }) =>
    activities.some(({ id, boostMethod }) => id === activityId && boostMethod !== null),
  );
  const openRoute = (pathname) => router.navigate({ pathname, params: { channelId: channel.id } });
  return (
    <>
      {canBoost && (
        <GlassButton
          label="Boost"
          icon={Rocket}
          isDisabled={isOffline}
          onPress={() =>
            router.navigate({ pathname: '/boost', params: { walletId: HOT_WALLET_ID, activityId } })
          }
        />
      )}
      {channel.state === 'open' && (
        <GlassButton
          label="Move to savings"
          isDisabled={isOffline}
          onPress={() => openRoute('/move-to-savings')}
        />
      )}
      <GlassButton
        label="Force close"
        variant="plain"
        onPress={() => openRoute('/move-to-savings/force')}
      />
    </>
  );
}
