import { fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/ui/chip';

let pressCount = 0;

/** Each press gets its own position, so the press guard never takes two for a double tap. */
function createPressEvent() {
  pressCount += 1;
  return { nativeEvent: { pageX: 0, pageY: pressCount * 100 } };
}

/** Waits for an enabled control with the accessible name `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await fireEvent.press(control, createPressEvent());
}

export async function longPressControl(name) {
  const control = await screen.findByRole('button', { name, disabled: false });
  await fireEvent(control, 'longPress', createPressEvent());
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
