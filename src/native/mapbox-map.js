import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const CAMERA_ANIMATION_MS = 450;
// `onMapIdle` waits for the tiles, which would hold back the pins on a slow network.
const CAMERA_SETTLE_MS = 120;
const STYLE_TIMEOUT_MS = 12_000;
const MIN_MAPBOX_ZOOM = 0;
const ORNAMENT_MARGIN = 12;
const LOGO_WIDTH = 88;

/**
 * Returns the map view, or null without a public token: Android throws a native exception when a
 * map is created without one.
 */
export function createMapboxMap({ accessToken }) {
  if (!accessToken?.startsWith('pk.')) return null;

  return function MapboxMap(props) {
    const [library, setLibrary] = useState(null);
    const reportLoadError = useEffectEvent(() => props.onLoadError());
    useEffect(() => {
      loadMapbox(accessToken).then(setLibrary, () => reportLoadError());
    }, []);
    return library && <LoadedMap library={library} {...props} />;
  };
}

async function loadMapbox(accessToken) {
  // Required here, so that none of Mapbox runs before the Map tab opens.
  const library = require('@rnmapbox/maps');
  // On Android `setTelemetryEnabled` creates a map, so the token has to come first.
  await library.setAccessToken(accessToken);
  library.setTelemetryEnabled(false);
  return library;
}

// The user's position is one of `markers`. Mapbox's own location provider is never started.
function LoadedMap(props) {
  const { library, camera, markers, colorScheme, bottomInset, onCameraChange, onLoadError } = props;
  const isMotionReduced = useReducedMotion();
  const { MapView, Camera, MarkerView } = library;
  const cameraRef = useRef(null);
  const reportedCameraRef = useRef(null);
  const settleTimerRef = useRef(null);
  const [initialStop] = useState(() => convertCamera(camera));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  const reportLoadError = useEffectEvent(() => onLoadError());
  useEffect(() => {
    if (isStyleLoaded) return undefined;
    const timer = setTimeout(() => reportLoadError(), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStyleLoaded]);

  useEffect(() => {
    if (!isStyleLoaded || camera === reportedCameraRef.current) return;
    clearTimeout(settleTimerRef.current);
    cameraRef.current.setCamera({
      ...convertCamera(camera),
      animationMode: 'easeTo',
      animationDuration: isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
    });
  }, [camera, isStyleLoaded, isMotionReduced]);

  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  function handleCameraChanged({ properties: { center, zoom } }) {
    if (!isStyleLoaded) return;
    clearTimeout(settleTimerRef.current);
    const movedCamera = { lat: center[1], lon: center[0], zoom };
    // The end of a move that the app asked for is not news.
    if (isSameCamera(movedCamera, camera)) return;
    settleTimerRef.current = setTimeout(() => {
      reportedCameraRef.current = movedCamera;
      onCameraChange(movedCamera);
    }, CAMERA_SETTLE_MS);
  }

  // A single missing tile also fires this event, on a map that is usable.
  function handleLoadingError() {
    if (!isStyleLoaded) onLoadError();
  }

  const bottom = bottomInset + ORNAMENT_MARGIN;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onMapLoadingError={handleLoadingError}
      onCameraChanged={handleCameraChanged}
    >
      <Camera ref={cameraRef} defaultSettings={initialStop} />
      {markers.map(({ key, lat, lon, element }) => (
        <MarkerView key={key} coordinate={[lon, lat]} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

function convertCamera({ lat, lon, zoom }) {
  return { centerCoordinate: [lon, lat], zoomLevel: Math.max(zoom, MIN_MAPBOX_ZOOM) };
}

function isSameCamera(first, second) {
  const zoomDifference = first.zoom - Math.max(second.zoom, MIN_MAPBOX_ZOOM);
  return Math.hypot(first.lat - second.lat, first.lon - second.lon, zoomDifference) < 1e-6;
}
