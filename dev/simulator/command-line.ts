import { parseArgs } from 'node:util';
import { DEFAULT_PORT } from '@/domain/pairing/address';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { createSampleRegister } from '@dev/fakes/sample-register';
import { LOOPBACK_HOST, WILDCARD_HOST } from './advertised-host';

/** Returns the options of startSimulator. Throws if one of `args` is invalid. */
export function parseSimulatorArguments(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      host: { type: 'string', default: LOOPBACK_HOST },
      port: { type: 'string', default: String(DEFAULT_PORT) },
      language: { type: 'string', default: 'en' },
      'release-directory': { type: 'string', default: 'dist/releases' },
    },
  });
  const host = values.host === 'localhost' ? LOOPBACK_HOST : values.host;
  // Bound to any other host, the simulator could not serve the loopback-only operator page.
  if (host !== LOOPBACK_HOST && host !== WILDCARD_HOST) {
    throw new Error(`--host must be ${LOOPBACK_HOST} or ${WILDCARD_HOST}, received ${host}`);
  }
  const { language } = values;
  if (language !== 'en' && language !== 'de') {
    throw new Error(`--language must be en or de, received ${language}`);
  }
  return {
    host,
    port: Number(values.port),
    register: createSampleRegister({ catalog: createSampleCatalog(language) }),
    releaseDirectory: values['release-directory'],
  };
}
