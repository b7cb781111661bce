import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { CITY_ZOOM, getNearbyCamera, getWorldCamera } from '../../core/merchants/camera.js';
import { findNearestMerchants } from '../../core/merchants/merchant-index.js';
import { useApplication, useServices } from '../../providers/application.js';

const NEARBY_MERCHANT_COUNT = 5;

/**
 * Loads the merchants and the position, and owns the camera. It starts on the world and moves to
 * the user once located, unless the user has moved it since.
 */
export function useMapCamera(size) {
  const { merchants } = useApplication();
  const { appState } = useServices();
  const [camera, setCamera] = useState(() => getWorldCamera(size));
  const isFollowingRef = useRef(true);

  const centerOnPosition = useEffectEvent(({ position, entries, status }) => {
    if (!isFollowingRef.current || position === null || status === 'loading') return;
    isFollowingRef.current = false;
    const furthest = findNearestMerchants(entries, position, NEARBY_MERCHANT_COUNT).at(-1);
    setCamera(
      furthest ? getNearbyCamera(position, furthest, size) : { ...position, zoom: CITY_ZOOM },
    );
  });

  useEffect(() => {
    const unsubscribeStore = merchants.store.subscribe((state) => centerOnPosition(state));
    // The user may have travelled, or changed the permission in the system settings.
    const unsubscribeAppState = appState.subscribe((state) => {
      const isLocating = merchants.store.getState().locationStatus === 'locating';
      if (state === 'active' && !isLocating) merchants.locate();
    });
    merchants.load();
    merchants.locate();
    return () => {
      unsubscribeStore();
      unsubscribeAppState();
      merchants.clearLocation();
    };
  }, [merchants, appState]);

  const moveCamera = useCallback((nextCamera) => {
    isFollowingRef.current = false;
    setCamera(nextCamera);
  }, []);

  function requestLocation() {
    // The request first publishes the previous position, so following starts after the call.
    merchants.requestLocation();
    isFollowingRef.current = true;
  }

  return { camera, moveCamera, requestLocation };
}
