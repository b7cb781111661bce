import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileDown from 'lucide-react-native/icons/file-down';
import Plug from 'lucide-react-native/icons/plug';
import Zap from 'lucide-react-native/icons/zap';

import { formatNodeUri } from '../../core/lightning/node-uri.js';
import { listKnownPeers } from '../../core/lightning/recovery/known-peers.js';
import { useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { ListRow } from '../common/list-row.js';
import { Section } from '../common/section.js';
import { AmountRow } from '../common/amount-row.js';
import { usePeerNames, useSpending } from '../spending/use-spending.js';
import {
  describePeerRequest,
  describeStage,
  isInProgress,
  needsConsent,
} from './recovery-status.js';

function useOpenPeerForm() {
  const router = useRouter();
  return (nodeUri) => router.navigate({ pathname: '/recovery/peer', params: { nodeUri } });
}

export function LostChannelList({ channels }) {
  if (channels.length === 0) return null;
  return (
    <Section title="Earlier channels" hasDividers>
      {channels.map((channel) => (
        <LostChannelRow key={channel.id} channel={channel} />
      ))}
    </Section>
  );
}

function LostChannelRow({ channel }) {
  const { formatNumber, formatSats } = useFormat();
  const getPeerName = usePeerNames();
  const openPeerForm = useOpenPeerForm();
  const { peer, stage, amountSat, capacitySat, errorCode } = channel;
  const title = peer ? getPeerName(peer.nodeId) : 'Channel';
  const status = describeStage(channel);
  const hasFailed = stage === 'open' && errorCode !== null;
  // The balance is known only from the peer's commitment; until then the size bounds it.
  const shownSat = amountSat || (stage === 'open' && capacitySat) || null;
  return (
    <AmountRow
      {...getAppearance(channel, hasFailed)}
      title={title}
      status={status}
      amount={shownSat && formatNumber(shownSat)}
      caption={stage === 'open' && shownSat ? 'at most' : null}
      amountColor={stage === 'open' ? 'muted' : 'foreground'}
      label={[title, shownSat && formatSats(shownSat), status].filter(Boolean).join(', ')}
      onPress={hasFailed ? () => openPeerForm(peer ? `${peer.nodeId}@` : '') : undefined}
    />
  );
}

function getAppearance(channel, hasFailed) {
  if (hasFailed) return { icon: CircleAlert, color: 'destructive' };
  if (needsConsent(channel)) return { icon: Zap, color: 'lightning' };
  if (isInProgress(channel)) return { icon: Clock, color: 'onchain' };
  return { icon: Check, color: channel.stage === 'recovered' ? 'incoming' : 'muted' };
}

/** The ways to find a channel that a peer opened, which the 12 words alone do not show. */
export function PeerSourceList() {
  const { lightningPeers } = useServices();
  const { peers, channels } = useSpending((state) => state.recovery);
  const router = useRouter();
  const getPeerName = usePeerNames();
  const openPeerForm = useOpenPeerForm();
  return (
    <Section title="Did a peer open a channel to you?" hasDividers>
      {listKnownPeers({ peers, channels, bundledPeers: lightningPeers }).map((peer) => (
        <ListRow
          key={peer.nodeId}
          icon={Zap}
          title={getPeerName(peer.nodeId)}
          subtitle={describePeerRequest(peer)}
          onPress={() => openPeerForm(peer.host ? formatNodeUri(peer) : `${peer.nodeId}@`)}
        />
      ))}
      <ListRow
        icon={FileDown}
        title="Import your backup file"
        onPress={() => router.replace('/settings/backup')}
      />
      <ListRow icon={Plug} title="Enter the peer’s address" onPress={() => openPeerForm('')} />
    </Section>
  );
}
