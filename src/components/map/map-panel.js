import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { BackHandler, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TARGET_SIZE, PAGE_MARGIN } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';

export const PANEL_RADIUS = 28;
const PANEL_SPRING = { damping: 32, stiffness: 340, mass: 0.9 };
// A released drag is judged by where its speed would carry it in this time.
const FLING_SECONDS = 0.15;

/** The panel over the map. Its handle and `header` drag it between the two heights. */
export function MapPanel(props) {
  const { collapsedTop, expandedTop, isExpanded, onExpandedChange, header, children } = props;
  const styles = useStyles();
  const restingTop = isExpanded ? expandedTop : collapsedTop;
  const top = useSharedValue(restingTop);
  const topStyle = useAnimatedStyle(() => ({ top: top.get() }));
  useEffect(() => top.set(withSpring(restingTop, PANEL_SPRING)), [top, restingTop]);

  useFocusEffect(
    useCallback(() => {
      if (!isExpanded) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onExpandedChange(false);
        return true;
      });
      return () => subscription.remove();
    }, [isExpanded, onExpandedChange]),
  );

  const drag = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .onChange(({ changeY }) => {
      top.set(Math.min(Math.max(top.get() + changeY, expandedTop), collapsedTop));
    })
    .onEnd(({ velocityY }) => {
      const shouldExpand = top.get() + velocityY * FLING_SECONDS < (collapsedTop + expandedTop) / 2;
      top.set(withSpring(shouldExpand ? expandedTop : collapsedTop, PANEL_SPRING));
      scheduleOnRN(onExpandedChange, shouldExpand);
    });

  return (
    <Animated.View style={[styles.panel, topStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <Pressable
            role="button"
            aria-label={isExpanded ? 'Show the map' : 'Show the full list'}
            onPress={() => onExpandedChange(!isExpanded)}
            style={styles.handle}
          >
            <View style={styles.grabber} />
          </Pressable>
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: 'absolute',
    right: -1,
    bottom: 0,
    left: -1,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.08)',
  },
  header: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 4 },
  handle: {
    height: MIN_TARGET_SIZE,
    marginTop: -14,
    paddingTop: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grabber: { width: 38, height: 5, borderRadius: 3, backgroundColor: colors.border },
}));
