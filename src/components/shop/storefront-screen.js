import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useRuntime } from '../../providers/application.js';

/** The storefront's route. It draws nothing: `StorefrontHost` covers it while it has the focus. */
export function StorefrontScreen() {
  const { page } = useLocalSearchParams();
  const { shop } = useRuntime();

  useEffect(() => {
    shop.enter(page);
    return shop.leave;
  }, [shop, page]);

  useFocusEffect(
    useCallback(() => {
      shop.setVisible(true);
      return () => shop.setVisible(false);
    }, [shop]),
  );

  return null;
}
