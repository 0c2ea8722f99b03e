import { parseWebUrl } from 'src/utils/hosts';

// Unraid names a macvlan or ipvlan network after its parent interface.
const OWN_IP_NETWORK = /^(br|eth|bond|wlan)\d+(\.\d+)?$/;
const PLACEHOLDER = /\[(IP|PORT:\d+)\]/;

export interface PortMapping {
  privatePort: number;
  publicPort: number | null;
  type: string | null;
}

export interface LinkSource {
  /** The `net.unraid.docker.webui` label, such as `http://[IP]:[PORT:80]/`. */
  template: string;
  networkMode: string;
  /** The container's address on the network named by `networkMode`. */
  containerIp: string | null;
  ports: PortMapping[];
}

function fillPlaceholders(source: LinkSource, serverHost: string): string | null {
  const { template, networkMode, containerIp, ports } = source;
  const hasOwnIp = OWN_IP_NETWORK.test(networkMode);
  const host = hasOwnIp ? containerIp : serverHost;
  if (!host || networkMode.startsWith('container:')) {
    return null;
  }
  const findPublicPort = (privatePort: number) =>
    ports.find(port => port.privatePort === privatePort && port.publicPort && port.type !== 'UDP')
      ?.publicPort;
  return template
    .replace(/\[PORT:(\d+)\]/g, (_placeholder, port: string) =>
      hasOwnIp ? port : String(findPublicPort(Number(port)) ?? port),
    )
    .replace(/\[IP\]/g, () => host);
}

/** A label is arbitrary text, so only an http or https result is returned. */
export function resolveWebUiLink(source: LinkSource, serverHost: string): string | null {
  const link = PLACEHOLDER.test(source.template)
    ? fillPlaceholders(source, serverHost)
    : source.template;
  return (link && parseWebUrl(link)?.href) || null;
}
