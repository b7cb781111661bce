import { useRouter } from 'expo-router';

import { hasErrorCode } from '../../core/errors.js';
import { Screen } from '../common/screen.js';
import { ErrorState } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { useCloseFlow } from '../spending/use-close-flow.js';

/** Why no channel was opened, with the step that can change it. */
export function TransferFailure({ error, onRetry }) {
  const router = useRouter();
  const closeFlow = useCloseFlow();
  const peerMessage = error.details?.peerMessage;

  function chooseAnotherPeer() {
    onRetry();
    router.navigate('/transfer/peer');
  }
  const changePeer = { label: 'Choose another peer', onPress: chooseAnotherPeer };
  const retry = { label: 'Retry', onPress: onRetry };

  function listActions() {
    if (hasErrorCode(error, 'TRANSFER_OUTCOME_UNKNOWN'))
      return [{ label: 'Done', onPress: closeFlow }];
    if (hasErrorCode(error, 'PEER_UNREACHABLE')) return [retry, changePeer];
    if (hasErrorCode(error, 'CHANNEL_TERMS_UNACCEPTABLE')) return [changePeer];
    if (hasErrorCode(error, 'CHANNEL_REFUSED')) {
      return [{ label: 'Change amount', onPress: () => router.back() }, changePeer];
    }
    if (hasErrorCode(error, 'RECOVERY_CONSENT_REQUIRED')) {
      return [
        { label: 'Recover channels', onPress: () => router.replace('/recovery') },
        changePeer,
      ];
    }
    return [retry];
  }

  return (
    <Screen
      leading="close"
      onLeave={closeFlow}
      footer={listActions().map((action, index) => (
        <GlassButton key={action.label} variant={index === 0 ? 'primary' : 'plain'} {...action} />
      ))}
    >
      <ErrorState error={error}>
        {!!peerMessage && (
          <GlassCard accessible>
            <Text variant="caption" color="muted">
              The peer’s own words, not Holdfast’s
            </Text>
            <Text variant="caption">{peerMessage}</Text>
          </GlassCard>
        )}
      </ErrorState>
    </Screen>
  );
}
