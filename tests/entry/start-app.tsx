import './native-modules';
import { render } from '@testing-library/react-native';
import { AppRegistry, Dimensions } from 'react-native';
import { loadRouteContext } from '@tests/support/route-context';

/** Runs index.tsx, and returns the root component that it registers. */
function loadEntryPoint() {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Metro provides require.context, and Jest does not. Every module's `require` has this prototype.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = loadRouteContext;
  jest.requireActual('../../index');
  delete requirePrototype.context;
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

let App;

/** Renders the production app. Its modules load once per file; each call creates a new store. */
export function startApp() {
  App ??= loadEntryPoint();
  return render(<App />);
}
