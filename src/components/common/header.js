import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { Text } from './text.js';

export const HEADER_BUTTON_SIZE = 46;

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

/** `leading` is 'back', 'close' or 'none'. `onLeave` replaces going back. */
export function Header({ title, leading = 'back', onLeave, trailing }) {
  const router = useRouter();
  const leadingButton = LEADING_BUTTONS[leading];
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leadingButton && (
          <GlassIconButton
            {...leadingButton}
            size={HEADER_BUTTON_SIZE}
            onPress={onLeave ?? (() => router.back())}
          />
        )}
      </View>
      <View style={styles.title}>
        {!!title && (
          <Text variant="header" role="heading" isCentered numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 10,
    paddingBottom: 8,
    zIndex: 1,
  },
  side: { minWidth: HEADER_BUTTON_SIZE, minHeight: HEADER_BUTTON_SIZE, justifyContent: 'center' },
  title: { flex: 1 },
});
