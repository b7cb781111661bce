import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BUTTON_HEIGHT } from '../../lib/metrics.js';
import { useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ErrorNotice } from '../common/notice.js';
import { useCopy } from '../common/use-copy.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';

// Below this width, at the standard text size, a label and its icon do not fit one button.
const MIN_WIDTH_FOR_ICONS = 360;

/** Edit, Copy and Share. Without `text` there is nothing to copy or share yet. */
export function RequestActions({ text }) {
  const router = useRouter();
  const { sharing } = useServices();
  const { isCopied, copyText } = useCopy();
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const sharingAction = useAction(() => sharing.shareText(text));
  return (
    <>
      <ErrorNotice error={sharingAction.error} />
      <View style={styles.actions}>
        <GlassIconButton
          icon={Pencil}
          label="Edit amount and note"
          size={BUTTON_HEIGHT}
          onPress={() => router.navigate('/receive/edit')}
        />
        <GlassButton
          label={isCopied ? 'Copied' : 'Copy'}
          icon={showsIcons && (isCopied ? Check : Copy)}
          variant="secondary"
          isDisabled={!text}
          onPress={() => copyText(text)}
          style={styles.button}
        />
        <GlassButton
          label="Share"
          icon={showsIcons && Share}
          isDisabled={!text}
          onPress={sharingAction.run}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  button: { flexGrow: 1, minWidth: 100 },
});
