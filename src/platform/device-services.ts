import type { ComponentType } from 'react';
import type { Appearance } from '@/domain/appearance';
import type { Locale } from '@/domain/language';
import type { Clock } from './clock';
import type { KeyValueStorage, ListableStorage } from './storage';
import type { Updater } from './updater';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permission = {
  /** Returns the current PermissionStatus without a system prompt. */
  getStatus(): Promise<PermissionStatus>;
  /** Opens the system prompt unless the system blocks it, and returns the resulting status. */
  requestAccess(): Promise<PermissionStatus>;
};

export type BarcodeType = 'qr' | 'code128' | 'ean13';

export type CameraPreviewProps = {
  barcodeTypes: BarcodeType[];
  isTorchOn: boolean;
  /** Called with the decoded `text` for every frame that contains one of `barcodeTypes`. */
  onScan(text: string): void;
};

/** `alert` is long enough to be felt in a pocket. */
export type HapticKind = 'light' | 'success' | 'error' | 'alert';

/** The device APIs. index.tsx injects the Expo implementations, and dev/index.tsx injects fakes. */
export type DeviceServices = {
  storage: ListableStorage;
  /** The operating system can delete any value in `cacheStorage` at any time. */
  cacheStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  clock: Clock;
  createId(): string;
  /** The system's locale, before the language preference is applied. */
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
  /** Applies `appearance` to the native views: the status bar, the keyboard and system dialogs. */
  setAppearance(appearance: Appearance): void;
  /** Sets the color of the native root view, which shows during a rotation or a transition. */
  setBackgroundColor(color: string): void;
  /** Calls `onChange` whenever `isForeground` changes. Returns the unsubscribe function. */
  subscribeToForeground(onChange: (isForeground: boolean) => void): () => void;
  updater: Updater;
};
