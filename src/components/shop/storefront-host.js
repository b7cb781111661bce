import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RuntimeContext, useApplication, useRuntime } from '../../providers/application.js';
import { useRouteGroup } from '../../providers/use-route-group.js';
import { StorefrontVisit } from './storefront-visit.js';

/** Holds the storefront outside the route guards, so that an order survives the lock. */
export function StorefrontHost() {
  const runtime = useStore(useApplication().store, (state) => state.runtime);
  if (runtime === null) return null;
  return (
    <RuntimeContext value={runtime}>
      <StorefrontLayer />
    </RuntimeContext>
  );
}

function StorefrontLayer() {
  const { visit, isVisible } = useStore(useRuntime().shop.store);
  const isShown = useRouteGroup() === 'wallet' && isVisible;
  if (visit === null) return null;
  return (
    <View
      collapsable={false}
      aria-hidden={!isShown}
      style={[styles.layer, !isShown && styles.offscreen]}
    >
      <StorefrontVisit key={visit.id} visit={visit} isShown={isShown} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  // `display: 'none'` would destroy the native view, and the page with it.
  offscreen: { left: '-200%', pointerEvents: 'none' },
});
