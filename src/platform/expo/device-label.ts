import * as Device from 'expo-device';
import { Platform } from 'react-native';
import { MAX_DEVICE_LABEL_LENGTH } from '@/domain/pairing/connection';

export function getDefaultDeviceLabel(): string {
  // On iOS, Device.deviceName is always "iPhone" or "iPad" without a restricted entitlement.
  const assignedName = Platform.OS === 'android' ? Device.deviceName?.trim() : null;
  const label = assignedName || Device.modelName || 'Tableside';
  return label.slice(0, MAX_DEVICE_LABEL_LENGTH);
}
