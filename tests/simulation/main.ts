import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { attempt, mergeWith, range, sum } from 'es-toolkit';
import { parseOptions } from './options';

const PROGRESS_INTERVAL_SEEDS = 20;

/** Adds each number in the nested record `counts` to the same key of `totals`. */
function addCounts(totals, counts) {
  // For the result undefined, mergeWith descends into the nested record.
  mergeWith(totals, counts, (total = 0, count) =>
    typeof count === 'number' ? total + count : undefined,
  );
}

function printCounts(title, counts) {
  console.log(`${title}: ${sum(Object.values(counts))}`);
  for (const name of Object.keys(counts).sort()) console.log(`  ${name}: ${counts[name]}`);
}

function exitWithFailure(seed, cause) {
  console.error(`Seed ${seed} failed:`, cause);
  console.error(`Repeat it with: npm run test:simulation -- --first-seed ${seed} --seed-count 1`);
  process.exit(1);
}

async function runSeeds({ firstSeed, seedCount, workerCount }) {
  const lastSeed = firstSeed + seedCount - 1;
  const totals = {};
  let nextSeed = firstSeed;

  /** Passes the next seed to one worker thread whenever it is idle. */
  async function runWorker() {
    const worker = new Worker(require.resolve('./worker'));
    while (nextSeed <= lastSeed) {
      const seed = nextSeed;
      nextSeed += 1;
      worker.postMessage(seed);
      // `once` rejects with an uncaught exception of the worker.
      const [{ violation, ...counts }] = await once(worker, 'message').catch((error) =>
        exitWithFailure(seed, error),
      );
      if (violation) exitWithFailure(seed, violation);
      addCounts(totals, counts);
      if (seed % PROGRESS_INTERVAL_SEEDS === 0) console.log(`Seed ${seed} passed`);
    }
    await worker.terminate();
  }

  await Promise.all(range(Math.min(workerCount, seedCount)).map(runWorker));

  printCounts('Operations', totals.operations);
  console.log(`Keyed writes sent: ${totals.keyedWriteCount}`);
  printCounts('Keyed writes booked', totals.bookedWrites);
  printCounts('Payment parts taken from guests', totals.guestPayments);
  printCounts('Faults', totals.faults);
  printCounts('Notices read', totals.notices);
  console.log(`Seeds ${firstSeed} to ${lastSeed} passed in ${Math.round(process.uptime())} s`);
}

const [error, options] = attempt(() => parseOptions(process.argv.slice(2)));
if (error) {
  console.error(error.message);
  console.error('Usage: npm run test:simulation -- --first-seed N --seed-count M --worker-count W');
  process.exit(2);
}
void runSeeds(options);
