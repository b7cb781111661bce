import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { StyleSheet } from 'react-native';

import { parseServerUrl } from '../../core/chain/server-url.js';
import { Heading } from '../common/heading.js';
import { IconBadge } from '../common/icon.js';
import { Screen } from '../common/screen.js';
import { Text } from '../common/text.js';
import { useCopy } from '../common/use-copy.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';

/** Prints the fingerprint that this screen shows, from the server's certificate file. */
const FINGERPRINT_COMMAND =
  'openssl x509 -in cert.pem -pubkey -noout | openssl pkey -pubin -outform der | openssl dgst -sha256';

/** Asks the user to approve an Electrum server's certificate before anything is sent to it. */
export function CertificateApproval({ serverUrl, fingerprint, isChanged, onApprove, onCancel }) {
  const { isCopied, copyText } = useCopy();
  const { host } = parseServerUrl(serverUrl);
  const lines = fingerprint.match(/.{16}/g).map((line) => line.match(/.{4}/g).join(' '));

  return (
    <Screen
      title="Certificate"
      onLeave={onCancel}
      footer={
        <>
          <GlassButton
            label="Trust this certificate"
            variant={isChanged ? 'destructive' : 'primary'}
            onPress={onApprove}
          />
          <GlassButton label="Cancel" variant="plain" onPress={onCancel} />
        </>
      }
    >
      <IconBadge
        icon={isChanged ? ShieldAlert : ShieldQuestionMark}
        color={isChanged ? 'destructive' : 'onchain'}
        size={56}
      />
      <Heading
        title={isChanged ? 'The certificate changed' : 'Is this your server?'}
        message={
          isChanged
            ? `Either ${host} has a new key, or someone is posing as it. Go on only if you know why it changed.`
            : `Check that ${host} has this fingerprint. Holdfast will then accept no other.`
        }
      />
      <GlassCard style={styles.card}>
        <Text variant="caption" color="muted">
          Public key fingerprint (SHA-256)
        </Text>
        <Text variant="header" isCentered isTabular selectable>
          {lines.join('\n')}
        </Text>
      </GlassCard>
      <GlassButton
        label={isCopied ? 'Copied' : 'Copy the command that prints it'}
        variant="plain"
        onPress={() => copyText(FINGERPRINT_COMMAND)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8 },
});
