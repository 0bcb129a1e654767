async function fillDemo({ t, clickControl, waitForText }) {
  await clickControl(t('connect.tryDemo'));
  await clickControl(t('rooms.fillDemo'));
  await waitForText(t('rooms.tile.markers.held'));
}

/** Waits for the end of the toast about the two ready courses. */
async function showRooms(driver) {
  await fillDemo(driver);
  const toast = driver.page.getByText(driver.t('service.readyCourses', { count: 2 }));
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}

export const BUSY_EVENING_SCENARIOS = [
  {
    screen: 'rooms',
    state: 'demo-offer',
    async enterState({ t, clickControl, waitForText }) {
      await clickControl(t('connect.tryDemo'));
      await waitForText(t('rooms.fillDemo'));
    },
  },
  { screen: 'rooms', state: 'ready-alert', enterState: fillDemo },
  { screen: 'rooms', state: 'busy-evening', isMain: true, enterState: showRooms },
  {
    screen: 'table',
    state: 'busy-evening',
    isMain: true,
    async enterState(driver) {
      await showRooms(driver);
      await driver.openTable('12');
    },
  },
  {
    screen: 'tasks',
    state: 'busy-evening',
    isMain: true,
    async enterState(driver) {
      await showRooms(driver);
      await driver.clickControlStartingWith(driver.t('tasks.title'), 'tab');
    },
  },
].map((scenario) => ({ isPaired: false, ...scenario }));
