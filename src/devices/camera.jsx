import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39', 'datamatrix', 'qr'],
};

/** Android's `data` is a display value that can lose GS1 separators. Its `raw` is "null" if there is none. */
function convertScan({ data, raw, type }) {
  return { data: raw && raw !== 'null' ? raw : data, type };
}

/** Fills its parent. Calls `onScan({ data, type })` for each frame with a code; without it, only shows the picture. */
function Viewfinder({ isTorchOn, onScan }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={(result) => onScan?.(convertScan(result))}
    />
  );
}

export const camera = {
  Viewfinder,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
