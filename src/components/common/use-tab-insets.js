import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '../../lib/metrics.js';

const MIN_TAB_BAR_OFFSET = 14;
const CONTENT_GAP = 16;

/** The padding that keeps a tab's content clear of the status bar and the floating tab bar. */
export function useTabInsets() {
  const insets = useSafeAreaInsets();
  const tabBarOffset = Math.max(insets.bottom, MIN_TAB_BAR_OFFSET);
  return { top: insets.top, bottom: tabBarOffset + TAB_BAR_HEIGHT + CONTENT_GAP, tabBarOffset };
}
