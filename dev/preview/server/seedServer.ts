import { ADMIN_KEY, AGENT_TOKEN, type Nas } from 'dev/nas';
import type { Credentials, ServerDraft } from 'src/types/server';

import type { SeedServer } from '../seed';

export interface SeedServerOptions {
  nas: Nas;
  /** Defaults to the stand-in's hostname. */
  name?: string;
  draft?: Partial<ServerDraft>;
  credentials?: Partial<Credentials>;
}

/** Describes a stand-in as a saved server: plain http, the admin key, and its agent if it has one. */
export function createSeedServer({ nas, name, draft, credentials }: SeedServerOptions): SeedServer {
  return {
    draft: {
      name: name ?? nas.state.hostname,
      baseUrl: nas.httpUrl,
      pin: null,
      allowSelfSigned: false,
      refreshSec: 5,
      away: null,
      agent: nas.agentUrl ? { baseUrl: nas.agentUrl, pin: null } : null,
      linkHost: null,
      ...draft,
    },
    credentials: {
      apiKey: ADMIN_KEY,
      agentToken: nas.agentUrl ? AGENT_TOKEN : null,
      proxyHeaders: [],
      ...credentials,
    },
  };
}
