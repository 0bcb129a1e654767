import { LOOPBACK_HOST } from '@dev/simulator/advertised-host';

/** With these variables, the Expo CLI sends no telemetry, opens no window and skips mDNS. */
const HEADLESS_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const OFFLINE_ENVIRONMENT = { ...HEADLESS_ENVIRONMENT, EXPO_OFFLINE: '1' };

/**
 * Returns the command that serves the app to Expo Go at `host` and `port`. It sets EXPO_OFFLINE only
 * for LOOPBACK_HOST: an offline CLI is signed out, and Expo Go on an iPhone rejects its manifest.
 */
export function createPhoneServerCommand(host: string, port: number) {
  const isLoopback = host === LOOPBACK_HOST;
  return {
    command: `expo start --go --port ${port} ${isLoopback ? '--localhost' : '--lan'}`,
    env: {
      ...(isLoopback ? OFFLINE_ENVIRONMENT : HEADLESS_ENVIRONMENT),
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  };
}
