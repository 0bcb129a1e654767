import { attempt, mergeWith, sum } from 'es-toolkit';
import { parseSeedRange } from './seed-range';
import { runSimulation } from './simulation';

const PROGRESS_INTERVAL_SEEDS = 100;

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

async function runSeeds({ firstSeed, seedCount }) {
  const lastSeed = firstSeed + seedCount - 1;
  const totals = {};
  let seed = firstSeed;
  process.on('uncaughtException', (error) => exitWithFailure(seed, error));

  for (; seed <= lastSeed; seed += 1) {
    const { violation, ...counts } = await runSimulation(seed);
    if (violation) exitWithFailure(seed, violation);
    addCounts(totals, counts);
    if (seed % PROGRESS_INTERVAL_SEEDS === 0) console.log(`Seed ${seed} passed`);
  }

  printCounts('Operations', totals.operations);
  console.log(`Keyed writes sent: ${totals.keyedWriteCount}`);
  printCounts('Keyed writes booked', totals.bookedWrites);
  printCounts('Faults', totals.faults);
  printCounts('Notices read', totals.notices);
  console.log(`Seeds ${firstSeed} to ${lastSeed} passed in ${Math.round(process.uptime())} s`);
}

const [error, seedRange] = attempt(() => parseSeedRange(process.argv.slice(2)));
if (error) {
  console.error(error.message);
  console.error('Usage: npm run test:simulation -- --first-seed N --seed-count M');
  process.exit(2);
}
void runSeeds(seedRange);
