import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTabInsets } from '../common/use-tab-insets.js';
import { PANEL_RADIUS } from './map-panel.js';

// The search field, the suggestions and two rows.
const PANEL_PEEK_HEIGHT = 292;
const MIN_MAP_FRACTION = 0.44;
// On a narrower phone, Mapbox's logo and the scale bar do not fit beside the data attribution.
const MIN_SINGLE_ROW_WIDTH = 380;
const ATTRIBUTION_ROW_HEIGHT = 22;

/**
 * The map extends under the panel as far as under the status bar, which puts the camera's centre
 * in the middle of what is visible.
 */
export function useMapLayout() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useTabInsets();
  return useMemo(() => {
    const collapsedTop = Math.max(height - bottom - PANEL_PEEK_HEIGHT, height * MIN_MAP_FRACTION);
    const coveredHeight = Math.max(top, PANEL_RADIUS);
    return {
      collapsedTop,
      expandedTop: top + 8,
      bottomInset: coveredHeight + (width < MIN_SINGLE_ROW_WIDTH ? ATTRIBUTION_ROW_HEIGHT : 0),
      mapSize: { width, height: collapsedTop + coveredHeight },
      visibleSize: { width, height: collapsedTop - top },
    };
  }, [width, height, top, bottom]);
}
