import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { CameraPreview, createCameraPermission } from '@/platform/expo/camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

test.each([
  [{ type: 'ean13', data: '123456789012' }, '0123456789012'],
  [{ type: 'upc_a', data: '123456789012' }, '0123456789012'],
  [{ type: 'ean13', data: '4006381333931' }, '4006381333931'],
  [{ type: 'code128', data: '481930' }, '481930'],
  [{ type: 'qr', data: '481930', raw: 'tel:481930' }, 'tel:481930'],
])('reports the scan %j as %s', async (scanningResult, expected) => {
  const onScan = jest.fn();
  await render(
    <CameraPreview barcodeTypes={['qr', 'code128', 'ean13']} isTorchOn={false} onScan={onScan} />,
  );

  CameraView.mock.lastCall[0].onBarcodeScanned(scanningResult);

  expect(onScan).toHaveBeenCalledWith(expected);
});

test.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reports the permission %j at launch as %s', async (response, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await createCameraPermission().getStatus()).toBe(expected);
});

test('reports the permission as denied after a refusal, although Android could ask again', async () => {
  const response = { status: 'denied', canAskAgain: true };
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  const permission = createCameraPermission();

  await permission.requestAccess();

  expect(await permission.getStatus()).toBe('denied');
});
