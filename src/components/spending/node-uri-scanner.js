import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../providers/application.js';
import { Notice } from '../common/notice.js';
import { useCameraPermission } from '../scan/use-camera-permission.js';
import { Viewfinder } from '../scan/viewfinder.js';

/** The camera, inside a form. It asks for the permission when it appears. */
export function NodeUriScanner({ onScan }) {
  const { system } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice
        icon={CameraOff}
        title="The camera didn’t start"
        message="Paste the address instead."
      />
    );
  }
  if (permission === 'denied' || permission === 'blocked') {
    return (
      <Notice
        icon={CameraOff}
        title="Camera access is off"
        message="Allow it, or paste the address"
        onPress={permission === 'denied' ? requestPermission : () => system.openSettings()}
      />
    );
  }
  return (
    <View style={styles.scanner}>
      <Viewfinder
        hint="Point at the node’s QR code"
        isActive={permission === 'granted'}
        isTorchOn={false}
        onScan={onScan}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { minHeight: 320 },
});
