// An ES module, because concurrently fails when tsx loads it as CommonJS.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import QRCode from 'qrcode';
import { DEFAULT_PORT } from '@/domain/pairing/address';
import { LOOPBACK_HOST, selectAdvertisedHost, WILDCARD_HOST } from '@dev/simulator/advertised-host';
import { createPhoneServerCommand, OFFLINE_ENVIRONMENT } from './expo-command';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

async function printInstructions(host: string): Promise<void> {
  const phoneUrl = `exp://${host}:${PHONE_PORT}`;
  const phoneInstructions =
    host === LOOPBACK_HOST
      ? `${phoneUrl} (loopback only: a phone on the Wi-Fi cannot reach it)`
      : `scan this with Expo Go, or open ${phoneUrl} (iPhone: run "npx expo login" first)\n\n${await QRCode.toString(phoneUrl, { type: 'terminal', small: true })}`;
  console.log(`
  Register  http://${LOOPBACK_HOST}:${DEFAULT_PORT}  pairing code, receipts and printer
  Preview   http://localhost:${PREVIEW_PORT}  tap Manual: host ${LOOPBACK_HOST} and that code
  Phone     ${phoneInstructions}

  Ctrl-C stops all three.
`);
}

async function runDevelopmentServers(): Promise<void> {
  const { values } = parseArgs({ options: { localhost: { type: 'boolean', default: false } } });
  const boundHost = values.localhost ? LOOPBACK_HOST : WILDCARD_HOST;
  const host = selectAdvertisedHost(boundHost, networkInterfaces());
  await printInstructions(host);

  const { result } = concurrently(
    [
      { name: 'register', command: `tsx dev/simulator/main.ts --host ${boundHost}` },
      { name: 'phone', ...createPhoneServerCommand(host, PHONE_PORT) },
      {
        name: 'preview',
        command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
        env: OFFLINE_ENVIRONMENT,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  // `result` rejects if a command fails, and that command has already printed its error.
  await result.catch(() => (process.exitCode = 1));
}

void runDevelopmentServers();
