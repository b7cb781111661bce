import { CameraView } from 'expo-camera';

const BARCODE_SETTINGS = { barcodeTypes: ['qr'] };

/** The back camera. It calls `onScan` for as long as a QR code is in view. */
export function Scanner({ onScan, onError, isTorchOn, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // Android's `data` is ML Kit's display value, which can omit parts; `raw` is the content.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}
