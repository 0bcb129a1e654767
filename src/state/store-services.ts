import type { Language } from '@/domain/language';
import type { Address } from '@/domain/pairing/address';
import type { DeviceServices } from '@/platform/device-services';
import type { DemoClient } from '@/register/demo-client';
import type { DeviceCredentials, RegisterClient } from '@/register/register-client';

/** The dependencies of the store. None of them needs React. */
export type StoreServices = Pick<
  DeviceServices,
  | 'storage'
  | 'cacheStorage'
  | 'secureStorage'
  | 'clock'
  | 'createId'
  | 'locale'
  | 'defaultDeviceLabel'
  | 'localNetworkPermission'
  | 'updater'
> & {
  createHttpClient(
    address: Address,
    credentials: DeviceCredentials | null,
    options: { getLanguage(): Language },
  ): RegisterClient;
  createDemoClient(language: Language): DemoClient;
  isHostAllowed(host: string): boolean;
};
