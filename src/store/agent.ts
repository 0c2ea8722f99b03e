import type { ServerSlice } from './state';

/** True for a configured agent that answers, or that has not been asked yet. */
export function isAgentUsable({ server, cache }: Pick<ServerSlice, 'server' | 'cache'>): boolean {
  return server.agent !== null && (cache.agent?.status ?? 'ok') === 'ok';
}
