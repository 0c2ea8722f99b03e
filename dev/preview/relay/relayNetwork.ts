import type { HttpFailure, HttpResponse, Network, SocketEvent } from 'src/types/network';

import type { RelayCommand, RelayReply } from './protocol';

const UNREACHABLE: HttpFailure = { failure: 'unreachable', fingerprint: null };
const CANCELLED: HttpFailure = { failure: 'cancelled', fingerprint: null };

interface RelayNetwork extends Network {
  /** Going offline fails every call in progress, and every later one until it is online again. */
  setOnline(isOnline: boolean): void;
}

/** The page's end of the relay. It connects at the first call, and again after a disconnection. */
export function createRelayNetwork(openConnection: () => WebSocket): RelayNetwork {
  const requests = new Map<number, (result: HttpResponse | HttpFailure) => void>();
  const sockets = new Map<number, (event: SocketEvent) => void>();
  let connection: WebSocket | null = null;
  let lastCallId = 0;
  let isOnline = true;

  function settleRequest(callId: number, result: HttpResponse | HttpFailure): void {
    requests.get(callId)?.(result);
    requests.delete(callId);
  }

  function emitSocketEvent(callId: number, event: SocketEvent): void {
    const listener = sockets.get(callId);
    if (event.kind === 'close') {
      sockets.delete(callId);
    }
    listener?.(event);
  }

  function failCall(callId: number): void {
    settleRequest(callId, UNREACHABLE);
    emitSocketEvent(callId, { kind: 'close' });
  }

  function handleReply({ data }: MessageEvent<string>): void {
    const reply: RelayReply = JSON.parse(data);
    if (reply.type === 'result') {
      settleRequest(reply.callId, reply.result);
    } else {
      emitSocketEvent(reply.callId, reply.event);
    }
  }

  function closeConnection(): void {
    connection?.removeEventListener('close', closeConnection);
    connection?.close();
    connection = null;
    [...requests.keys(), ...sockets.keys()].forEach(failCall);
  }

  function getConnection(): WebSocket {
    if (connection === null) {
      connection = openConnection();
      connection.addEventListener('message', handleReply);
      connection.addEventListener('close', closeConnection);
    }
    return connection;
  }

  function sendCommand(command: RelayCommand): void {
    if (!isOnline) {
      queueMicrotask(() => failCall(command.callId));
      return;
    }
    const relay = getConnection();
    const sendMessage = () => relay.send(JSON.stringify(command));
    if (relay.readyState === relay.CONNECTING) {
      relay.addEventListener('open', sendMessage, { once: true });
    } else {
      sendMessage();
    }
  }

  return {
    async request({ signal, ...request }) {
      if (signal?.aborted) {
        return CANCELLED;
      }
      const callId = ++lastCallId;
      const cancelCall = () => sendCommand({ type: 'cancel', callId });
      signal?.addEventListener('abort', cancelCall);
      const result = await new Promise<HttpResponse | HttpFailure>(resolve => {
        requests.set(callId, resolve);
        sendCommand({ type: 'request', callId, request });
      });
      signal?.removeEventListener('abort', cancelCall);
      return result;
    },
    openSocket(request, onEvent) {
      const callId = ++lastCallId;
      sockets.set(callId, onEvent);
      sendCommand({ type: 'openSocket', callId, request });
      return {
        send: text => sendCommand({ type: 'send', callId, text }),
        close: () => sendCommand({ type: 'cancel', callId }),
      };
    },
    setOnline(value) {
      isOnline = value;
      if (!isOnline) {
        closeConnection();
      }
    },
  };
}
