import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { resolveLocale } from '@/domain/language';
import { createFormatters } from '@/i18n/formatters';
import { createTranslate } from '@/i18n/translate';
import { TranslateContext } from '@/i18n/translate-context';
import { createAppStore } from '@/state/app-store';
import { createPressGuard, PressGuardContext } from '@/ui/press-guard';
import { ThemeProvider } from '@/ui/theme';
import { AppStoreContext, FormattersContext, ServicesContext } from './app-context';
import { PreferenceEffects } from './preference-effects';
import type { Services } from './services';
import { SubscriptionProvider } from './subscriptions';

/** Used only until the first catalog has loaded. */
const DEFAULT_CURRENCY = 'EUR';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => createAppStore(services));
  const [pressGuard] = useState(createPressGuard);
  const currency = useStore(store, (state) => state.catalog?.currency ?? DEFAULT_CURRENCY);
  const cashIncrementCents = useStore(store, (state) => state.catalog?.cashIncrementCents);
  const appearance = useStore(store, (state) => state.preferences.appearance);
  const formatTag = useStore(
    store,
    (state) => resolveLocale(services.locale, state.preferences.language).formatTag,
  );
  const t = useMemo(() => createTranslate(formatTag), [formatTag]);
  const formatters = createFormatters(formatTag, currency, cashIncrementCents);

  useEffect(() => {
    store.actions.setForeground(true);
    const unsubscribe = services.subscribeToForeground(store.actions.setForeground);
    return () => {
      unsubscribe();
      store.actions.setForeground(false);
    };
  }, [services, store]);

  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <FormattersContext value={formatters}>
          <TranslateContext value={t}>
            <ThemeProvider appearance={appearance}>
              <PressGuardContext value={pressGuard}>
                <GestureHandlerRootView>
                  <KeyboardProvider>
                    <SubscriptionProvider>
                      <PreferenceEffects />
                      {children}
                    </SubscriptionProvider>
                  </KeyboardProvider>
                </GestureHandlerRootView>
              </PressGuardContext>
            </ThemeProvider>
          </TranslateContext>
        </FormattersContext>
      </AppStoreContext>
    </ServicesContext>
  );
}
