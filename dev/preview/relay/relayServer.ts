import type { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import * as v from 'valibot';
import { type WebSocket, WebSocketServer } from 'ws';

import { createNodeNetwork } from 'dev/device/nodeNetwork';
import type { Socket } from 'src/types/network';

import { isFromOwnPage } from '../server/sameOrigin';
import { commandSchema, RELAY_PATH, type RelayCommand, type RelayReply } from './protocol';

const messageSchema = v.pipe(v.string(), v.parseJson(), commandSchema);
const INVALID_PAYLOAD_CLOSE_CODE = 1007;

function servePage(page: WebSocket): void {
  const network = createNodeNetwork();
  const requests = new Map<number, AbortController>();
  const sockets = new Map<number, Socket>();
  const sendReply = (reply: RelayReply) => page.send(JSON.stringify(reply));

  function runCommand(command: RelayCommand): void {
    const { callId } = command;
    switch (command.type) {
      case 'request': {
        const controller = new AbortController();
        requests.set(callId, controller);
        void network.request({ ...command.request, signal: controller.signal }).then(result => {
          requests.delete(callId);
          sendReply({ type: 'result', callId, result });
        });
        break;
      }
      case 'openSocket': {
        const socket = network.openSocket(command.request, event => {
          if (event.kind === 'close') {
            sockets.delete(callId);
          }
          sendReply({ type: 'socketEvent', callId, event });
        });
        sockets.set(callId, socket);
        break;
      }
      case 'send':
        sockets.get(callId)?.send(command.text);
        break;
      case 'cancel':
        requests.get(callId)?.abort();
        sockets.get(callId)?.close();
        break;
    }
  }

  page.on('message', data => {
    const parsed = v.safeParse(messageSchema, data.toString());
    if (parsed.success) {
      runCommand(parsed.output);
    } else {
      page.close(INVALID_PAYLOAD_CLOSE_CODE, 'Invalid relay command');
    }
  });
  page.on('error', () => page.terminate());
  page.on('close', () => {
    requests.forEach(controller => controller.abort());
    sockets.forEach(socket => socket.close());
  });
}

/** Makes the page's network calls in Node: a browser cannot pin a certificate or skip CORS. */
export function attachRelay(httpServer: EventEmitter): void {
  const relay = new WebSocketServer({
    noServer: true,
    verifyClient: ({ req }, respond) => respond(isFromOwnPage(req), 403),
  });
  httpServer.on('upgrade', (request: IncomingMessage, socket: Duplex, head: Buffer) => {
    // Vite handles the upgrade for hot reloading on the same server.
    if (request.url === RELAY_PATH) {
      relay.handleUpgrade(request, socket, head, servePage);
    }
  });
}
