import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { useErrorText } from '../../providers/format.js';
import { createThemedStyles } from '../../providers/theme.js';
import { GlassView } from '../glass/glass-view.js';
import { Icon } from './icon.js';
import { PressTarget } from './press-target.js';
import { Text } from './text.js';
import { useAnnouncement } from './use-announcement.js';

/** An inline message. With `onPress` it is a banner that leads somewhere. */
export function Notice({
  title,
  message,
  icon = Info,
  color = 'foreground',
  onPress,
  children,
  ...props
}) {
  const styles = useStyles();
  const label = [title, message].filter(Boolean).join(', ');
  // Neither phone announces the role 'alert' by itself.
  const liveness = props.role === 'alert' ? 'polite' : props['aria-live'];
  useAnnouncement(liveness && label);
  const content = (
    <>
      <Icon icon={icon} color={color} size={onPress ? 26 : 22} />
      <View style={styles.texts}>
        {!!title && <Text variant={onPress ? 'row' : 'label'}>{title}</Text>}
        {!!message && (
          <Text variant="caption" color={title ? 'muted' : 'foreground'}>
            {message}
          </Text>
        )}
        {children}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View aria-live={liveness} style={[styles.notice, styles.flat]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <PressTarget
      aria-label={label}
      aria-live={liveness}
      pressedScale={0.98}
      onPress={onPress}
      {...props}
    >
      <GlassView style={styles.notice}>
        {content}
        <Icon icon={ChevronRight} size={20} />
      </GlassView>
    </PressTarget>
  );
}

/** An error in the user's words. Renders nothing without one. */
export function ErrorNotice({ error }) {
  const errorText = useErrorText(error);
  if (!errorText) return null;
  return (
    <Notice
      accessible
      role="alert"
      icon={CircleAlert}
      color="destructive"
      title={errorText.title}
      message={errorText.message}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: 22,
  },
  flat: { backgroundColor: colors.fill },
  texts: { flex: 1, gap: 1 },
}));
