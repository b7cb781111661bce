import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useErrorText } from '../../providers/format.js';
import { Icon } from '../common/icon.js';
import { Text } from '../common/text.js';
import { useAnnouncement } from '../common/use-announcement.js';

/** Why the words were refused. `hasSuggestions` leads into the near matches below it. */
export function FormError({ error, hasSuggestions }) {
  const { title, message } = useErrorText(error);
  useAnnouncement(`${title}. ${message}`);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} size={22} color="destructive" />
      <View style={styles.texts}>
        <Text variant="row" color="destructive">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {hasSuggestions ? `${message} Did you mean:` : message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 9 },
  texts: { flex: 1 },
});
