import { attempt } from 'es-toolkit/util/attempt';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { DEFAULT_PORT, DEMO_HOST, type Address } from './address';
import { findPairingCodeError, parsePairingCode, type PairingCodeError } from './pairing-code';

const portSchema = z.int().min(1).max(65_535);

const pairingQrSchema = z.object({
  host: z.string(),
  port: portSchema,
  code: z.string().min(1).transform(parsePairingCode),
});

export type ManualInput = { host: string; port: string; code: string };

export type ManualInputErrors = {
  host?: 'host_missing' | 'host_malformed' | 'host_not_allowed' | 'port_invalid';
  port?: 'port_invalid';
  code?: PairingCodeError;
};

/** `host` and `code` are in canonical form. The host DEMO_HOST selects demo mode. */
export type PairingTarget = Address & { code: string };

export const DEMO_TARGET: PairingTarget = { host: DEMO_HOST, port: DEFAULT_PORT, code: '' };

/** Returns null if `text` is not the content of a register's QR code. */
export function parsePairingQr(text: string): PairingTarget | null {
  const [, target] = attempt(() => pairingQrSchema.parse(JSON.parse(text)));
  return target;
}

/** Accepts spaces, commas for dots, and a URL whose path is empty. */
function splitHostInput(text: string): { host: string; embeddedPort?: string } {
  const authority = text
    .replace(/\s/g, '')
    .replace(/,/g, '.')
    .replace(/^http:\/\/|\/+$/gi, '')
    .toUpperCase();
  const [, host = authority, embeddedPort] = /^([^:]*):(\d+)$/.exec(authority) ?? [];
  return { host, embeddedPort };
}

/** An empty text means DEFAULT_PORT. Returns NaN unless the text consists of digits. */
function parsePort(text: string): number {
  const digits = text.replace(/\s/g, '');
  if (digits === '') return DEFAULT_PORT;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A port in the host field takes precedence over the port field. */
export function parseManualInput(input: ManualInput): PairingTarget {
  const { host, embeddedPort } = splitHostInput(input.host);
  if (host === DEMO_HOST) return DEMO_TARGET;
  const code = parsePairingCode(input.code);
  return { host, port: parsePort(embeddedPort ?? input.port), code };
}

export function validateManualInput(
  input: ManualInput,
  isHostAllowed: (host: string) => boolean,
): ManualInputErrors {
  const { host, port, code } = parseManualInput(input);
  if (host === DEMO_HOST) return {};
  const errors: ManualInputErrors = {};
  if (!portSchema.safeParse(port).success) {
    errors[splitHostInput(input.host).embeddedPort ? 'host' : 'port'] = 'port_invalid';
  }
  if (host === '') errors.host = 'host_missing';
  else if (!ipaddr.IPv4.isValidFourPartDecimal(host)) errors.host = 'host_malformed';
  else if (!isHostAllowed(host)) errors.host = 'host_not_allowed';
  const codeError = findPairingCodeError(code);
  if (codeError) errors.code = codeError;
  return errors;
}
