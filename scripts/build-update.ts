import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { APP_EXPORT_DIRECTORY } from './app-export';
import { writeUiRelease } from './ui-release-writer';

const USAGE =
  'Usage: npm run build:update -- --private-key <path> --certificate <path> [--output-directory <path>]';

try {
  const { values } = parseArgs({
    options: {
      'private-key': { type: 'string' },
      certificate: { type: 'string' },
      'output-directory': { type: 'string', default: 'dist/releases' },
    },
  });
  if (!values['private-key'] || !values.certificate) throw new Error(USAGE);

  const outputDirectory = writeUiRelease({
    exportDirectory: APP_EXPORT_DIRECTORY,
    releaseDirectory: values['output-directory'],
    privateKey: createPrivateKey(readFileSync(values['private-key'])),
    certificate: new X509Certificate(readFileSync(values.certificate)),
  });
  console.log(`Wrote the signed release to ${outputDirectory}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
