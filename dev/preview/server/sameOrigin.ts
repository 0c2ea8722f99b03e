import type { IncomingMessage } from 'node:http';

const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/;

/**
 * True for a request from a page of this server. The Origin check stops other sites, and the Host
 * check stops a site that has rebound its own DNS name to loopback.
 */
export function isFromOwnPage({ headers }: IncomingMessage): boolean {
  // Browsers omit Origin on a same-origin GET.
  const isSameOrigin =
    headers.origin === undefined
      ? headers['sec-fetch-site'] === 'same-origin'
      : headers.origin === `http://${headers.host}`;
  return isSameOrigin && LOOPBACK_HOST.test(headers.host ?? '');
}
