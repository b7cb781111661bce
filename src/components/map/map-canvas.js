import { memo, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { getViewport } from '../../core/merchants/camera.js';
import { clusterEntries } from '../../core/merchants/clusters.js';
import { useServices } from '../../providers/application.js';
import { useTheme } from '../../providers/theme.js';
import { LocalMap } from './local-map.js';
import { useMapColors } from './map-colors.js';
import { findLabelledPinKeys } from './pin-labels.js';
import { ClusterPin, MerchantPin, PositionDot } from './pins.js';
import { useDirectory } from './use-directory.js';

const PIN_OVERSCAN_POINTS = 40;
const MIN_LABEL_ZOOM = 10;

/** The clustered pins of `entries`, on Mapbox when it can load and otherwise on the local map. */
export const MapCanvas = memo(function MapCanvas(props) {
  const { camera, size, entries, selectedId, bottomInset } = props;
  const { onCameraChange, onMerchantPress, onClusterPress } = props;
  const { nativeViews, connectivity } = useServices();
  const { scheme } = useTheme();
  const mapColors = useMapColors();
  const position = useDirectory((state) => state.position);

  // A lost connection or a failed load falls back; the next connection tries Mapbox again.
  const [isMapboxReachable, setIsMapboxReachable] = useState(true);
  useEffect(() => connectivity.subscribe(setIsMapboxReachable), [connectivity]);

  const viewport = useMemo(() => getViewport(camera, size, PIN_OVERSCAN_POINTS), [camera, size]);
  const pins = useMemo(() => clusterEntries(entries, viewport), [entries, viewport]);
  const obstacles = position ? [position] : [];
  const labelledKeys = findLabelledPinKeys({ pins, obstacles, viewport });

  const markers = pins.map((pin) => ({
    key: pin.key,
    lat: pin.lat,
    lon: pin.lon,
    element: pin.merchant ? (
      <MerchantPin
        merchant={pin.merchant}
        showsName={camera.zoom >= MIN_LABEL_ZOOM && labelledKeys.has(pin.key)}
        isSelected={pin.merchant.id === selectedId}
        onPress={() => onMerchantPress(pin.merchant)}
      />
    ) : (
      <ClusterPin merchantCount={pin.merchantCount} onPress={() => onClusterPress(pin)} />
    ),
  }));
  if (position) markers.unshift({ key: 'position', ...position, element: <PositionDot /> });

  const mapProps = { camera, markers, bottomInset, onCameraChange };
  return (
    <View style={{ height: size.height, backgroundColor: mapColors.land }}>
      {nativeViews.MerchantMap && isMapboxReachable ? (
        <nativeViews.MerchantMap
          {...mapProps}
          colorScheme={scheme}
          onLoadError={() => setIsMapboxReachable(false)}
        />
      ) : (
        <LocalMap {...mapProps} size={size} position={position} />
      )}
    </View>
  );
});
