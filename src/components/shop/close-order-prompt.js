import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../common/notice.js';
import { GlassButton } from '../glass/glass-button.js';

/** Asks before the page of a paid order is closed for good. */
export function CloseOrderPrompt({ onKeep, onClose }) {
  return (
    <>
      <Notice
        icon={TriangleAlert}
        color="onchain"
        aria-live="polite"
        title="Close this order?"
        message="Save your code or receipt first. Holdfast can’t open this page again."
      />
      <View style={styles.actions}>
        <GlassButton label="Close" variant="secondary" onPress={onClose} style={styles.action} />
        <GlassButton label="Keep" onPress={onKeep} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});
