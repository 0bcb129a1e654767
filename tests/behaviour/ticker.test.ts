import { createVirtualClock } from '@tests/support/virtual-clock';
import { createTicker } from '@/components/providers/ticker';

function createTickerFixture() {
  const clock = createVirtualClock();
  const startTimer = jest.spyOn(clock, 'startTimer');
  return { clock, startTimer, subscribe: createTicker(clock) };
}

test('calls a listener every 10 s', async () => {
  const { clock, subscribe } = createTickerFixture();
  const listener = jest.fn();
  subscribe(listener);
  await clock.advanceTime(30_000);

  expect(listener).toHaveBeenCalledTimes(3);
});

test('starts one timer for all listeners', () => {
  const { startTimer, subscribe } = createTickerFixture();
  subscribe(jest.fn());
  subscribe(jest.fn());

  expect(startTimer).toHaveBeenCalledTimes(1);
});

test('stops its timer when the last listener unsubscribes', async () => {
  const { clock, startTimer, subscribe } = createTickerFixture();
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();
  await clock.advanceTime(30_000);

  expect(startTimer).toHaveBeenCalledTimes(1);
});
