import { createServer as createHttpServer, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { WebSocketServer } from 'ws';
import { createAgentApp, isAgentReachable } from 'dev/nas/agent/agentApp';
import { getSchemaVersion, type Runtime } from 'dev/nas/runtime';
import { createApiApp } from './apiApp';
import { createCertificate } from './certificate';
import type { Endpoint } from './interception';
import { type Listener, startListener } from './listener';
import { attachWebSockets } from './webSockets';

export type ServerOptions = {
  withAgent?: boolean;
  /** The address to listen on. Defaults to loopback. */
  host?: string;
  /** Each port defaults to a free one. */
  httpPort?: number;
  httpsPort?: number;
  agentPort?: number;
};

/** Returns the version of the running API process, or null while none runs. */
function getRunningVersion(runtime: Runtime): string | null {
  const isStopped = runtime.flags.has('api-off') || runtime.flags.has('bad-gateway');
  return isStopped ? null : getSchemaVersion(runtime);
}

export async function startServers(runtime: Runtime, options: ServerOptions) {
  const { host = '127.0.0.1', httpPort = 0, httpsPort = 0, agentPort = 0, withAgent } = options;
  const { state, flags } = runtime;
  const listeners: Listener[] = [];
  const webSocketServers: WebSocketServer[] = [];
  const [originalCertificate, changedCertificate] = await Promise.all([
    createCertificate(state.hostname),
    createCertificate(state.hostname),
  ]);
  const httpsServer = createHttpsServer(originalCertificate.secureContext);
  let certificate = originalCertificate;
  let runningVersion = getRunningVersion(runtime);

  async function closeListeners(): Promise<void> {
    await Promise.all(listeners.map(listener => listener.close()));
  }

  async function addListener(
    server: Server,
    scheme: Endpoint['scheme'],
    port: number,
    isReachable: () => boolean,
  ): Promise<Listener> {
    try {
      const listener = await startListener(server, { scheme, host, port, isReachable });
      listeners.push(listener);
      return listener;
    } catch (error) {
      await closeListeners();
      throw error;
    }
  }

  function addApiListener(server: Server, endpoint: Endpoint, port: number): Promise<Listener> {
    server.on('request', createApiApp(runtime, endpoint));
    webSocketServers.push(attachWebSockets(server, runtime, endpoint));
    const isReachable = () =>
      !flags.has('unreachable') && !(endpoint.scheme === 'http' && flags.has('http-unreachable'));
    return addListener(server, endpoint.scheme, port, isReachable);
  }

  const https = await addApiListener(httpsServer, { scheme: 'https' }, httpsPort);
  const http = await addApiListener(
    createHttpServer(),
    { scheme: 'http', httpsPort: https.port },
    httpPort,
  );
  const agent = withAgent
    ? await addListener(createHttpServer(createAgentApp(runtime)), 'http', agentPort, () =>
        isAgentReachable(runtime),
      )
    : null;

  /** Applies the current scenarios to the connections that are already open. */
  function updateConnections(): void {
    const nextCertificate = flags.has('changed-certificate')
      ? changedCertificate
      : originalCertificate;
    if (nextCertificate !== certificate) {
      certificate = nextCertificate;
      httpsServer.setSecureContext(certificate.secureContext);
      https.dropConnections();
    }
    if (getRunningVersion(runtime) !== runningVersion) {
      runningVersion = getRunningVersion(runtime);
      runtime.cache.clear();
      webSocketServers.forEach(({ clients }) => clients.forEach(client => client.terminate()));
    }
    listeners
      .filter(listener => !listener.isReachable())
      .forEach(listener => listener.dropConnections());
  }

  return {
    urls: { httpUrl: http.url, httpsUrl: https.url, agentUrl: agent?.url ?? null },
    getFingerprint: () => certificate.fingerprint,
    updateConnections,
    close: closeListeners,
  };
}
