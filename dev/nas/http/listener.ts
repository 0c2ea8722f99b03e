import { once } from 'node:events';
import type { Server } from 'node:http';
import { type AddressInfo, isIPv6, type Socket } from 'node:net';

type ListenerOptions = {
  scheme: 'http' | 'https';
  host: string;
  port: number;
  isReachable: () => boolean;
};

export type Listener = {
  url: string;
  port: number;
  isReachable: () => boolean;
  dropConnections: () => void;
  close: () => Promise<void>;
};

/** While unreachable, a listener resets connections and keeps its port, so no other process takes it. */
export async function startListener(server: Server, options: ListenerOptions): Promise<Listener> {
  const { scheme, host, isReachable } = options;
  const sockets = new Set<Socket>();
  const dropConnections = () => sockets.forEach(socket => socket.destroy());

  // nginx's default. Node's 5 s would close a connection just as a 5 s poll reuses it.
  server.keepAliveTimeout = 75_000;
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (!isReachable()) {
      socket.resetAndDestroy();
    }
  });
  await once(server.listen(options.port, host), 'listening');

  const { port } = server.address() as AddressInfo;
  return {
    url: `${scheme}://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    port,
    isReachable,
    dropConnections,
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        dropConnections();
      }),
  };
}
