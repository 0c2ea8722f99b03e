import { formatContainerStatus, hasProcess, WEB_UI_LABEL } from 'dev/nas/state/containers';
import { MIB } from 'dev/nas/state/load';
import { deriveInteger, hashHex } from 'dev/nas/state/random';
import type { NasContainer, NasState } from 'dev/nas/state/types';
import { addIdPrefix } from 'dev/nas/api/ids';

const LAN_ADDRESS = '192.0.2.10';
const LAN_SUBNET = { Gateway: '192.0.2.1', IPPrefixLen: 24 };
const BRIDGE_SUBNET = { Gateway: '172.17.0.1', IPPrefixLen: 16 };
const NO_ADDRESS = { MacAddress: '', IPAddress: '', Gateway: '', IPPrefixLen: 0 };

/** Restarting and created read EXITED, and so does paused on 4.25. */
function getStateEnum({ apiVersion }: NasState, container: NasContainer): string {
  if (container.state === 'running') {
    return 'RUNNING';
  }
  return container.state === 'paused' && apiVersion === '4.37' ? 'PAUSED' : 'EXITED';
}

function formatPorts({ apiVersion }: NasState, container: NasContainer) {
  if (!hasProcess(container)) {
    return [];
  }
  const bindAddresses = apiVersion === '4.25' ? ['0.0.0.0', '::'] : ['0.0.0.0'];
  return container.ports.flatMap(port =>
    port.publicPort === null ? [port] : bindAddresses.map(ip => ({ ...port, ip })),
  );
}

function formatNetworkSettings(container: NasContainer) {
  const { id, networkMode, ipAddress } = container;
  if (networkMode.startsWith('container:')) {
    return { Networks: {} };
  }
  const hasOwnIp = /^(br|eth|bond)\d/.test(networkMode);
  const address = {
    MacAddress: id.replace(/^(..)(..)(..)(..).*/, '02:42:$1:$2:$3:$4'),
    IPAddress: ipAddress,
    ...(hasOwnIp ? LAN_SUBNET : BRIDGE_SUBNET),
  };
  const endpoint = {
    IPAMConfig: hasOwnIp ? { IPv4Address: ipAddress } : null,
    Links: null,
    Aliases: null,
    NetworkID: hashHex(networkMode),
    EndpointID: hasProcess(container) ? hashHex(id) : '',
    ...(hasProcess(container) && networkMode !== 'host' ? address : NO_ADDRESS),
    IPv6Gateway: '',
    GlobalIPv6Address: '',
    GlobalIPv6PrefixLen: 0,
  };
  return { Networks: { [networkMode]: endpoint } };
}

/** Always uses the server's LAN address, which is wrong for a container with its own IP. */
function formatWebUiUrl({ labels, ports }: NasContainer): string | undefined {
  return labels[WEB_UI_LABEL]?.replace('[IP]', LAN_ADDRESS).replace(
    /\[PORT:(\d+)\]/,
    (_, privatePort) =>
      String(
        ports.find(port => port.privatePort === Number(privatePort))?.publicPort ?? privatePort,
      ),
  );
}

export function formatContainer(state: NasState, liveContainer: NasContainer) {
  // The result may be cached, so its lazy fields must not see later changes.
  const container = { ...liveContainer };
  const ports = formatPorts(state, container);
  const publicPorts = ports.flatMap(port => port.publicPort ?? []);
  // Below 4.30 the API misreads an auto-start entry that has a delay.
  const isAutoStartMisread = state.apiVersion === '4.25' && container.autoStartDelaySec > 0;
  return {
    id: addIdPrefix(state, container.id),
    names: [`/${container.name}`],
    image: container.image,
    created: Math.floor(state.bootedAt / 1000),
    state: getStateEnum(state, container),
    status: formatContainerStatus(state, container),
    autoStart: container.autoStart && !isAutoStartMisread,
    ports,
    labels: container.labels,
    hostConfig: { networkMode: container.networkMode },
    networkSettings: () => formatNetworkSettings(container),
    isUpdateAvailable: container.isUpdateAvailable,
    lanIpPorts: publicPorts.length > 0 ? publicPorts.map(port => `${LAN_ADDRESS}:${port}`) : null,
    templatePorts: container.ports.length > 0 ? container.ports : null,
    webUiUrl: () => formatWebUiUrl({ ...container, ports }),
    projectUrl: container.labels['org.opencontainers.image.source'],
    sizeRootFs: () => deriveInteger(container.image, 100, 900) * MIB,
    sizeRw: () => deriveInteger(container.id, 1, 90) * MIB,
    sizeLog: () => deriveInteger(container.name, 1, 50) * MIB,
  };
}
