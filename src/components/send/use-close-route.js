import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns the function that closes the calling route. A second call closes nothing behind it. */
export function useCloseRoute() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
