import { Camera, CameraView, type BarcodeScanningResult } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, Permission } from '@/platform/device-services';

const EAN13_LENGTH = 13;

export const cameraPermission: Permission = {
  getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).status,
};

function readBarcodeText({ type, data }: BarcodeScanningResult): string {
  // An EAN-13 code with a leading zero is also a UPC-A code, which scanners report without the zero.
  return type === 'ean13' || type === 'upc_a' ? data.padStart(EAN13_LENGTH, '0') : data;
}

export function CameraPreview({ barcodeTypes, isTorchOn, onScan }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{
        barcodeTypes: barcodeTypes.includes('ean13') ? [...barcodeTypes, 'upc_a'] : barcodeTypes,
      }}
      onBarcodeScanned={(result) => onScan(readBarcodeText(result))}
    />
  );
}
