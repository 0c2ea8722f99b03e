import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import { execute, subscribe } from 'graphql';
import { useServer as serveGraphql } from 'graphql-ws/use/ws';
import { type WebSocket, WebSocketServer } from 'ws';
import type { RequestContext } from 'dev/nas/api/access';
import { resolveField } from 'dev/nas/api/resolvers';
import { SCHEMAS } from 'dev/nas/api/schema';
import { subscribeToField } from 'dev/nas/api/subscriptions';
import { getSchemaVersion, type Runtime } from 'dev/nas/runtime';
import { createTrafficEntry, type TrafficEntry } from 'dev/nas/traffic';
import { type Endpoint, interceptRequest, isHanging, type StaticReply } from './interception';

function serializeReply({ status, headers, body }: StaticReply): string {
  const allHeaders = { ...headers, 'content-length': Buffer.byteLength(body), connection: 'close' };
  const headerLines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}`);
  return [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...headerLines, '', body].join('\r\n');
}

/** Serves graphql-transport-ws on `server`. */
export function attachWebSockets(
  server: Server,
  runtime: Runtime,
  endpoint: Endpoint,
): WebSocketServer {
  const channel = endpoint.scheme === 'https' ? 'wss' : 'ws';
  const webSocketServer = new WebSocketServer({ noServer: true });
  const entriesByOperationId = new WeakMap<WebSocket, Map<string, TrafficEntry>>();

  server.on('upgrade', (request, socket, head) => {
    const entry = createTrafficEntry(channel, request);
    runtime.traffic.push(entry);
    // Node removes its own error listener from an upgraded socket.
    socket.on('error', () => socket.destroy());
    if (isHanging(runtime, endpoint)) {
      return;
    }
    const reply = interceptRequest(runtime, endpoint, request);
    if (reply) {
      entry.status = reply.status;
      entry.bytes += Buffer.byteLength(reply.body);
      socket.end(serializeReply(reply));
      return;
    }
    webSocketServer.handleUpgrade(request, socket, head, webSocket => {
      entry.status = 101;
      webSocketServer.emit('connection', webSocket, request);
    });
  });

  webSocketServer.on('connection', (webSocket: WebSocket, request: IncomingMessage) => {
    const entries = new Map<string, TrafficEntry>();
    entriesByOperationId.set(webSocket, entries);
    webSocket.on('message', data => {
      const entry = { ...createTrafficEntry(channel, request, String(data)), method: 'MESSAGE' };
      runtime.traffic.push(entry);
      if (entry.query) {
        entries.set(JSON.parse(entry.body).id, entry);
      }
    });
  });

  serveGraphql<{ 'x-api-key'?: string }>(
    {
      schema: () => SCHEMAS[getSchemaVersion(runtime)],
      context: ({ connectionParams }): RequestContext => ({
        runtime,
        apiKey: connectionParams?.['x-api-key'],
        recordedFields: new Set(),
      }),
      execute: args => execute({ ...args, fieldResolver: resolveField }),
      subscribe: args => subscribe({ ...args, subscribeFieldResolver: subscribeToField }),
      onNext: ({ extra }, id, _payload, _args, result) => {
        const entry = entriesByOperationId.get(extra.socket)?.get(id);
        if (entry) {
          entry.bytes += Buffer.byteLength(JSON.stringify({ id, type: 'next', payload: result }));
        }
      },
    },
    webSocketServer,
  );
  return webSocketServer;
}
