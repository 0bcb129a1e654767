import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppProviders } from '@/components/providers/app-providers';
import type { Services } from '@/components/providers/services';
import { fontSources } from '@/ui/fonts';

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The providers mount first, so the store connects while the fonts load.
  return (
    <AppProviders services={services}>
      {isReady && <ExpoRoot context={routeContext} />}
    </AppProviders>
  );
}
