import { useLocalSearchParams, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState } from 'react';

import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { AmountDisplay } from '../common/amount-display.js';
import { ChoiceRow } from '../common/choice-row.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { EmptyState, StatusView } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { CostSummary } from '../fees/cost-summary.js';
import { GlassButton } from '../glass/glass-button.js';
import { ChannelRow } from '../spending/channel-row.js';
import { NodeStatusNotice } from '../spending/node-status-notice.js';
import { usePeerNames, useSpending } from '../spending/use-spending.js';
import { useChannelClose } from './use-channel-close.js';

const TITLE = 'Move to savings';

/** Closes channels together with their peers. `channelId` limits the choice to one. */
export function MoveToSavingsScreen() {
  const { channelId } = useLocalSearchParams();
  const isOffline = useIsOffline();
  const isReady = useSpending(({ status, isChainSynced }) => status === 'ready' && isChainSynced);
  const channels = useSpending((state) => state.channels).filter(
    ({ id, state }) => state === 'open' && (!channelId || id === channelId),
  );
  const hasFeeReserve = useSpending(({ breakdown }) => breakdown.feeReserveSat > 0);
  const [excludedIds, setExcludedIds] = useState([]);
  const connectedChannels = channels.filter(({ isPeerConnected }) => isPeerConnected);
  const selectedChannels = connectedChannels.filter(({ id }) => !excludedIds.includes(id));
  const close = useChannelClose({ channels: selectedChannels, isForced: false });
  const shownChannels = connectedChannels.length > 0 ? selectedChannels : channels;
  const amountSat = shownChannels.reduce((sum, { localSat }) => sum + localSat, 0);
  const hasCost = selectedChannels.length > 0 && close.costSat !== null;

  if (channels.length === 0) {
    return (
      <Screen title={TITLE} leading="close">
        {close.isPending ? (
          <StatusView isBusy />
        ) : (
          <EmptyState icon={Zap} title="Nothing to move" message="Spending has no open channel." />
        )}
      </Screen>
    );
  }

  if (connectedChannels.length === 0 && isReady && !isOffline && !close.isPending) {
    return <PeerOfflineStep channels={channels} />;
  }

  const toggleChannel = (id) =>
    setExcludedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );

  return (
    <Screen
      title={TITLE}
      leading="close"
      footer={
        <>
          <CloseCosts amountSat={amountSat} costSat={hasCost ? close.costSat : null} />
          <GlassButton
            label="Confirm with PIN"
            icon={Lock}
            isDisabled={!hasCost || isOffline || !isReady}
            isBusy={close.isPending}
            onPress={() => close.run()}
          />
        </>
      }
    >
      <AmountDisplay label="From Spending" amountSat={amountSat} />
      <NodeStatusNotice />
      <ErrorNotice error={close.error} />
      {isReady &&
        !isOffline &&
        channels
          .filter(({ isPeerConnected }) => !isPeerConnected)
          .map((channel) => <OfflinePeerNotice key={channel.id} channel={channel} />)}
      {connectedChannels.length > 1 && (
        <ChannelChoices
          channels={connectedChannels}
          selectedChannels={selectedChannels}
          onToggle={toggleChannel}
        />
      )}
      {connectedChannels.length === 1 && (
        <Section title="Channel to close">
          <ChannelRow channel={connectedChannels[0]} />
        </Section>
      )}
      {connectedChannels.length > 0 && (
        <Text variant="caption" color="muted" isCentered>
          A channel moves as a whole and then closes. The peer picks the fee.
          {hasFeeReserve &&
            ' The fee reserve follows, less its own network fee, once you have no channel and no approved peer.'}
        </Text>
      )}
    </Screen>
  );
}

/** The peer picks the fee, within the limit `costSat`, which is null while it is unknown. */
function CloseCosts({ amountSat, costSat }) {
  const { formatSats } = useFormat();
  if (costSat === null) return null;
  const values =
    costSat === 0
      ? { fee: 'Paid by the peer', arrival: formatSats(amountSat) }
      : {
          fee: `up to ${formatSats(costSat)}`,
          arrival: `at least ${formatSats(amountSat - costSat)}`,
        };
  return (
    <CostSummary
      rows={[
        { label: 'Network fee', value: values.fee },
        { label: 'To Savings', value: values.arrival },
      ]}
    />
  );
}

function PeerOfflineStep({ channels }) {
  const getPeerName = usePeerNames();
  const openForceClose = useOpenForceClose();
  const reconnection = useAction(useRuntime().lightning.refresh);
  return (
    <Screen
      title={TITLE}
      leading="close"
      footer={
        <>
          <GlassButton
            label="Try again"
            isBusy={reconnection.isPending}
            onPress={() => reconnection.run()}
          />
          {channels.map((channel) => (
            <GlassButton
              key={channel.id}
              label={
                channels.length > 1
                  ? `Force close ${getPeerName(channel.peerNodeId)}`
                  : 'Force close'
              }
              variant="plain"
              onPress={() => openForceClose(channel)}
            />
          ))}
        </>
      }
    >
      <StatusView
        icon={ZapOff}
        color="destructive"
        title="Peer offline"
        message="Your funds are safe, and peers usually come back. A force close needs no peer, but takes days and costs more."
      />
    </Screen>
  );
}

function useOpenForceClose() {
  const router = useRouter();
  return ({ id }) =>
    router.navigate({ pathname: '/move-to-savings/force', params: { channelId: id } });
}

function ChannelChoices({ channels, selectedChannels, onToggle }) {
  const { formatSats } = useFormat();
  const getPeerName = usePeerNames();
  return (
    <Section title="Channels to close" hasDividers>
      {channels.map((channel) => (
        <ChoiceRow
          key={channel.id}
          role="checkbox"
          title={getPeerName(channel.peerNodeId)}
          subtitle={formatSats(channel.localSat)}
          isSelected={selectedChannels.includes(channel)}
          onPress={() => onToggle(channel.id)}
        />
      ))}
    </Section>
  );
}

function OfflinePeerNotice({ channel }) {
  const openForceClose = useOpenForceClose();
  return (
    <Notice
      icon={ZapOff}
      color="destructive"
      title={`${usePeerNames()(channel.peerNodeId)} is offline`}
      message="Try again later, or force close its channel"
      onPress={() => openForceClose(channel)}
    />
  );
}
