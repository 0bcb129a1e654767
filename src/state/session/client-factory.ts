import { resolveLocale } from '@/domain/language';
import type { Address } from '@/domain/pairing/address';
import type { DeviceCredentials } from '@/register/register-client';
import type { BaseContext } from '@/state/base-context';

/** Creates register clients in the language of `state.preferences`. */
export function createClientFactory({ store, services }: BaseContext) {
  const getLanguage = () =>
    resolveLocale(services.locale, store.getState().preferences.language).language;
  return {
    createHttpClient: (address: Address, credentials: DeviceCredentials | null) =>
      services.createHttpClient(address, credentials, { getLanguage }),
    /** The demo register keeps the language in which it was created. */
    createDemoClient: () => services.createDemoClient(getLanguage()),
  };
}
