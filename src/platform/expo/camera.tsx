import { Camera, CameraView, type BarcodeScanningResult } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, Permission } from '@/platform/device-services';

const EAN13_LENGTH = 13;

export function createCameraPermission(): Permission {
  let wasRequested = false;
  return {
    async getStatus() {
      const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
      // Android reports an expired one-time grant as 'denied' with canAskAgain. It reports a first
      // refusal alike, which stays 'denied' until the next launch.
      return status === 'denied' && canAskAgain && !wasRequested ? 'undetermined' : status;
    },
    async requestAccess() {
      const { status } = await Camera.requestCameraPermissionsAsync();
      wasRequested = true;
      return status;
    },
  };
}

function readBarcodeText({ type, data, raw }: BarcodeScanningResult): string {
  // On Android, `data` is ML Kit's displayValue, which can omit parts of `raw`. iOS has no `raw`.
  const text = raw ?? data;
  // Scanners report an EAN-13 code with a leading zero as 12 digits.
  return type === 'ean13' || type === 'upc_a' ? text.padStart(EAN13_LENGTH, '0') : text;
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
