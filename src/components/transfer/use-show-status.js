import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

/**
 * Returns `showStatus(params)`, which makes the flow's status route its only screen, so that going
 * back closes the flow. It does nothing once the user has left the calling screen.
 */
export function useShowStatus() {
  const navigation = useNavigation();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (params) => {
    if (isMountedRef.current) navigation.reset({ index: 0, routes: [{ name: 'status', params }] });
  };
}
