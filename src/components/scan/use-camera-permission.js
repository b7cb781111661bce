import { useEffect, useState } from 'react';

import { useServices } from '../../providers/application.js';

/**
 * Asks for the camera the first time. `permission` is null until it is known, and is read again
 * when the user returns from the phone's settings.
 */
export function useCameraPermission() {
  const { camera, appState } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    camera
      .getPermission()
      .then((status) => (status === 'undetermined' ? camera.requestPermission() : status))
      .then(setPermission, () => setPermission('denied'));
    return appState.subscribe((state) => {
      if (state === 'active') camera.getPermission().then(setPermission);
    });
  }, [camera, appState]);

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
