import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useErrorText } from '../../providers/format.js';
import { createThemedStyles, useTheme } from '../../providers/theme.js';
import { Heading } from './heading.js';
import { IconBadge } from './icon.js';
import { Text } from './text.js';
import { useAnnouncement } from './use-announcement.js';

const BADGE_SIZE = 96;
const ENTRY_SPRING = { damping: 11, stiffness: 190, mass: 0.8 };

/** A state that fills the page, such as success, failure or waiting (`isBusy`). */
export function StatusView({ icon, color, title, message, isBusy = false, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View aria-live="polite" style={styles.status}>
      {isBusy ? (
        <View style={styles.spinnerDisc}>
          <ActivityIndicator aria-label="In progress" size="large" color={colors.foreground} />
        </View>
      ) : (
        <AnimatedBadge icon={icon} color={color} />
      )}
      {!!title && <Heading title={title} message={message} isCentered />}
      {children}
    </View>
  );
}

/** A page-filling error in the user's words. */
export function ErrorState({ error, icon = CircleAlert, children }) {
  const { title, message } = useErrorText(error);
  return (
    <StatusView icon={icon} color="destructive" title={title} message={message}>
      {children}
    </StatusView>
  );
}

/** An empty list. `children` is the next action. */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.status, styles.empty]}>
      <IconBadge icon={icon} color="muted" size={64} />
      <View style={styles.emptyTexts}>
        <Text variant="header" role="heading" isCentered>
          {title}
        </Text>
        <Text color="muted" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

function AnimatedBadge({ icon, color }) {
  const scale = useSharedValue(0.5);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, ENTRY_SPRING)), [scale]);
  return (
    <Animated.View style={scaleStyle}>
      <IconBadge icon={icon} color={color} size={BADGE_SIZE} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: 20,
  },
  empty: { gap: 14, paddingHorizontal: 12 },
  emptyTexts: { gap: 4 },
  spinnerDisc: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}));
