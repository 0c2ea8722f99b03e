import { createClient } from 'graphql-ws/client';

import type { Network } from 'src/types/network';

import type { UsageListener } from '../serverConnection';
import { type Endpoint, READ_TIMEOUT_MS } from '../transport/httpClient';
import { createWebSocketClass } from '../transport/webSocketClass';
import { convertUsageFrame } from './convert/usage';
import { OPERATIONS } from './operations';

export function subscribeToUsage(
  network: Network,
  endpoint: Endpoint,
  apiKey: string,
  { onFrame, onEnd }: UsageListener,
): () => void {
  const client = createClient({
    url: `${endpoint.baseUrl.replace(/^http/, 'ws')}/graphql`,
    webSocketImpl: createWebSocketClass(network, endpoint),
    connectionParams: { 'x-api-key': apiKey },
    connectionAckWaitTimeout: READ_TIMEOUT_MS,
    // A retry would send the key to an address that has not been probed since the failure.
    retryAttempts: 0,
  });
  return client.subscribe(
    { query: OPERATIONS.usage },
    {
      next({ data }) {
        const frame = convertUsageFrame(data);
        if (frame) {
          onFrame(frame);
        }
      },
      error: onEnd,
      complete: onEnd,
    },
  );
}
