import { execFileSync } from 'node:child_process';
import withBackupExclusion from '../../plugins/with-backup-exclusion';
import withTabletRotation from '../../plugins/with-tablet-rotation';

const CONFIG = { name: 'Test', slug: 'test' };

/** Reads a file of the native project template that `expo prebuild` starts from. */
function readTemplateFile(relativePath) {
  const args = ['-xzOf', 'node_modules/expo/template.tgz', `package/${relativePath}`];
  return execFileSync('tar', args, { encoding: 'utf8' });
}

async function applyMod(mod, contents) {
  const { modResults } = await mod({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

const backupMod = withBackupExclusion({ ...CONFIG }).mods.ios.appDelegate;
const rotationMod = withTabletRotation({ ...CONFIG }).mods.android.mainActivity;
const appDelegate = readTemplateFile('ios/HelloWorld/AppDelegate.swift');
const mainActivity = readTemplateFile('android/app/src/main/java/com/helloworld/MainActivity.kt');

test('excludes the SQLite directory from iOS backups in didFinishLaunchingWithOptions', async () => {
  expect(await applyMod(backupMod, appDelegate)).toMatch(
    /didFinishLaunchingWithOptions launchOptions[^}]+"SQLite"[^}]+isExcludedFromBackup = true[^}]+setResourceValues[^]+return super/,
  );
});

test('unlocks the Android orientation in onCreate from a width of 600 dp', async () => {
  expect(await applyMod(rotationMod, mainActivity)).toMatch(
    /super\.onCreate\(null\)[^}]+smallestScreenWidthDp >= 600[^}]+SCREEN_ORIENTATION_FULL_USER/,
  );
});

test.each([
  ['AppDelegate.swift', backupMod, appDelegate],
  ['MainActivity.kt', rotationMod, mainActivity],
])('does not change %s in a second prebuild', async (_fileName, mod, contents) => {
  const firstResult = await applyMod(mod, contents);
  expect(await applyMod(mod, firstResult)).toBe(firstResult);
});
