import { Stack } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { getStackOptions } from '../../lib/navigation.js';
import { useTheme } from '../../providers/theme.js';

/** The layout of a modal flow. An iOS modal starts below the status bar, so it has its own insets. */
export function ModalStack({ children }) {
  const { colors } = useTheme();
  return (
    <SafeAreaProvider>
      <Stack screenOptions={getStackOptions(colors)}>{children}</Stack>
    </SafeAreaProvider>
  );
}
