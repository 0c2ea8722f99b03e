import ipaddr from 'ipaddr.js';

const LOCAL_IP_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal'];
const LOCAL_DOMAIN = /\.(local|localhost|localdomain|lan|home|home\.arpa|internal)\.?$/;
const MYUNRAID_HOSTNAME = /^(\d+-\d+-\d+-\d+)\.[^.]+\.myunraid\.net$/;

function isLocalHostname(hostname: string): boolean {
  const ip = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(ip)) {
    return LOCAL_IP_RANGES.includes(ipaddr.process(ip).range());
  }
  return !hostname.includes('.') || LOCAL_DOMAIN.test(hostname);
}

/** Whether the host of `baseUrl` is a private or loopback IP address, or a local name. */
export function isLocalUrl(baseUrl: string): boolean {
  return isLocalHostname(new URL(baseUrl).hostname);
}

/** Also true for `192-168-1-10.<hash>.myunraid.net`, a public name for a private IP address. */
export function resolvesToLocalNetwork(baseUrl: string): boolean {
  const { hostname } = new URL(baseUrl);
  const embeddedIp = MYUNRAID_HOSTNAME.exec(hostname)?.[1]?.replaceAll('-', '.');
  return isLocalHostname(embeddedIp ?? hostname);
}

export function isHttpsUrl(url: string): boolean {
  return url.startsWith('https://');
}

/** Returns null for text that is not an http or https URL. */
export function parseWebUrl(text: string, base?: string): URL | null {
  try {
    const url = new URL(text, base);
    return url.protocol === 'http:' || url.protocol === 'https:' ? url : null;
  } catch {
    return null;
  }
}
