import { dequal } from 'dequal/lite';

import type { ConnectionPlan, ServerTestResult } from 'src/monitoring/serverTest';
import type { Address, ServerDraft } from 'src/types/server';
import { listAddresses, parseAddress, parseAgentAddress } from 'src/utils/address';
import { cleanToken } from 'src/utils/secrets';

import {
  buildInitialValues,
  cleanHeaderName,
  cleanName,
  findStoredHeader,
  getHeadersRoute,
  type SavedServer,
  type ServerFormValues,
} from './formValues';

export const CONNECTION_FIELDS = [
  'url',
  'apiKey',
  'allowSelfSigned',
  'awayUrl',
  'headers',
  'headersRoute',
  'agentUrl',
  'agentToken',
] as const;

/** A test result holds for as long as this stays the same. */
export function getConnectionSignature(values: ServerFormValues): string {
  return JSON.stringify(CONNECTION_FIELDS.map(field => values[field]));
}

/** `values` has passed the form's schema. */
export function buildConnectionPlan(
  values: ServerFormValues,
  saved: SavedServer | null,
  pinnedAddresses: Address[],
): ConnectionPlan {
  const home = parseAddress(values.url).candidates;
  if (!home) {
    throw new Error('buildConnectionPlan needs a valid values.url');
  }
  const away = parseAddress(values.awayUrl).candidates;
  const agent = parseAgentAddress(values.agentUrl).candidates;
  const [headersUrl] = (getHeadersRoute(values) === 'away' && away) || home;
  const credentials = {
    apiKey: cleanToken(values.apiKey) || (saved?.credentials.apiKey ?? ''),
    agentToken: agent
      ? cleanToken(values.agentToken) || (saved?.credentials.agentToken ?? null)
      : null,
    proxyHeaders: values.headers.map(({ name, value }) => ({
      baseUrl: headersUrl,
      name: cleanHeaderName(name),
      value: value.trim() || (findStoredHeader(saved, name)?.value ?? ''),
    })),
  };
  return {
    home,
    away,
    agent,
    credentials,
    allowSelfSigned: values.allowSelfSigned,
    pinnedAddresses,
    savedUrls: saved ? listAddresses(saved.server).map(address => address.baseUrl) : [],
  };
}

export function buildDraft(
  values: ServerFormValues,
  addresses: Pick<ServerDraft, 'baseUrl' | 'pin' | 'away' | 'agent'>,
): ServerDraft {
  const [linkUrl] = parseAddress(values.linkHost).candidates ?? [];
  const { baseUrl, pin, away, agent } = addresses;
  return {
    name: cleanName(values.name),
    baseUrl,
    pin,
    away,
    agent,
    allowSelfSigned: values.allowSelfSigned,
    refreshSec: values.refreshSec,
    linkHost: linkUrl ? new URL(linkUrl).hostname : null,
  };
}

export function getTestedAddresses({ home, away, agent }: ServerTestResult) {
  return { ...home.address, away: away?.address ?? null, agent: agent?.address ?? null };
}

/** True when only the name, the interval or the link host differs, which needs no test. */
export function isConnectionUnchanged(
  values: ServerFormValues,
  saved: SavedServer,
  pinnedAddresses: Address[],
): boolean {
  return (
    getConnectionSignature(values) === getConnectionSignature(buildInitialValues(saved)) &&
    dequal(pinnedAddresses, listPinnedAddresses(saved))
  );
}

export function listPinnedAddresses(saved: SavedServer | null): Address[] {
  return saved ? listAddresses(saved.server).filter(address => address.pin !== null) : [];
}

/** Adds or replaces the pin of each address in `addresses` that has one. */
export function mergePins(
  pinnedAddresses: Address[],
  addresses: (Address | undefined)[],
): Address[] {
  const addressesByUrl = new Map(pinnedAddresses.map(address => [address.baseUrl, address]));
  for (const address of addresses) {
    if (address?.pin) {
      addressesByUrl.set(address.baseUrl, address);
    }
  }
  return [...addressesByUrl.values()];
}
