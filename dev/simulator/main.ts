import { LOOPBACK_HOST } from './advertised-host';
import { parseSimulatorArguments } from './command-line';
import { startSimulator } from './simulator';

async function runSimulator(): Promise<void> {
  const options = parseSimulatorArguments(process.argv.slice(2));
  const { port } = await startSimulator(options);
  console.log(`Register simulator listening on ${options.host}:${port}`);
  console.log(`Operator page with the pairing code: http://${LOOPBACK_HOST}:${port}/`);
}

runSimulator().catch((error: Error) => {
  console.error(`Cannot start the simulator: ${error.message}`);
  process.exitCode = 1;
});
