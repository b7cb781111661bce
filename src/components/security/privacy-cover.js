import { Fragment, useSyncExternalStore } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { SPLASH_MARK_SIZE } from '../../lib/brand.js';
import { useServices } from '../../providers/application.js';
import { createThemedStyles } from '../../providers/theme.js';
import { BrandMark } from '../common/brand-mark.js';

const COVERED_APP_STATES = ['inactive', 'background'];

// iOS presents modals above the root view.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Hides every screen while the app is not active, so that the app switcher shows no wallet data. */
export function PrivacyCover() {
  const styles = useStyles();
  const { appState } = useServices();
  const state = useSyncExternalStore(appState.subscribe, appState.getState);
  if (!COVERED_APP_STATES.includes(state)) return null;
  return (
    <Overlay>
      <View testID="privacy-cover" style={styles.cover}>
        <BrandMark size={SPLASH_MARK_SIZE} />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
