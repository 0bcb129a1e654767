import { execFileSync } from 'node:child_process';

/** Returns CHROMIUM_PATH if it is set, and otherwise the `chromium` executable on PATH. */
export function findChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}
