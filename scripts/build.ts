import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  APP_CONFIG_FILE_NAME,
  APP_EXPORT_DIRECTORY,
  checkBytecodeSize,
  findDevelopmentSources,
  formatMegabytes,
  MAX_BYTECODE_BYTES,
  measureBytecodeBytes,
  PLATFORMS,
} from './app-export';

execSync(`expo export --source-maps --output-dir ${APP_EXPORT_DIRECTORY}`, { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const developmentSources = findDevelopmentSources(APP_EXPORT_DIRECTORY, platform);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${developmentSources.join(', ')}`);
  }
  const byteCount = measureBytecodeBytes(APP_EXPORT_DIRECTORY, platform);
  checkBytecodeSize(platform, byteCount);
  const size = formatMegabytes(byteCount);
  console.log(`${platform}: ${size} of bytecode (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`);
}

// Write the app config last: writeUiRelease treats an export without it as incomplete.
writeFileSync(
  path.join(APP_EXPORT_DIRECTORY, APP_CONFIG_FILE_NAME),
  execSync('expo config --type public --json'),
);
