import LocateOff from 'lucide-react-native/icons/locate-off';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM, transformCamera } from '../../core/merchants/camera.js';
import { MIN_TARGET_SIZE } from '../../lib/metrics.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { useDirectory } from './use-directory.js';

const ZOOM_STEP_SCALE = 3;

export function MapControls({ camera, top, onCameraChange, onLocatePress }) {
  const locationStatus = useDirectory((state) => state.locationStatus);
  const zoomBy = (scale) => onCameraChange(transformCamera(camera, { scale }));
  return (
    <View style={[styles.controls, { top }]}>
      <GlassIconButton
        icon={['denied', 'blocked'].includes(locationStatus) ? LocateOff : Navigation}
        label="Show places near me"
        size={MIN_TARGET_SIZE}
        isDisabled={locationStatus === 'locating'}
        onPress={onLocatePress}
      />
      <GlassIconButton
        icon={Plus}
        label="Zoom in"
        size={MIN_TARGET_SIZE}
        isDisabled={camera.zoom >= MAX_ZOOM}
        onPress={() => zoomBy(ZOOM_STEP_SCALE)}
      />
      <GlassIconButton
        icon={Minus}
        label="Zoom out"
        size={MIN_TARGET_SIZE}
        isDisabled={camera.zoom <= MIN_ZOOM}
        onPress={() => zoomBy(1 / ZOOM_STEP_SCALE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: 14, flexDirection: 'row-reverse', gap: 8 },
});
