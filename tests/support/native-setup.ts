import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { ReadableStream } from 'node:stream/web';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The simulator passes a stream to Node's Response, which cannot cancel the preset's polyfill.
globalThis.ReadableStream = ReadableStream;

// React reads the time for each fiber, and the preset's mock would record every call.
performance.now = () => Date.now();

configure({ asyncUtilTimeout: 15_000 });

let consoleMessages = [];

beforeEach(() => {
  // Network events update the store outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A warning or error on the console fails the test.
afterEach(() => expect(consoleMessages).toEqual([]));
