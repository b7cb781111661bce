import { Stack } from 'expo-router';

import { getStackOptions } from '../../lib/navigation.js';
import { useTheme } from '../../providers/theme.js';

export function LockedStack() {
  const { colors } = useTheme();
  return (
    <Stack screenOptions={getStackOptions(colors)}>
      <Stack.Screen name="unlock" />
      <Stack.Screen name="forgot-pin" />
    </Stack>
  );
}
