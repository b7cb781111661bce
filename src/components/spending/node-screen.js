import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet, View } from 'react-native';

import { useRuntime, useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { AddressText } from '../common/address-text.js';
import { Chip } from '../common/chip.js';
import { IconBadge } from '../common/icon.js';
import { ListRow } from '../common/list-row.js';
import { ErrorNotice } from '../common/notice.js';
import { QrCode } from '../common/qr-code.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';
import { useCopy } from '../common/use-copy.js';
import { GlassButton } from '../glass/glass-button.js';
import { FeeReserveNotice } from './fee-reserve-notice.js';
import { NodeStatusNotice } from './node-status-notice.js';
import { usePeerNames, useSpending } from './use-spending.js';

/** The node id, and the peers that may open a channel to this phone. */
export function NodeScreen() {
  const router = useRouter();
  const nodeId = useSpending((state) => state.nodeId);
  const isUnavailable = useSpending(({ status }) => status === 'unavailable');
  return (
    <Screen
      title="Your node"
      footer={
        <GlassButton
          label="Approve a peer"
          icon={Plus}
          isDisabled={isUnavailable}
          onPress={() => router.navigate('/spending/approve-peer')}
        />
      }
    >
      <NodeStatusNotice />
      <FeeReserveNotice />
      {(nodeId || !isUnavailable) && <QrCode value={nodeId} label="QR code of your node id" />}
      {!!nodeId && <NodeId nodeId={nodeId} />}
      <ApprovedPeers />
    </Screen>
  );
}

function NodeId({ nodeId }) {
  const { sharing } = useServices();
  const { isCopied, copyText } = useCopy();
  return (
    <View>
      <AddressText address={nodeId} variant="caption" color="muted" isCentered />
      <View style={styles.actions}>
        <Chip
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? Check : Copy}
          onPress={() => copyText(nodeId)}
        />
        <Chip label="Share" icon={Share} onPress={() => sharing.shareText(nodeId)} />
      </View>
    </View>
  );
}

function ApprovedPeers() {
  const peers = useSpending((state) => state.approvedPeers);
  const getPeerName = usePeerNames();
  const removal = useAction(useRuntime().lightning.removePeer);
  return (
    <>
      <Section title="Approved peers" hasDividers>
        {peers.length === 0 && (
          <Text color="muted">
            None yet. A peer that you approve can open a channel to this node id, which gives you
            room to receive. No one else can.
          </Text>
        )}
        {peers.map((peer) => (
          <ListRow
            key={peer.nodeId}
            leading={
              <IconBadge
                icon={peer.isConnected ? Plug : Unplug}
                color={peer.isConnected ? 'lightning' : 'muted'}
              />
            }
            title={getPeerName(peer.nodeId)}
            subtitle={peer.isConnected ? 'Connected' : 'Not connected'}
            trailing={
              <Chip
                label="Remove"
                aria-label={`Remove ${getPeerName(peer.nodeId)}`}
                onPress={() => removal.run(peer)}
              />
            }
          />
        ))}
      </Section>
      <ErrorNotice error={removal.error} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    paddingTop: 8,
  },
});
