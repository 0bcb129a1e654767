import { parentPort } from 'node:worker_threads';
import { runSimulation } from './simulation';

parentPort.on('message', async (seed) => parentPort.postMessage(await runSimulation(seed)));
