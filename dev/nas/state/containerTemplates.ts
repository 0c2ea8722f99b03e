import type { NasContainer, NasPort } from './types';

export type ContainerTemplate = Partial<NasContainer> & {
  name: string;
  /** The value of the `net.unraid.docker.webui` label. */
  webUi?: string;
  /** The name of the container whose network stack this one joins. */
  networkContainerName?: string;
};

function createPort(privatePort: number, publicPort: number | null = privatePort): NasPort {
  return { privatePort, publicPort, type: 'TCP' };
}

export function publishWebUi(privatePort: number, publicPort = privatePort) {
  return {
    webUi: `http://[IP]:[PORT:${privatePort}]/`,
    ports: [createPort(privatePort, publicPort)],
  };
}

/** The image defaults to `lscr.io/linuxserver/<name>:latest`. */
export const CONTAINER_TEMPLATES: ContainerTemplate[] = [
  {
    name: 'plex',
    networkMode: 'host',
    webUi: 'http://[IP]:[PORT:32400]/web',
    health: 'healthy',
    cpuPct: 46,
    memoryB: 1_468_006_400,
  },
  { name: 'sonarr', ...publishWebUi(8989) },
  { name: 'radarr', ...publishWebUi(7878) },
  { name: 'prowlarr', ...publishWebUi(9696) },
  { name: 'nextcloud', ...publishWebUi(80, 8090), logStream: 'mixed' },
  {
    name: 'pihole',
    image: 'pihole/pihole:latest',
    networkMode: 'br0',
    ipAddress: '192.0.2.53',
    webUi: 'http://[IP]:[PORT:80]/admin',
    health: 'healthy',
  },
  { name: 'gluetun', image: 'qmcgaw/gluetun:v3', ports: [createPort(8080)], health: 'healthy' },
  { name: 'qbittorrent', networkContainerName: 'gluetun', webUi: 'http://[IP]:[PORT:8080]/' },
  {
    name: 'immich',
    image: 'ghcr.io/immich-app/immich-server:release',
    ...publishWebUi(2283),
    cpuPct: 12,
  },
  { name: 'postgres', image: 'postgres:16', ports: [createPort(5432)], logStream: 'stderr' },
  { name: 'redis', image: 'redis:7-alpine', ports: [createPort(6379, null)] },
  {
    name: 'vaultwarden',
    image: 'vaultwarden/server:latest',
    ports: [createPort(80, 4743)],
    webUi: 'https://vault.example.com/',
  },
  {
    name: 'nginx-proxy-manager',
    image: 'jc21/nginx-proxy-manager:latest',
    webUi: 'http://[IP]:[PORT:81]/',
    ports: [createPort(80, 1880), createPort(81, 7818), createPort(443, 18443)],
  },
  {
    name: 'syncthing',
    webUi: 'http://[IP]:[PORT:8384]/',
    ports: [createPort(8384), { ...createPort(21027), type: 'UDP' }],
    autoStartDelaySec: 30,
  },
  {
    name: 'paperless-ngx',
    image: 'ghcr.io/paperless-ngx/paperless-ngx:latest',
    ...publishWebUi(8000),
  },
  { name: 'grafana', image: 'grafana/grafana:latest', ...publishWebUi(3000) },
  { name: 'tautulli', ...publishWebUi(8181) },
  { name: 'overseerr', ...publishWebUi(5055) },
  {
    name: 'mosquitto',
    image: 'eclipse-mosquitto:2',
    ports: [createPort(1883)],
    isUpdateAvailable: null,
  },
  { name: 'uptime-kuma', image: 'louislam/uptime-kuma:1', ...publishWebUi(3001) },
  // eslint-disable-next-line no-script-url -- A label is arbitrary text, and a client must not open this one.
  { name: 'heimdall', ports: [createPort(80, 8088)], webUi: 'javascript:alert(1)' },
  { name: 'duplicati', ...publishWebUi(8200), state: 'exited' },
  { name: 'handbrake', image: 'jlesage/handbrake:latest', ...publishWebUi(5800), state: 'exited' },
  {
    name: 'minecraft',
    image: 'itzg/minecraft-server:java21',
    ports: [createPort(25565)],
    state: 'exited',
    exitCode: 137,
  },
  { name: 'jellyfin', ...publishWebUi(8096), state: 'created' },
];
