import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState } from 'react';

import { useRuntime, useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { HEADER_BUTTON_SIZE } from '../common/header.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { useCameraPermission } from './use-camera-permission.js';
import { Viewfinder } from './viewfinder.js';

const OBSTACLES = {
  denied: {
    icon: Camera,
    title: 'Allow the camera',
    message: 'Holdfast uses it only to read QR codes, and takes no pictures.',
  },
  blocked: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Allow it for Holdfast in your phone’s settings, or paste the request.',
  },
  failed: {
    icon: CameraOff,
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Try again, or paste the request.',
  },
};

/** Scans or pastes until it has a valid request, then calls `onRequest({ text, source })` once. */
export function ScanView({ leading, onRequest }) {
  const { clipboard, haptics, system } = useServices();
  const { payments } = useRuntime();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [error, setError] = useState(null);
  const lastScannedTextRef = useRef(null);
  const isDoneRef = useRef(false);

  function submitText(text, source) {
    if (isDoneRef.current) return;
    const { requestError } = payments.readRequest(text);
    setError(requestError);
    if (requestError) {
      haptics.playError();
      return;
    }
    isDoneRef.current = true;
    haptics.playSuccess();
    onRequest({ text, source });
  }

  // The camera reports a code many times a second while it is in view.
  function handleScan(text) {
    if (text === lastScannedTextRef.current) return;
    lastScannedTextRef.current = text;
    submitText(text, 'scan');
  }

  const paste = useAction(async () => submitText(await clipboard.getText(), 'paste'));
  const obstacle = OBSTACLES[hasCameraFailed ? 'failed' : permission];
  const isScanning = permission === 'granted' && !obstacle;

  const footer = (
    <>
      <ErrorNotice error={error ?? paste.error} />
      {hasCameraFailed && (
        <GlassButton label="Try again" onPress={() => setHasCameraFailed(false)} />
      )}
      {permission === 'denied' && <GlassButton label="Allow camera" onPress={requestPermission} />}
      {permission === 'blocked' && (
        <GlassButton label="Open settings" onPress={() => system.openSettings()} />
      )}
      <GlassButton
        label="Paste"
        icon={ClipboardPaste}
        variant="secondary"
        onPress={() => paste.run()}
      />
    </>
  );
  const torchButton = (
    <GlassIconButton
      role="switch"
      aria-checked={isTorchOn}
      icon={Flashlight}
      label="Flashlight"
      size={HEADER_BUTTON_SIZE}
      isPrimary={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <Screen title="Scan" leading={leading} trailing={isScanning && torchButton} footer={footer}>
      {obstacle ? (
        <StatusView color="muted" {...obstacle} />
      ) : (
        <Viewfinder
          isActive={isScanning && isFocused}
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={() => setHasCameraFailed(true)}
        />
      )}
    </Screen>
  );
}
