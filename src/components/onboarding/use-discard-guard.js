import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

/** Holds back any way of leaving the screen while `hasInput`, until the user has answered. */
export function useDiscardGuard(hasInput) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasInput, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    discard: () => navigation.dispatch(blockedAction),
    keep: () => setBlockedAction(null),
  };
}
