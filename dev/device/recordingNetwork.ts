import type { Network } from 'src/types/network';

export interface RecordingNetwork extends Network {
  /** Each URL of a request or socket, once. */
  requestedUrls: Set<string>;
}

export function createRecordingNetwork(network: Network): RecordingNetwork {
  const requestedUrls = new Set<string>();
  return {
    requestedUrls,
    request(request) {
      requestedUrls.add(request.url);
      return network.request(request);
    },
    openSocket(request, onEvent) {
      requestedUrls.add(request.url);
      return network.openSocket(request, onEvent);
    },
  };
}
