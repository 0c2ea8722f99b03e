import { ADMIN_KEY } from 'dev/nas/keys';
import type { Credentials, ServerDraft } from 'src/types/server';

export const CREDENTIALS: Credentials = { apiKey: ADMIN_KEY, agentToken: null, proxyHeaders: [] };

export function createDraft(baseUrl: string, overrides?: Partial<ServerDraft>): ServerDraft {
  return {
    name: 'Tower',
    baseUrl,
    pin: null,
    allowSelfSigned: true,
    refreshSec: 5,
    away: null,
    agent: null,
    linkHost: null,
    ...overrides,
  };
}
