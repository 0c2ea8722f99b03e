import type { Address, ServerDraft } from 'src/types/server';

import { isLocalUrl, parseWebUrl } from './hosts';
import { normalizeDigits } from './text';

const MAX_ADDRESS_LENGTH = 2048;
const DEFAULT_AGENT_PORT = 8043;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Also matches the common typing errors `http:/host` and `http//host`.
const SCHEME = /^(?:([a-z][a-z+-]*):[/\\]+|(https?)\/\/)/;
const IPV4 = /^\d+\.\d+\.\d+\.\d+$/;
const HOSTNAME = /^(\[[0-9a-f:]+\]|[\w-]+(\.[\w-]+)*\.?)$/;

export type AddressError =
  'empty' | 'too_long' | 'scheme' | 'credentials' | 'space' | 'port' | 'ip' | 'invalid';

export type ParsedAddress =
  /** Base URLs to try, in order. */
  { candidates: [string, ...string[]]; error: null } | { candidates: null; error: AddressError };

function findAuthorityError(authority: string): AddressError | null {
  if (authority.includes('@')) {
    return 'credentials';
  }
  if (/\s/.test(authority)) {
    return 'space';
  }
  const [, host = '', port = ''] = /^(\[.*\]|[^:]*):?(.*)$/.exec(authority) ?? [];
  if (port && !(/^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= 65535)) {
    return 'port';
  }
  const hostname = parseWebUrl(`http://${authority}`)?.hostname ?? '';
  // The URL standard reads `192.168.1` as 192.168.0.1 and `010` as octal 8: another machine.
  if ((/^[\d.,]+$/.test(host) || IPV4.test(hostname)) && hostname !== host) {
    return 'ip';
  }
  return HOSTNAME.test(hostname) ? null : 'invalid';
}

/** Reduces whatever the user typed or pasted to scheme, host and port. */
export function parseAddress(input: string): ParsedAddress {
  if (input.length > MAX_ADDRESS_LENGTH) {
    return { candidates: null, error: 'too_long' };
  }
  const text = normalizeDigits(input)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/^[\s"'<]+|[\s"'>]+$/g, '')
    .replace(/\s*([:/.])\s*/g, '$1')
    .toLowerCase();
  if (!text) {
    return { candidates: null, error: 'empty' };
  }

  const schemeMatch = SCHEME.exec(text);
  const scheme = schemeMatch?.[1] ?? schemeMatch?.[2];
  if (scheme && scheme !== 'http' && scheme !== 'https') {
    return { candidates: null, error: 'scheme' };
  }

  const [typedAuthority = ''] = text
    .replace(SCHEME, '')
    .replace(/^[/\\]+/, '')
    .split(/[/\\?#]/);
  const isBareIpv6 = /^[0-9a-f]*:[0-9a-f]*:[0-9a-f:.]*$/.test(typedAuthority);
  const authority = isBareIpv6 ? `[${typedAuthority}]` : typedAuthority;
  const error = findAuthorityError(authority);
  if (error) {
    return { candidates: null, error };
  }

  const preferredUrl = new URL(`${scheme ?? 'https'}://${authority}`).origin;
  if (scheme || !isLocalUrl(preferredUrl)) {
    return { candidates: [preferredUrl], error: null };
  }
  return { candidates: [preferredUrl, new URL(`http://${authority}`).origin], error: null };
}

/** An address with neither scheme nor port gets the agent's default port. */
export function parseAgentAddress(input: string): ParsedAddress {
  const parsed = parseAddress(input);
  if (parsed.error || /\/\/|:\s*\d+\s*(\/|$)/.test(input)) {
    return parsed;
  }
  return parseAddress(`${new URL(parsed.candidates[0]).hostname}:${DEFAULT_AGENT_PORT}`);
}

export function listAddresses({ baseUrl, pin, away, agent }: ServerDraft): Address[] {
  return [{ baseUrl, pin }, away, agent].filter(address => address !== null);
}
