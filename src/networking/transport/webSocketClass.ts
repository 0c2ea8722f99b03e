import type { Network, Socket, SocketEvent } from 'src/types/network';

import type { Endpoint } from './httpClient';

const ABNORMAL_CLOSURE = 1006;

/** Adapts the Device's socket to the part of the WebSocket interface that graphql-ws uses. */
export function createWebSocketClass(network: Network, { headers, pin }: Endpoint) {
  return class DeviceWebSocket {
    static readonly CONNECTING = 0;
    static readonly OPEN = 1;
    static readonly CLOSING = 2;
    static readonly CLOSED = 3;

    readyState = DeviceWebSocket.CONNECTING;
    onopen: (() => void) | null = null;
    onmessage: ((event: { data: string }) => void) | null = null;
    onclose: ((event: { code: number; reason: string }) => void) | null = null;

    private readonly socket: Socket;
    private closeCode = ABNORMAL_CLOSURE;

    constructor(url: string, subprotocol: string) {
      this.socket = network.openSocket({ url, subprotocol, headers, pin }, event =>
        this.handleEvent(event),
      );
    }

    send(text: string) {
      this.socket.send(text);
    }

    close(code: number) {
      this.closeCode = code;
      this.readyState = DeviceWebSocket.CLOSING;
      this.socket.close();
    }

    private handleEvent(event: SocketEvent) {
      if (event.kind === 'open') {
        this.readyState = DeviceWebSocket.OPEN;
        this.onopen?.();
      } else if (event.kind === 'message') {
        this.onmessage?.({ data: event.text });
      } else {
        this.readyState = DeviceWebSocket.CLOSED;
        this.onclose?.({ code: this.closeCode, reason: '' });
      }
    }
  };
}
