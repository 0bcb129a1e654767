import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';
import ipaddr from 'ipaddr.js';

const LOOPBACK_HOST_HEADER = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

type RequestSource = { remoteAddress?: string; host?: string; origin?: string };

/** The Host check stops DNS rebinding. The Origin check stops requests from other web pages. */
export function isOperatorRequest({
  remoteAddress = '',
  host = '',
  origin,
}: RequestSource): boolean {
  return (
    ipaddr.isValid(remoteAddress) &&
    ipaddr.process(remoteAddress).range() === 'loopback' &&
    LOOPBACK_HOST_HEADER.test(host) &&
    (origin === undefined || origin === `http://${host}`)
  );
}

export const requireOperator: MiddlewareHandler = async (context, next) => {
  const { host, origin } = context.req.header();
  const remoteAddress = getConnInfo(context).remote.address;
  if (isOperatorRequest({ remoteAddress, host, origin })) return next();
  return context.text('The operator page and API accept only same-origin loopback requests.', 403);
};
