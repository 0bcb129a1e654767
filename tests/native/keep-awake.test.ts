import { setKeepScreenOn } from '@/platform/expo/keep-awake';

let mockActivity;
let mockIsTagActive;

// Like ExpoKeepAwakeManager.kt, it changes the activity's window flag only if the tag changes.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    if (!mockIsTagActive) mockActivity.isScreenKeptOn = true;
    mockIsTagActive = true;
  },
  async deactivateKeepAwake() {
    if (mockIsTagActive) mockActivity.isScreenKeptOn = false;
    mockIsTagActive = false;
  },
}));

beforeEach(() => {
  mockActivity = { isScreenKeptOn: false };
  mockIsTagActive = false;
});

test('keeps the screen on in an activity that Android has recreated', async () => {
  await setKeepScreenOn(true);
  mockActivity = { isScreenKeptOn: false };

  await setKeepScreenOn(true);

  expect(mockActivity.isScreenKeptOn).toBe(true);
});

test('clears the window flag once disabled', async () => {
  await setKeepScreenOn(true);

  await setKeepScreenOn(false);

  expect(mockActivity.isScreenKeptOn).toBe(false);
});

test('applies the last of two concurrent calls', async () => {
  await Promise.all([setKeepScreenOn(true), setKeepScreenOn(false)]);

  expect(mockActivity.isScreenKeptOn).toBe(false);
});
