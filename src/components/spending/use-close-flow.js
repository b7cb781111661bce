import { useNavigation } from 'expo-router';

/** Returns a function that closes the whole modal flow from any of its screens. */
export function useCloseFlow() {
  const navigation = useNavigation();
  return () => navigation.getParent().goBack();
}
