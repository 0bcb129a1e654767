import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/ui/chip';

let pressCount = 0;

/** Each press gets its own position, so the press guard never takes two for a double tap. */
function createPressEvent() {
  pressCount += 1;
  return { nativeEvent: { pageX: 0, pageY: pressCount * 100 } };
}

/** Waits for an enabled control with the accessible name `name`, and passes it to `fireControlEvent`. */
async function operateControl(name, role, fireControlEvent) {
  const options = { name, disabled: false };
  await screen.findByRole(role, options);
  // A network event can replace the element before findByRole returns it.
  await fireControlEvent(screen.getByRole(role, options), createPressEvent());
}

export function pressControl(name, role = 'button') {
  return operateControl(name, role, fireEvent.press);
}

/** Both presses have the same position and time, and arrive before the next render. */
export function doublePressControl(name) {
  return operateControl(name, 'button', (control, event) => {
    const timedEvent = { ...event, timeStamp: 0 };
    return act(async () => {
      await fireEvent.press(control, timedEvent);
      await fireEvent.press(control, timedEvent);
    });
  });
}

export function longPressControl(name) {
  return operateControl(name, 'button', (control, event) => fireEvent(control, 'longPress', event));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function openTab(name) {
  return pressControl(name, TAB_ROLE);
}

export function openTable(tableName) {
  return pressControl(new RegExp(`^Table ${tableName},`));
}

/** Presses an item of the receipt's menu on Table or Receipt. */
export async function pressMenuItem(name) {
  await pressControl('More actions');
  await pressControl(name);
}

/** Returns the number of presses that `performFlow` makes. */
export async function countPresses(performFlow) {
  const initialCount = pressCount;
  await performFlow();
  return pressCount - initialCount;
}

/** Calls `scanFrame` 30 times while `Date.now` is constant, so a slow render is no gap between frames. */
export async function repeatInEachFrame(scanFrame) {
  const timeSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) await scanFrame();
  timeSpy.mockRestore();
}
