import { SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { LaunchScreen, StartupErrorScreen } from '../src/components/navigation/launch-screens.js';
import { PrivacyCover } from '../src/components/security/privacy-cover.js';
import { StorefrontHost } from '../src/components/shop/storefront-host.js';
import { getStackOptions, NAVIGATION_THEMES } from '../src/lib/navigation.js';
import { FONT_ASSETS } from '../src/lib/typography.js';
import { useApplication } from '../src/providers/application.js';
import { useTheme } from '../src/providers/theme.js';
import { useRouteGroup } from '../src/providers/use-route-group.js';

export { CrashScreen as ErrorBoundary } from '../src/components/navigation/launch-screens.js';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { colors, scheme } = useTheme();
  const application = useApplication();
  const startupError = useStore(application.store, (state) => state.startupError);
  const routeGroup = useRouteGroup();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // Without its fonts the wallet still opens, in the system's typeface.
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const hasFirstScreen = areFontsSettled && (routeGroup !== 'loading' || startupError !== null);

  useEffect(() => {
    if (hasFirstScreen) SplashScreen.hideAsync();
  }, [hasFirstScreen]);

  if (!areFontsSettled) return <LaunchScreen />;
  if (startupError) return <StartupErrorScreen error={startupError} onRetry={application.start} />;
  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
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
      <StorefrontHost />
      <PrivacyCover />
    </ThemeProvider>
  );
}
