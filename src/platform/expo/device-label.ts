import * as Device from 'expo-device';
import { Platform } from 'react-native';
import { MAX_DEVICE_LABEL_LENGTH } from '@/domain/pairing/connection';

export function getDefaultDeviceLabel(): string {
  // Without a restricted entitlement, iOS reports "iPhone" as the name of every phone.
  const assignedName = Platform.OS === 'android' ? Device.deviceName?.trim() : null;
  const label = assignedName || Device.modelName || 'Tableside';
  return label.slice(0, MAX_DEVICE_LABEL_LENGTH);
}
