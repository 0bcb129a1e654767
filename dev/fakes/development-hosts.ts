import { isPrivateHost } from '@/domain/pairing/address';

/** The release rule, plus loopback for the simulator. */
export function isDevelopmentHost(host: string): boolean {
  return host === '127.0.0.1' || isPrivateHost(host);
}
