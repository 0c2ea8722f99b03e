import http from 'node:http';
import https from 'node:https';
import WebSocket from 'ws';

import type {
  HttpFailure,
  HttpRequest,
  HttpResponse,
  Network,
  Socket,
  SocketEvent,
  SocketRequest,
} from 'src/types/network';

import { CertificateError, createPinningAgent } from './pinningAgent';

// `timeout` closes idle pooled connections only. Node unrefs them, so they keep no process alive.
const POOL_OPTIONS = { keepAlive: true, timeout: 60_000 };
const SOCKET_HANDSHAKE_TIMEOUT_MS = 15_000;

class StaleConnectionError extends Error {}
class BodyTooLargeError extends Error {}

function sendRequest(request: HttpRequest, agent: http.Agent, signal: AbortSignal) {
  return new Promise<http.IncomingMessage>((resolve, reject) => {
    const client = agent instanceof https.Agent ? https : http;
    const { method, headers } = request;
    const outgoing = client.request(request.url, { method, headers, agent, signal }, resolve);
    outgoing.on('error', (error: NodeJS.ErrnoException) => {
      const isReset = error.code === 'ECONNRESET' || error.code === 'EPIPE';
      reject(outgoing.reusedSocket && isReset ? new StaleConnectionError() : error);
    });
    outgoing.end(method === 'POST' ? request.body : undefined);
  });
}

async function readResponse(incoming: http.IncomingMessage, maxBytes: number) {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of incoming as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new BodyTooLargeError();
    }
    chunks.push(chunk);
  }
  return {
    status: incoming.statusCode ?? 0,
    headers: Object.fromEntries(
      Object.entries(incoming.headers).map(([name, value]) => [name, [value].flat().join(', ')]),
    ),
    body: Buffer.concat(chunks).toString('utf8'),
  } satisfies HttpResponse;
}

function convertError(error: unknown, request: HttpRequest, isTimedOut: boolean): HttpFailure {
  if (error instanceof CertificateError) {
    return { failure: 'certificate', fingerprint: error.fingerprint };
  }
  if (error instanceof BodyTooLargeError) {
    return { failure: 'too_large', fingerprint: null };
  }
  if (request.signal?.aborted) {
    return { failure: 'cancelled', fingerprint: null };
  }
  return { failure: isTimedOut ? 'timeout' : 'unreachable', fingerprint: null };
}

function openSocket(request: SocketRequest, onEvent: (event: SocketEvent) => void): Socket {
  let socket: WebSocket;
  try {
    socket = new WebSocket(request.url, request.subprotocol, {
      headers: request.headers,
      agent: /^(wss|https):/i.test(request.url) ? createPinningAgent(request.pin) : undefined,
      handshakeTimeout: SOCKET_HANDSHAKE_TIMEOUT_MS,
    });
  } catch {
    // An invalid URL or header is reported like a failed handshake.
    queueMicrotask(() => onEvent({ kind: 'close' }));
    return { send() {}, close() {} };
  }
  socket.on('open', () => onEvent({ kind: 'open' }));
  socket.on('message', data => onEvent({ kind: 'message', text: data.toString() }));
  socket.on('close', () => onEvent({ kind: 'close' }));
  // `close` follows every error.
  socket.on('error', () => {});
  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(text);
      }
    },
    close: () => socket.terminate(),
  };
}

/** The native module's contract on Node. It avoids fetch, which needs the JIT compiler. */
export function createNodeNetwork(): Network {
  const httpAgent = new http.Agent(POOL_OPTIONS);
  // A pooled connection skips the certificate check, so each pin has a pool of its own.
  const httpsAgents = new Map<string | null, https.Agent>();

  function getAgent({ url, pin }: HttpRequest): http.Agent {
    if (!/^https:/i.test(url)) {
      return httpAgent;
    }
    const agent = httpsAgents.get(pin) ?? createPinningAgent(pin, POOL_OPTIONS);
    httpsAgents.set(pin, agent);
    return agent;
  }

  return {
    async request(request) {
      if (request.signal?.aborted) {
        return { failure: 'cancelled', fingerprint: null };
      }
      const controller = new AbortController();
      const abortCall = () => controller.abort();
      const timer = setTimeout(abortCall, request.timeoutMs);
      request.signal?.addEventListener('abort', abortCall);
      const sendAttempt = () => sendRequest(request, getAgent(request), controller.signal);
      try {
        const incoming = await sendAttempt().catch(error => {
          if (error instanceof StaleConnectionError && !request.sendOnce) {
            return sendAttempt();
          }
          throw error;
        });
        return await readResponse(incoming, request.maxBytes);
      } catch (error) {
        return convertError(error, request, controller.signal.aborted);
      } finally {
        clearTimeout(timer);
        request.signal?.removeEventListener('abort', abortCall);
      }
    },
    openSocket,
  };
}
