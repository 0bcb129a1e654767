import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  APP_CONFIG_FILE_NAME,
  APP_EXPORT_DIRECTORY,
  findDevelopmentSources,
  MAX_BYTECODE_BYTES,
  measureBytecodeBytes,
  PLATFORMS,
} from './app-export';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

execSync(`expo export --source-maps --output-dir ${APP_EXPORT_DIRECTORY}`, { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const developmentSources = findDevelopmentSources(APP_EXPORT_DIRECTORY, platform);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${developmentSources.join(', ')}`);
  }
  const size = formatMegabytes(measureBytecodeBytes(APP_EXPORT_DIRECTORY, platform));
  console.log(`${platform}: ${size} of bytecode (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`);
}

// Written last: build:update refuses an export without this file.
writeFileSync(
  path.join(APP_EXPORT_DIRECTORY, APP_CONFIG_FILE_NAME),
  execSync('expo config --type public --json'),
);
