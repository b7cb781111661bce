import { useRouter } from 'expo-router';

import { formatNodeUri } from '../../core/lightning/node-uri.js';
import { getMinTransferSat } from '../../core/lightning/transfer-quote.js';
import { useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { ChoiceRow } from '../common/choice-row.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { FormerPeerWarning } from '../spending/approve-peer-screen.js';
import { NodeUriField, useNodeUriForm } from '../spending/node-uri-field.js';
import { useTransferDraft } from './transfer-layout.js';

export function PeerScreen() {
  const router = useRouter();
  const { lightningPeers } = useServices();
  const { formatSats } = useFormat();
  const { peer: selectedPeer, setPeer } = useTransferDraft();
  const isBundled = lightningPeers.some(({ nodeId }) => nodeId === selectedPeer.nodeId);

  function choosePeer(peer) {
    setPeer(peer);
    router.back();
  }
  const form = useNodeUriForm(choosePeer, isBundled ? '' : formatNodeUri(selectedPeer));

  return (
    <Screen title="Peer">
      <Text color="muted">
        Your payments travel through this node. It sees their amounts and your IP address, and can’t
        spend your funds.
      </Text>
      <Section title="Well-known nodes" hasDividers>
        {lightningPeers.map((peer) => (
          <ChoiceRow
            key={peer.nodeId}
            title={peer.name}
            subtitle={`From ${formatSats(getMinTransferSat(peer))}`}
            isSelected={peer.nodeId === selectedPeer.nodeId}
            onPress={() => choosePeer(peer)}
          />
        ))}
      </Section>
      <NodeUriField form={form} label="Any other node" />
      <GlassButton label="Use this node" variant="secondary" onPress={form.submit} />
      <FormerPeerWarning />
    </Screen>
  );
}
