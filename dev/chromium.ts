import { spawnSync } from 'node:child_process';

/** Returns CHROMIUM_PATH if it is set, and otherwise the `chromium` executable on PATH. */
export function findChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const { status, stdout } = spawnSync('which', ['chromium'], { encoding: 'utf8' });
  if (status !== 0) throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH');
  return stdout.trim();
}
