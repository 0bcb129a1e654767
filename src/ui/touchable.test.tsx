import { fireEvent, render, screen } from '@testing-library/react-native';
import { createPressGuard, PressGuardContext } from './press-guard';
import { Touchable } from './touchable';

test.each([
  [150, 1],
  [400, 2],
])('two touches %i ms apart call onPress %i times', async (intervalMs, expectedCallCount) => {
  const onPress = jest.fn();
  await render(
    <PressGuardContext value={createPressGuard()}>
      <Touchable accessible isRepeatable={false} onPress={onPress} />
    </PressGuardContext>,
  );

  for (const timeStamp of [1000, 1000 + intervalMs]) {
    const event = { timeStamp, nativeEvent: { pageX: 0, pageY: 0 } };
    await fireEvent.press(screen.getByRole('button'), event);
  }

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
