import { runSimulation } from './simulation';

// Multiples of 3 have the shortest fault phase.
const SHORT_RUN_SEEDS = [3, 6, 9, 12, 15, 18, 21, 24];

test.each(SHORT_RUN_SEEDS)('holds every invariant for seed %i', async (seed) => {
  const { violation, bookedWrites } = await runSimulation(seed);

  expect(violation).toBeNull();
  expect(bookedWrites.lines).toBeGreaterThan(0);
});

test('repeats a run exactly for the same seed', async () => {
  expect(await runSimulation(3)).toEqual(await runSimulation(3));
});
