import { isPrivateHost } from '@/domain/pairing/address';

export const LOOPBACK_HOST = '127.0.0.1';
export const WILDCARD_HOST = '0.0.0.0';

/** In order of preference: VPNs mostly use 10/8, and container bridges 172.16/12. */
const PRIVATE_PREFIXES = ['192.168.', '10.', '172.'];

/** Returns the host for the pairing QR code. `interfaces` is the result of os.networkInterfaces(). */
export function selectAdvertisedHost(
  boundHost: string,
  interfaces: Record<string, { address: string }[] | undefined>,
): string {
  if (boundHost !== WILDCARD_HOST) return boundHost;
  const privateHosts = Object.values(interfaces)
    .flatMap((entries = []) => entries.map(({ address }) => address))
    .filter(isPrivateHost);
  const rankedHosts = PRIVATE_PREFIXES.flatMap((prefix) =>
    privateHosts.filter((host) => host.startsWith(prefix)),
  );
  return rankedHosts[0] ?? LOOPBACK_HOST;
}
