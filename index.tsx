// This import runs the launch guard and must stay first.
import { launchDecision } from '@/platform/launch-decision';
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { LaunchGate } from '@/components/providers/launch-gate';
import type { Services } from '@/components/providers/services';
import { isPrivateHost } from '@/domain/pairing/address';
import { createExpoServices } from '@/platform/expo-services';
import { expoCipher } from '@/platform/expo/cipher';
import { createHttpClient } from '@/register/http/http-client';
import { Root } from '@/root';
import { createDemoClient, DEMO_VOUCHERS } from '@dev/fake-register/demo-client';

const deviceServices = createExpoServices();
const { clock, createId } = deviceServices;

const services: Services = {
  ...deviceServices,
  createHttpClient: (address, credentials, { getLanguage }) =>
    createHttpClient({ address, credentials, getLanguage, cipher: expoCipher, createId, fetch }),
  createDemoClient: (language) => createDemoClient({ clock, createId, language }),
  demoVouchers: DEMO_VOUCHERS,
  isHostAllowed: isPrivateHost,
};

function App() {
  return (
    <LaunchGate decision={launchDecision} language={deviceServices.locale.language}>
      <Root services={services} />
    </LaunchGate>
  );
}

registerRootComponent(App);
