import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { createFormatters } from '@/i18n/formatters';
import { createI18n } from '@/i18n/i18n';
import { createAppStore } from '@/state/app-store';
import { createPressGuard, PressGuardContext } from '@/ui/press-guard';
import { ThemeProvider } from '@/ui/theme';
import { AppStoreContext, FormattersContext, ServicesContext } from './app-context';
import type { Services } from './services';

/** Used only until the first catalog has loaded. */
const DEFAULT_CURRENCY = 'EUR';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => createAppStore(services));
  const [i18n] = useState(() => createI18n(services.locale.formatTag));
  const [pressGuard] = useState(createPressGuard);
  const currency = useStore(store, (state) => state.catalog?.currency ?? DEFAULT_CURRENCY);
  const cashIncrementCents = useStore(store, (state) => state.catalog?.cashIncrementCents);
  const keepScreenOn = useStore(store, (state) => state.preferences.keepScreenOn);
  const formatters = createFormatters(services.locale.formatTag, currency, cashIncrementCents);

  useEffect(() => {
    store.actions.setForeground(true);
    const unsubscribe = services.subscribeToForeground(store.actions.setForeground);
    return () => {
      unsubscribe();
      store.actions.setForeground(false);
    };
  }, [services, store]);

  useEffect(() => {
    services.setKeepScreenOn(keepScreenOn);
  }, [services, keepScreenOn]);

  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <FormattersContext value={formatters}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <PressGuardContext value={pressGuard}>
                <GestureHandlerRootView>
                  <KeyboardProvider>{children}</KeyboardProvider>
                </GestureHandlerRootView>
              </PressGuardContext>
            </ThemeProvider>
          </I18nextProvider>
        </FormattersContext>
      </AppStoreContext>
    </ServicesContext>
  );
}
