import type { ComponentType } from 'react';
import type { Language } from '@/domain/language';
import type { Clock } from './clock';
import type { KeyValueStorage, ListableStorage } from './storage';
import type { Updater } from './updater';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permission = {
  /** Reads the status without prompting. */
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess(): Promise<PermissionStatus>;
};

export type BarcodeType = 'qr' | 'code128' | 'ean13';

export type CameraPreviewProps = {
  barcodeTypes: BarcodeType[];
  isTorchOn: boolean;
  /** Called for every frame that contains a code. */
  onScan(text: string): void;
};

export type HapticKind = 'light' | 'success' | 'error';

export type Locale = {
  language: Language;
  /** The BCP 47 tag that formats amounts and times, such as `de-AT`. */
  formatTag: string;
};

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export type DeviceServices = {
  storage: ListableStorage;
  /** Excluded from backups. The system may clear it at any time. */
  cacheStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  clock: Clock;
  createId(): string;
  locale: Locale;
  appVersion: string;
  defaultDeviceLabel: string;
  cameraPermission: Permission;
  /** Fills its parent. The camera runs while this component is mounted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  localNetworkPermission: Permission;
  openSystemSettings(): void;
  playHaptic(kind: HapticKind): void;
  setKeepScreenOn(isEnabled: boolean): void;
  /** Reports each move between foreground and background. Returns the unsubscribe function. */
  subscribeToForeground(onChange: (isForeground: boolean) => void): () => void;
  updater: Updater;
};
