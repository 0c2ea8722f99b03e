import { AGENT_TOKEN } from 'dev/nas/keys';
import { createContainers } from './containers';
import { createDisks } from './disks';
import { createCounter, DAY_MS, GIB, INITIAL_UPTIME_MS } from './load';
import { createNotification, type NotificationEvent } from './notifications';
import { createParity } from './parity';
import { createList, deriveInteger, hashHex } from './random';
import type {
  ApiVersion,
  NasDelays,
  NasInterface,
  NasInventory,
  NasShare,
  NasSize,
  NasState,
} from './types';
import { createVms } from './vms';

export type StateOptions = {
  apiVersion?: ApiVersion;
  hostname?: string;
  size?: NasSize;
  seed?: number;
  /** Makes actions, network counters and the agent's cache as slow as a real server's. */
  realisticDelays?: boolean;
};

const SIZES = {
  typical: { diskCount: 8, containerCount: 25, vmCount: 4, interfaceCount: 22 },
  large: { diskCount: 30, containerCount: 100, vmCount: 25, interfaceCount: 83 },
  huge: { diskCount: 300, containerCount: 1000, vmCount: 250, interfaceCount: 830 },
};

const PAST_EVENTS: NotificationEvent[] = [
  {
    title: 'Unraid Parity-Check',
    headline: 'Parity-Check finished (0 errors)',
    description: 'Duration: 20 hours, 9 minutes. Average speed: 165.4 MB/s',
    importance: 'INFO',
    ageMs: 6 * DAY_MS,
  },
  {
    title: 'Unraid Status',
    headline: 'array health report [PASS]',
    description: 'All array disks are healthy',
    importance: 'INFO',
    type: 'ARCHIVE',
    ageMs: 9 * DAY_MS,
  },
];

function createDelays(isRealistic: boolean): NasDelays {
  const scale = isRealistic ? 1 : 0;
  return {
    latencyMs: 15 * scale,
    slowReplyMs: 3000,
    interfaceReadMs: 38 * scale,
    actionMs: 1200 * scale,
    arrayTransitionMs: 6000 * scale,
    vmShutdownTimeoutMs: 10_000 * scale,
    gatewayTimeoutMs: 60_000 * scale,
    slowUpdateMs: isRealistic ? 75_000 : 3000,
    // The shortest intervals that the agent's settings page offers.
    agentCacheMs: {
      system: 5000 * scale,
      docker: 10_000 * scale,
      vm: 10_000 * scale,
      network: 10_000 * scale,
      disks: 60_000 * scale,
    },
  };
}

function createInterface(name: string, receivedBps: number, sentBps: number): NasInterface {
  return { name, received: createCounter(receivedBps), sent: createCounter(sentBps) };
}

function createInterfaces(seed: number, count: number): NasInterface[] {
  // eth0 and its bridge count the same traffic.
  const hostInterfaces = [
    createInterface('lo', 40_000, 40_000),
    createInterface('br0', 2_000_000, 500_000),
    createInterface('docker0', 120_000, 300_000),
    createInterface('eth0', 2_000_000, 500_000),
  ];
  const containerInterfaces = createList(count - hostInterfaces.length, index => {
    const name = `veth${hashHex(seed, 'veth', index).slice(0, 7)}`;
    const receivedBps = deriveInteger(name, 1, 12) * 1000;
    return createInterface(name, receivedBps, receivedBps * 2);
  });
  return [...hostInterfaces, ...containerInterfaces];
}

export function createShare(
  name: string,
  comment: string,
  diskName: string | null = null,
): NasShare {
  return { name, comment, diskName, isDiskShare: name === diskName };
}

export function createInventory(seed: number, now: number, size: NasSize): NasInventory {
  const { diskCount, containerCount, vmCount, interfaceCount } = SIZES[size];
  return {
    disks: createDisks(seed, diskCount),
    containers: createContainers(seed, now, containerCount),
    vms: createVms(seed, vmCount),
    interfaces: createInterfaces(seed, interfaceCount),
  };
}

export function createState({
  apiVersion = '4.37',
  hostname = 'Tower',
  size = 'typical',
  seed = 1,
  realisticDelays = false,
}: StateOptions): NasState {
  const now = Date.now();
  const state: NasState = {
    ...createInventory(seed, now, size),
    ...createDelays(realisticDelays),
    seed,
    apiVersion,
    osVersion: null,
    hostname,
    clockOffsetMs: 0,
    bootedAt: now - INITIAL_UPTIME_MS,
    advancedAt: now,
    cpu: { manufacturer: 'AMD', brand: 'Ryzen 7 5700G', cores: 8, threads: 16 },
    memoryTotalB: 64 * GIB,
    fixedCpuPct: null,
    fixedMemoryPct: null,
    hasSteadyLoad: false,
    arrayState: 'STARTED',
    hasArrayDisks: true,
    isArrayEncrypted: false,
    parity: createParity(now),
    notifications: [],
    shares: [
      createShare('appdata', 'Application data', 'cache'),
      createShare('backups', 'Laptop and phone backups'),
      createShare('domains', 'Saved VM instances', 'cache'),
      createShare('isos', 'ISO images'),
      createShare('media', 'Films, series and music'),
      createShare('photos', ''),
      createShare('system', 'System data', 'cache'),
    ],
    ups: null,
    agentToken: AGENT_TOKEN,
  };
  state.notifications = PAST_EVENTS.map(event => createNotification(state, event));
  return state;
}
