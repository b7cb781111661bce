import { SplashScreen, Stack } from 'expo-router';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { LaunchScreen, StartupErrorScreen } from '../src/components/navigation/launch-screens.js';
import { getStackOptions } from '../src/lib/navigation.js';
import { FONT_ASSETS } from '../src/lib/typography.js';
import { useApplication } from '../src/providers/application.js';
import { useTheme } from '../src/providers/theme.js';
import { useRouteGroup } from '../src/providers/use-route-group.js';

export { CrashScreen as ErrorBoundary } from '../src/components/navigation/launch-screens.js';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { colors } = useTheme();
  const application = useApplication();
  const startupError = useStore(application.store, (state) => state.startupError);
  const routeGroup = useRouteGroup();
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const hasFirstScreen = areFontsLoaded && (routeGroup !== 'loading' || startupError !== null);

  useEffect(() => {
    if (hasFirstScreen) SplashScreen.hideAsync();
  }, [hasFirstScreen]);

  if (!areFontsLoaded) return <LaunchScreen />;
  if (startupError) return <StartupErrorScreen error={startupError} onRetry={application.start} />;
  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={{ ...getStackOptions(colors), animation: 'none' }}>
        <Stack.Protected guard={routeGroup === 'loading'}>
          <Stack.Screen name="loading" />
        </Stack.Protected>
        <Stack.Protected guard={routeGroup === 'onboarding'}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
        <Stack.Protected guard={routeGroup === 'locked'}>
          <Stack.Screen name="(locked)" />
        </Stack.Protected>
        <Stack.Protected guard={routeGroup === 'wallet'}>
          <Stack.Screen name="(wallet)" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
