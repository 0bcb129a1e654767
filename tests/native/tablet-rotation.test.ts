import withTabletRotation from '../../plugins/with-tablet-rotation';

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents) {
  const { mainActivity } = withTabletRotation({ name: 'Test', slug: 'test' }).mods.android;
  const { modResults } = await mainActivity({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

test('unlocks the orientation in onCreate from a width of 600 dp', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(
    /super\.onCreate\(null\)[^}]+smallestScreenWidthDp >= 600[^}]+SCREEN_ORIENTATION_FULL_USER/,
  );
});

test('changes nothing in a second prebuild', async () => {
  const firstResult = await applyPlugin(MAIN_ACTIVITY);
  expect(await applyPlugin(firstResult)).toBe(firstResult);
});
