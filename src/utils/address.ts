import type { Address, ServerDraft } from 'src/types/server';

import { isLocalUrl, parseWebUrl, resolvesToLocalNetwork } from './hosts';
import { cleanPastedText, normalizeDigits } from './text';

const MAX_ADDRESS_LENGTH = 2048;
const DEFAULT_AGENT_PORT = 8043;
const ENCLOSING_PUNCTUATION = /^[\s<(]+|[\s>).,;]+$/g;
// A URL pasted after a typed scheme: `https://http://tower`.
const REDUNDANT_SCHEME = /^(https?:\/\/)+(?=https?:\/)/;
// Also matches the common typing errors `http:/host` and `http//host`.
const SCHEME = /^(?:([a-z][a-z+-]*):[/\\]+|(https?)\/\/)/;
const IPV4 = /^\d+\.\d+\.\d+\.\d+$/;
const HOSTNAME = /^(\[[0-9a-f:]+\]|[\w-]+(\.[\w-]+)*)$/;
// The last dot of `tower.local.`, which no certificate names.
const ROOT_DOT = /\.(?=:|$)/;

type AddressError =
  'empty' | 'too_long' | 'scheme' | 'credentials' | 'space' | 'port' | 'ip' | 'invalid';

/** Base URLs to try, in order. */
export type CandidateUrls = [string, ...string[]];

export type ParsedAddress =
  { candidates: CandidateUrls; error: null } | { candidates: null; error: AddressError };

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
  const isMalformedIp = IPV4.test(hostname) ? hostname !== host : /^[\d.,]+$/.test(host);
  if (isMalformedIp) {
    return 'ip';
  }
  // The typed host is tested too: the phone's URL class has no Punycode, so it must be ASCII.
  return HOSTNAME.test(host) && HOSTNAME.test(hostname) ? null : 'invalid';
}

/** `defaultPort` applies to an `input` that has neither scheme nor port. */
function parseWithDefaultPort(input: string, defaultPort: number | null): ParsedAddress {
  if (input.length > MAX_ADDRESS_LENGTH) {
    return { candidates: null, error: 'too_long' };
  }
  const text = cleanPastedText(normalizeDigits(input))
    // What the full stop key types on Chinese and Japanese keyboards.
    .replaceAll('。', '.')
    .replace(ENCLOSING_PUNCTUATION, '')
    .replace(/\s*([:/.])\s*/g, '$1')
    .toLowerCase()
    .replace(REDUNDANT_SCHEME, '');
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
  const authority = isBareIpv6 ? `[${typedAuthority}]` : typedAuthority.replace(ROOT_DOT, '');
  const error = findAuthorityError(authority);
  if (error) {
    return { candidates: null, error };
  }

  const needsPort = defaultPort !== null && !scheme && !/:\d+$/.test(authority);
  const host = needsPort ? `${authority.replace(/:$/, '')}:${defaultPort}` : authority;
  const preferredUrl = new URL(`${scheme ?? 'https'}://${host}`).origin;
  if (scheme || !isLocalUrl(preferredUrl)) {
    return { candidates: [preferredUrl], error: null };
  }
  return { candidates: [preferredUrl, new URL(`http://${host}`).origin], error: null };
}

/** Reduces whatever the user typed or pasted to scheme, host and port. */
export function parseAddress(input: string): ParsedAddress {
  return parseWithDefaultPort(input, null);
}

/** An address with neither scheme nor port gets the agent's default port. */
export function parseAgentAddress(input: string): ParsedAddress {
  return parseWithDefaultPort(input, DEFAULT_AGENT_PORT);
}

export function listAddresses({ baseUrl, pin, away, agent }: ServerDraft): Address[] {
  return [{ baseUrl, pin }, away, agent].filter(address => address !== null);
}

/** Such a server is unreachable whenever its owner leaves home. */
export function hasOnlyLocalAddresses({ baseUrl, away }: ServerDraft): boolean {
  return resolvesToLocalNetwork(baseUrl) && (!away || resolvesToLocalNetwork(away.baseUrl));
}
