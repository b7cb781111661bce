import { SplashScreen } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';

import { SPLASH_MARK_SIZE } from '../../lib/brand.js';
import { createThemedStyles } from '../../providers/theme.js';
import { BrandMark } from '../common/brand-mark.js';
import { Screen } from '../common/screen.js';
import { ErrorState, StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';

/** Continues the system's splash screen. */
export function LaunchScreen() {
  return (
    <View accessible role="progressbar" aria-label="Opening Holdfast" style={useStyles().screen}>
      <BrandMark size={SPLASH_MARK_SIZE} />
    </View>
  );
}

export function StartupErrorScreen({ error, onRetry }) {
  return (
    <Screen leading="none" footer={<RetryButton onPress={onRetry} />}>
      <ErrorState error={error} />
    </Screen>
  );
}

/** Replaces a screen that threw while rendering. Sync and the node run outside React. */
export function CrashScreen({ retry }) {
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);
  return (
    <Screen leading="none" footer={<RetryButton onPress={retry} />}>
      <StatusView
        icon={TriangleAlert}
        color="destructive"
        title="This screen stopped"
        message="Your wallet is unharmed. If you were paying, check your activity before you pay again."
      />
    </Screen>
  );
}

function RetryButton({ onPress }) {
  return <GlassButton label="Try again" icon={RotateCw} onPress={onPress} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
