import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { getNearbyCamera, getWorldCamera } from '../../core/merchants/camera.js';
import { findNearestMerchants } from '../../core/merchants/merchant-index.js';
import { useApplication, useServices } from '../../providers/application.js';

const NEARBY_MERCHANT_COUNT = 5;
// Mapbox adjusts the world view to fit, which must not count as the user choosing an area.
const MAX_FOLLOWING_ZOOM = 1;

/**
 * Loads the merchants and the position, and owns the camera. It starts on the world and moves to
 * the user once located, unless the user has zoomed in since.
 */
export function useMapCamera(size) {
  const { merchants } = useApplication();
  const { appState } = useServices();
  const [camera, setCamera] = useState(() => getWorldCamera(size));
  const isFollowingRef = useRef(true);

  const centerOnPosition = useEffectEvent(({ position, entries, status }) => {
    if (!isFollowingRef.current || position === null || status === 'loading') return;
    isFollowingRef.current = false;
    const nearest = findNearestMerchants(entries, position, NEARBY_MERCHANT_COUNT);
    setCamera(getNearbyCamera(position, nearest, size));
  });

  useEffect(() => {
    const unsubscribe = merchants.store.subscribe((state) => centerOnPosition(state));
    merchants.load();
    return () => {
      unsubscribe();
      merchants.clearLocation();
    };
  }, [merchants]);

  // The user may have travelled, or changed the permission, since the map was last in view.
  useFocusEffect(
    useCallback(() => {
      function refreshLocation() {
        if (merchants.store.getState().locationStatus !== 'locating') merchants.locate();
      }
      refreshLocation();
      return appState.subscribe((state) => state === 'active' && refreshLocation());
    }, [merchants, appState]),
  );

  const moveCamera = useCallback((nextCamera) => {
    if (nextCamera.zoom > MAX_FOLLOWING_ZOOM) isFollowingRef.current = false;
    setCamera(nextCamera);
  }, []);

  function requestLocation() {
    // The request first publishes the previous position, so following starts after the call.
    merchants.requestLocation();
    isFollowingRef.current = true;
  }

  return { camera, moveCamera, requestLocation };
}
