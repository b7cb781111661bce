import Gift from 'lucide-react-native/icons/gift';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';

import { PAGE_MARGIN, TAB_BAR_HEIGHT } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';
import { EdgeFade } from '../common/edge-fade.js';
import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { useTabInsets } from '../common/use-tab-insets.js';
import { GlassView } from '../glass/glass-view.js';

const TABS_BY_ROUTE_NAME = {
  index: { label: 'Home', icon: Wallet },
  map: { label: 'Map', icon: MapIcon },
  shop: { label: 'Shop', icon: Gift },
  settings: { label: 'Settings', icon: Settings },
};

/** The floating pill of the tab navigator. */
export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const insets = useTabInsets();
  return (
    <View style={[styles.overlay, { paddingBottom: insets.tabBarOffset }]}>
      <EdgeFade edge="bottom" height={insets.bottom} />
      <GlassView role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { label, icon } = TABS_BY_ROUTE_NAME[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? 'foreground' : 'muted';
          return (
            <PressTarget
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              pressedScale={0.9}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} color={color} />
              <Text variant="tab" color={color}>
                {label}
              </Text>
            </PressTarget>
          );
        })}
      </GlassView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 308,
    height: TAB_BAR_HEIGHT,
    padding: 4,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  selectedTab: { backgroundColor: colors.fill },
}));
