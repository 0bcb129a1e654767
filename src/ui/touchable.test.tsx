import { fireEvent, render, screen } from '@testing-library/react-native';
import { createPressGuard, PressGuardContext } from './press-guard';
import { Touchable } from './touchable';

const POSITION = { pageX: 0, pageY: 0 };

const EVENT_FACTORIES = {
  touches: (timeMs) => ({ timeStamp: 0, nativeEvent: { ...POSITION, timestamp: timeMs } }),
  clicks: (timeMs) => ({ timeStamp: timeMs, nativeEvent: { ...POSITION, timestamp: undefined } }),
};

test.each([
  ['touches', 150, 1],
  ['touches', 400, 2],
  ['clicks', 150, 1],
  ['clicks', 400, 2],
])('two %s %i ms apart call onPress %i times', async (inputType, intervalMs, expectedCallCount) => {
  const onPress = jest.fn();
  await render(
    <PressGuardContext value={createPressGuard()}>
      <Touchable accessible isRepeatable={false} onPress={onPress} />
    </PressGuardContext>,
  );

  for (const timeMs of [1000, 1000 + intervalMs]) {
    await fireEvent.press(screen.getByRole('button'), EVENT_FACTORIES[inputType](timeMs));
  }

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
