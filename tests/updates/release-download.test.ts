import { createExpoUpdater } from '@/platform/updates/expo-updater';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { startSimulator } from '@dev/simulator/simulator';
import { writeUiRelease } from '../../scripts/ui-release-writer';
import { downloadRelease } from './download-release';
import {
  createTemporaryDirectory,
  generateSigningIdentity,
  writeFixtureExport,
} from './release-fixtures';
import { createUpdatesModule } from './update-test-doubles';

const FONT_MD5 = '47a282dfe68a42d302e22c4920ed9b5e';

const identity = generateSigningIdentity();
let simulator;

beforeEach(async () => {
  const releaseDirectory = createTemporaryDirectory();
  const exportDirectory = writeFixtureExport();
  writeUiRelease({ ...identity, exportDirectory, releaseDirectory });
  simulator = await startSimulator({ host: '127.0.0.1', port: 0, releaseDirectory });
});

afterEach(() => simulator.close());

function createUrl(relativePath) {
  return `http://127.0.0.1:${simulator.port}/ui-releases/${relativePath}`;
}

function downloadPlatform(platform) {
  return downloadRelease(createUrl(`2027.2/${platform}.json`), identity.certificate);
}

test.each([
  ['ios', 'ios bytecode'],
  ['android', 'android bytecode'],
])('serves the signed %s bundle without a device token', async (platform, expected) => {
  const { manifest, contentByKey } = await downloadPlatform(platform);
  expect(contentByKey[manifest.launchAsset.key]).toBe(expected);
});

test('serves the manifest fields that expo-updates requires', async () => {
  const { manifest } = await downloadPlatform('ios');
  expect(manifest).toMatchObject({
    id: expect.stringMatching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
    createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
    runtimeVersion: '1.0.0',
    assets: [{ key: FONT_MD5, fileExtension: '.ttf' }],
  });
});

test("serves a release at the URL and in the form that the app's updater expects", async () => {
  let override;
  const updates = createUpdatesModule({
    setUpdateURLAndRequestHeadersOverride: (value) => (override = value),
    fetchUpdateAsync: () => downloadRelease(override.updateUrl, identity.certificate),
  });
  const updater = createExpoUpdater({
    updates,
    storage: createMemoryStorage(),
    platform: 'android',
    currentVersion: '2027.1',
  });

  const result = await updater.loadRelease({
    address: { host: '127.0.0.1', port: simulator.port },
    release: { version: '2027.2' },
    onProgress: () => {},
    confirmReload: async () => true,
  });

  expect(result).toEqual({ status: 'reloading' });
});

test.each([
  '2027.9/ios.json',
  '2027.2/assets/00.ttf',
  'x%2F..%2F2027.2/ios.json',
  '2027.2/assets/..%2Frelease.json',
])('responds with 404 for %s', async (relativePath) => {
  expect((await fetch(createUrl(relativePath))).status).toBe(404);
});
