import { type IncomingMessage, STATUS_CODES } from 'node:http';
import { PROXY_HEADERS } from 'dev/nas/keys';
import type { Runtime } from 'dev/nas/runtime';

export type Endpoint = { scheme: 'https' } | { scheme: 'http'; httpsPort: number };
export type StaticReply = { status: number; headers: Record<string, string>; body: string };

const SIGN_IN_PATH = '/login';
const ACCESS_SIGN_IN_PATH = '/cdn-cgi/access/login';
const SIGN_IN_FORM = '<form method="post"><input name="username"><input type="password"></form>';
const STRICT_SSL_HOSTNAME = 'localhost';
const CORS_MESSAGE =
  'The CORS policy for this site does not allow access from the specified Origin.';

function createPage(status: number, title: string, content = ''): StaticReply {
  return {
    status,
    headers: { 'content-type': 'text/html' },
    body: `<!DOCTYPE html><html><head><title>${title}</title></head><body><h1>${title}</h1>${content}</body></html>`,
  };
}

export function createErrorPage(status: number): StaticReply {
  return createPage(status, `${status} ${STATUS_CODES[status]}`, '<hr>nginx');
}

export function createJsonReply(status: number, body: unknown): StaticReply {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

function addHeader(reply: StaticReply, name: string, value: string): StaticReply {
  return { ...reply, headers: { ...reply.headers, [name]: value } };
}

function createRedirect(location: string): StaticReply {
  return addHeader(createErrorPage(302), 'location', location);
}

function requireSignIn({ url }: IncomingMessage, signInPath: string): StaticReply {
  return url === signInPath ? createPage(200, 'Sign in', SIGN_IN_FORM) : createRedirect(signInPath);
}

function hasProxyHeaders({ headers }: IncomingMessage): boolean {
  return Object.entries(PROXY_HEADERS).every(
    ([name, value]) => headers[name.toLowerCase()] === value,
  );
}

/** Simulates another device at the address, or a reverse proxy in front of the server. */
function getProxyReply(
  { flags }: Runtime,
  endpoint: Endpoint,
  request: IncomingMessage,
): StaticReply | null {
  const hasKey = request.headers['x-api-key'] !== undefined;
  if (flags.has('foreign-device')) {
    return addHeader(
      createPage(401, 'Printer administration'),
      'www-authenticate',
      'Basic realm="Printer"',
    );
  }
  if (flags.has('sign-in-page')) {
    return requireSignIn(request, SIGN_IN_PATH);
  }
  if (flags.has('proxy-headers') && endpoint.scheme === 'https' && !hasProxyHeaders(request)) {
    return requireSignIn(request, ACCESS_SIGN_IN_PATH);
  }
  if (flags.has('proxy-401') && hasKey) {
    return createErrorPage(401);
  }
  if (flags.has('proxy-403') && hasKey) {
    return createErrorPage(403);
  }
  return null;
}

/** Simulates the server's "Use SSL/TLS" setting. */
function getSslReply(
  { flags }: Runtime,
  endpoint: Endpoint,
  request: IncomingMessage,
): StaticReply | null {
  const hostname = request.headers.host?.replace(/:\d+$/, '');
  const isStrict = flags.has('strict-ssl');
  if (endpoint.scheme === 'https') {
    return isStrict && hostname !== STRICT_SSL_HOSTNAME ? createErrorPage(404) : null;
  }
  if (isStrict || flags.has('redirect')) {
    const targetHostname = isStrict ? STRICT_SSL_HOSTNAME : hostname;
    return createRedirect(`https://${targetHostname}:${endpoint.httpsPort}${request.url}`);
  }
  return null;
}

/** Simulates the server's nginx. */
function getWebServerReply({ flags }: Runtime, request: IncomingMessage): StaticReply | null {
  if (request.url?.split('?')[0] !== '/graphql') {
    return requireSignIn(request, SIGN_IN_PATH);
  }
  if (flags.has('bad-gateway')) {
    return createErrorPage(502);
  }
  if (flags.has('api-off')) {
    return createJsonReply(200, {
      errors: [{ error: { name: 'InternalError', message: 'Graphql is offline.' } }],
    });
  }
  if (flags.has('cors-api')) {
    return { status: 403, headers: { 'content-type': 'text/html' }, body: CORS_MESSAGE };
  }
  return null;
}

export function isHanging({ flags }: Runtime, { scheme }: Endpoint): boolean {
  return flags.has('hanging') || (scheme === 'http' && flags.has('http-hanging'));
}

/** Returns the reply of a proxy or the web server, or null if the request reaches the API. */
export function interceptRequest(
  runtime: Runtime,
  endpoint: Endpoint,
  request: IncomingMessage,
): StaticReply | null {
  return (
    getProxyReply(runtime, endpoint, request) ??
    getSslReply(runtime, endpoint, request) ??
    getWebServerReply(runtime, request)
  );
}
