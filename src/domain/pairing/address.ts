import ipaddr from 'ipaddr.js';

export const DEFAULT_PORT = 8470;
export const DEMO_HOST = 'DEMO';

export type Address = { host: string; port: number };

/** True for an RFC 1918 address in canonical dotted-decimal form. */
export function isPrivateHost(host: string): boolean {
  return ipaddr.IPv4.isValidFourPartDecimal(host) && ipaddr.IPv4.parse(host).range() === 'private';
}

export function formatAddress({ host, port }: Address): string {
  return `${host}:${port}`;
}
