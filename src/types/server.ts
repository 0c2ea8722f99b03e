import * as v from 'valibot';

import { nullableString } from './nullableSchemas';

export const REFRESH_INTERVALS_SEC = [5, 10, 30, 60] as const;

const addressSchema = v.object({
  /** Scheme, host and optional port, with no trailing slash. */
  baseUrl: v.string(),
  /** SHA-256 of the self-signed certificate that the user trusts for this address. */
  pin: nullableString,
});

export const serverSchema = v.object({
  id: v.string(),
  name: v.string(),
  ...addressSchema.entries,
  /** Pins apply only while this is on. */
  allowSelfSigned: v.boolean(),
  refreshSec: v.picklist(REFRESH_INTERVALS_SEC),
  /** Second address of the same server, used while `baseUrl` does not answer. */
  away: v.nullable(addressSchema),
  /** The optional Unraid Management Agent. `baseUrl` excludes `/api/v1`. */
  agent: v.nullable(addressSchema),
  /** Replaces `[IP]` in container web UI links. */
  linkHost: nullableString,
  sortOrder: v.number(),
  createdAt: v.number(),
});

export type Address = v.InferOutput<typeof addressSchema>;

/** What the user configured. Status, last seen time and OS version are in `ServerCache`. */
export type Server = v.InferOutput<typeof serverSchema>;

export type ServerDraft = Omit<Server, 'id' | 'sortOrder' | 'createdAt'>;

/** An extra header for a reverse proxy. It is sent only to `baseUrl`, and only over https. */
export interface ProxyHeader {
  baseUrl: string;
  name: string;
  value: string;
}

/** Kept in encrypted storage only. */
export interface Credentials {
  apiKey: string;
  agentToken: string | null;
  proxyHeaders: ProxyHeader[];
}
