import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getViewport, getViewportPoint, transformCamera } from '../../core/merchants/camera.js';
import { getMetersPerPoint } from '../../core/merchants/geography.js';
import { useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { createThemedStyles } from '../../providers/theme.js';
import { Text } from '../common/text.js';
import { formatDistance, getRoundDistanceMeters } from './distance.js';
import { LocalMapDrawing } from './local-map-drawing.js';
import { useMapColors } from './map-colors.js';
import { createMapGesture, IDENTITY_TRANSFORM } from './map-gesture.js';
import { MAX_OUTLINE_ZOOM, useWorldOutline } from './use-world-outline.js';

// Drawn beyond the view's edges, so that a pan uncovers map rather than background.
const OVERSCAN_POINTS = 160;
const MARKER_BOX_SIZE = 160;
const MAX_SCALE_LENGTH_POINTS = 96;
// Further out, Mercator's scale varies too much across the view for a scale bar.
const MIN_SCALE_ZOOM = 3;

/** A map that needs no network or token. It takes the same camera and markers as the Mapbox view. */
export function LocalMap({ camera, markers, size, position, bottomInset, onCameraChange }) {
  const styles = useStyles();
  const mapColors = useMapColors();
  const { locale } = useServices();
  const { formatNumber } = useFormat();
  const rings = useWorldOutline(camera.zoom);
  const viewport = useMemo(() => getViewport(camera, size, OVERSCAN_POINTS), [camera, size]);
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  const gesture = useMemo(() => {
    const onTransformEnd = (lastTransform) =>
      onCameraChange(transformCamera(camera, lastTransform));
    return createMapGesture({ size, onTransform: setTransform, onTransformEnd });
  }, [camera, size, onCameraChange]);

  const hasOutline = camera.zoom <= MAX_OUTLINE_ZOOM;
  const metersPerPoint = getMetersPerPoint(camera);
  const scaleMeters = getRoundDistanceMeters(metersPerPoint * MAX_SCALE_LENGTH_POINTS, locale);
  const scaleLengthPoints = scaleMeters / metersPerPoint;
  const transformStyle = {
    transform: [
      { translateX: transform.offsetX },
      { translateY: transform.offsetY },
      { scale: transform.scale },
    ],
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID="local-map"
        style={[styles.map, { backgroundColor: hasOutline ? mapColors.water : mapColors.land }]}
      >
        <View style={[styles.layer, transformStyle]}>
          {(!hasOutline || rings !== null) && (
            <LocalMapDrawing
              viewport={viewport}
              rings={hasOutline ? rings : null}
              position={position}
              scaleLengthPoints={scaleLengthPoints}
            />
          )}
          <Markers markers={markers} viewport={viewport} />
        </View>
        {camera.zoom >= MIN_SCALE_ZOOM && (
          <View aria-hidden style={[styles.scale, { bottom: bottomInset + 12 }]}>
            <Text variant="tab" color="muted">
              {formatDistance(scaleMeters, { locale, formatNumber })}
            </Text>
            <View style={[styles.scaleBar, { width: scaleLengthPoints }]} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const Markers = memo(function Markers({ markers, viewport }) {
  const styles = useStyles();
  return markers.map((marker) => {
    const { x, y } = getViewportPoint(viewport, marker);
    return (
      <View key={marker.key} style={[styles.marker, { left: x, top: y }]}>
        {marker.element}
      </View>
    );
  });
});

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, overflow: 'hidden' },
  layer: {
    position: 'absolute',
    top: -OVERSCAN_POINTS,
    right: -OVERSCAN_POINTS,
    bottom: -OVERSCAN_POINTS,
    left: -OVERSCAN_POINTS,
  },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  scale: { position: 'absolute', left: 16, gap: 2, pointerEvents: 'none' },
  scaleBar: { height: 3, borderRadius: 2, backgroundColor: colors.muted },
}));
