import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import QrCode from 'lucide-react-native/icons/qr-code';
import Zap from 'lucide-react-native/icons/zap';

import { useIsOffline } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { AmountDisplay } from '../common/amount-display.js';
import { HEADER_BUTTON_SIZE } from '../common/header.js';
import { IconBadge } from '../common/icon.js';
import { ListRow } from '../common/list-row.js';
import { Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { SkeletonRows } from '../common/skeleton.js';
import { EmptyState } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { CapacityCard } from './capacity-card.js';
import { ChannelRow } from './channel-row.js';
import { BackupFileNotice, RecoveryNotice } from './lightning-notices.js';
import { NodeStatusNotice, RestartButton, RoutingNotice } from './node-status-notice.js';
import { ReminderNotice, useCheckIntervalDays } from './reminder-notice.js';
import { useSpending } from './use-spending.js';

export function SpendingScreen() {
  const router = useRouter();
  const { formatSats } = useFormat();
  const { status, balanceSat, canSendSat, inboundCapacitySat, breakdown, channels } = useSpending();
  const intervalDays = useCheckIntervalDays();
  const isUnavailable = status === 'unavailable';
  const hasOpenChannel = channels.some(({ state }) => state === 'open');
  const reservedSat = Math.max(0, breakdown.openSat - canSendSat) + breakdown.feeReserveSat;

  return (
    <Screen
      title="Spending"
      trailing={
        <GlassIconButton
          label="Your node"
          icon={QrCode}
          size={HEADER_BUTTON_SIZE}
          onPress={() => router.navigate('/spending/node')}
        />
      }
      footer={
        isUnavailable ? <RestartButton /> : <SpendingActions hasOpenChannel={hasOpenChannel} />
      }
    >
      <AmountDisplay label="Spending" amountSat={balanceSat} />
      <NodeStatusNotice />
      {hasOpenChannel && !isUnavailable && (
        <>
          <CapacityCard canSendSat={canSendSat} inboundCapacitySat={inboundCapacitySat} />
          <CapacityNotice />
        </>
      )}
      <RecoveryNotice />
      <BackupFileNotice />
      <ReminderNotice />
      {hasOpenChannel && <RoutingNotice />}
      <ChannelList channels={channels} status={status} />
      <Section hasDividers>
        {reservedSat > 0 && (
          <ListRow
            leading={<IconBadge icon={Lock} />}
            title="Reserves"
            subtitle={`${formatSats(reservedSat)} that you can’t send`}
            onPress={() => router.navigate('/spending/reserves')}
          />
        )}
        <ListRow
          leading={<IconBadge icon={LifeBuoy} />}
          title="Recover channels"
          subtitle="From a lost or wiped phone"
          onPress={() => router.navigate('/recovery')}
        />
      </Section>
      {intervalDays !== null && (
        <Text variant="caption" color="muted" isCentered>
          {`Open Holdfast at least every ${intervalDays} days, so it can guard your channels.`}
        </Text>
      )}
    </Screen>
  );
}

/** Why an open channel cannot send, or cannot receive. */
function CapacityNotice() {
  const { formatSats } = useFormat();
  const { canSendSat, inboundCapacitySat, breakdown, channels } = useSpending();
  const openChannels = channels.filter(({ state }) => state === 'open');

  if (canSendSat === 0 && breakdown.openSat > 0) {
    const reserveSat = openChannels.reduce((sum, channel) => sum + channel.reserveSat, 0);
    return (
      <Notice
        title="Nothing to send yet"
        message={`The first ${formatSats(reserveSat)} stay in the channel as its reserve. They’re still yours, and you can send what comes on top.`}
      />
    );
  }
  if (inboundCapacitySat === 0) {
    return (
      <Notice
        title="No room to receive yet"
        message="Every payment you send makes room to receive about as much."
      />
    );
  }
  return null;
}

function ChannelList({ channels, status }) {
  const router = useRouter();
  if (channels.length === 0 && status === 'starting') return <SkeletonRows rowCount={1} />;
  if (channels.length === 0 && status === 'unavailable') return null;
  if (channels.length === 0) {
    return (
      <EmptyState
        icon={Zap}
        title="Pay in an instant"
        message="Transfer some of your Savings to send and receive over Lightning, for tiny fees."
      />
    );
  }
  return (
    <Section title="Channels" hasDividers>
      {channels.map((channel) => (
        <ChannelRow
          key={channel.id}
          channel={channel}
          onPress={() =>
            router.navigate({ pathname: '/spending/channel', params: { channelId: channel.id } })
          }
        />
      ))}
    </Section>
  );
}

function SpendingActions({ hasOpenChannel }) {
  const router = useRouter();
  const isOffline = useIsOffline();
  return (
    <>
      <GlassButton
        label="Transfer to spending"
        icon={ArrowRight}
        isDisabled={isOffline}
        onPress={() => router.navigate('/transfer')}
      />
      {hasOpenChannel && (
        <GlassButton
          label="Move to savings"
          variant="secondary"
          isDisabled={isOffline}
          onPress={() => router.navigate('/move-to-savings')}
        />
      )}
    </>
  );
}
