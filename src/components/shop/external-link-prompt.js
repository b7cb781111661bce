import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';

import { parseWebAddress } from '../../core/shop/web-address.js';
import { useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { GlassButton } from '../glass/glass-button.js';

/** Asks before a link leaves the app, and names the host that it goes to. */
export function ExternalLinkPrompt({ url, onClose }) {
  const { system } = useServices();
  const openLink = useAction(async () => {
    await system.openUrl(url);
    onClose();
  });
  return (
    <>
      <Notice
        icon={ExternalLink}
        aria-live="polite"
        title="Open this link in your browser?"
        message={parseWebAddress(url).host}
      />
      <ErrorNotice error={openLink.error} />
      <View style={styles.actions}>
        <GlassButton label="Stay" variant="secondary" onPress={onClose} style={styles.action} />
        <GlassButton label="Open" onPress={() => openLink.run()} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});
