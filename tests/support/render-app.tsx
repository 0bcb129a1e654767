import { act, render, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { ExpoRoot } from 'expo-router';
import { Dimensions } from 'react-native';
import { AppProviders } from '@/components/providers/app-providers';
import { systemClock } from '@/platform/clock';
import { DEMO_VOUCHERS } from '@dev/fake-register/demo-client';
import { createFakeCamera } from '@dev/fakes/fake-camera';
import { createFakePermission } from '@dev/fakes/fake-permission';
import { startSimulator } from '@dev/simulator/simulator';
import { createBasicCatalog, createBasicRegister } from './basic-register';
import { createNodeClient } from './node-client';
import { loadRouteContext } from './route-context';
import { connectStore, createStoreServices, pairStore } from './store-services';
import { createTestNetwork } from './test-network';
import { startTickClock } from './tick-clock';

const PHONE_WINDOW = { width: 390, height: 844 };

/** While the link is disabled, the app's timers run this much faster, which shortens the wait for Offline. */
const OUTAGE_SPEED_FACTOR = 5;

const routeContext = loadRouteContext();
const cleanups = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) await runCleanup();
});

/**
 * Renders the real route tree over HTTP to its own simulator. If `isPaired`, it resolves once Rooms
 * is live. `prepareRegister` receives the operator before the app starts.
 */
export async function renderApp({
  isPaired = true,
  catalog = createBasicCatalog('en'),
  prepareRegister = noop,
  registerClock = systemClock,
  window = PHONE_WINDOW,
  services: serviceOverrides = {},
} = {}) {
  Dimensions.set({ window: { scale: 2, fontScale: 1, ...window } });
  const register = createBasicRegister({ catalog, clock: registerClock });
  const simulator = await startSimulator({ host: '127.0.0.1', port: 0, register });
  cleanups.push(simulator.close);
  prepareRegister(register.operator);

  const network = createTestNetwork(globalThis.nodeFetch, register);
  const clock = startTickClock(() => (network.isLinkEnabled() ? 1 : OUTAGE_SPEED_FACTOR));
  cleanups.push(network.closeNetwork, clock.stopTicks);
  const camera = createFakeCamera();
  const foregroundListeners = new Set();
  const services = createStoreServices(register, {
    clock,
    appVersion: '1.0.0',
    demoVouchers: DEMO_VOUCHERS,
    cameraPermission: createFakePermission('granted'),
    CameraPreview: camera.CameraPreview,
    openSystemSettings: jest.fn(),
    playHaptic: jest.fn(),
    setKeepScreenOn: jest.fn(),
    setAppearance: jest.fn(),
    setBackgroundColor: jest.fn(),
    subscribeToForeground(onChange) {
      foregroundListeners.add(onChange);
      return () => foregroundListeners.delete(onChange);
    },
    createHttpClient: (address, credentials, { getLanguage }) =>
      createNodeClient(address, credentials, { getLanguage, fetch: network.fetch }),
    ...serviceOverrides,
  });

  function launchApp(location = '/') {
    return render(
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} location={location} />
      </AppProviders>,
    );
  }

  if (isPaired) await pairStore(register, services, simulator.port);
  await launchApp();
  if (isPaired) {
    await screen.findByText('Live');
    await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  }

  return {
    simulator,
    operator: register.operator,
    services,
    network,
    scanCode: (text) => act(() => camera.scanCode(text)),
    setForeground: (isForeground) =>
      act(() => [...foregroundListeners].forEach((onChange) => onChange(isForeground))),

    /** Starts the app again from its storage, by a link to `location` if one is given. */
    async restartApp(location) {
      await screen.unmount();
      await launchApp(location);
    },

    /** Returns the store of a second device, labelled "Bar phone". */
    async connectOtherDevice() {
      const store = await connectStore(register, { clock, defaultDeviceLabel: 'Bar phone' });
      cleanups.push(() => store.actions.setForeground(false));
      return store;
    },
  };
}
