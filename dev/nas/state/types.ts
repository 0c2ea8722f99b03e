// Times are epoch milliseconds on the server's clock.

export type ApiVersion = '4.37' | '4.25';
export type NasSize = 'typical' | 'large' | 'huge';

export type NasDisk = {
  /** The slot: `parity`, `disk1`, `cache`, `flash`. */
  name: string;
  slotIndex: number;
  type: 'PARITY' | 'DATA' | 'CACHE' | 'FLASH';
  model: string;
  serial: string;
  device: string;
  /** A value of the ArrayDiskStatus enum. */
  status: string;
  /** When false, the API leaves the slot out of every list. */
  isPresent: boolean;
  isSpinning: boolean;
  isRotational: boolean;
  isSmartFailing: boolean;
  tempC: number | null;
  errorCount: number;
  sizeKiB: number;
  fsType: string | null;
  /** In units of 1000 bytes. Null for parity and for every pool member but the first. */
  fsSizeKB: number | null;
  fsUsedKB: number | null;
  reads: ByteCounter;
  writes: ByteCounter;
};

export type ByteCounter = { totalB: number; meanBps: number };

export type NasPort = { privatePort: number; publicPort: number | null; type: 'TCP' | 'UDP' };

export type NasContainer = {
  /** 64 hex digits, without the server's prefix. */
  id: string;
  name: string;
  image: string;
  state: 'running' | 'paused' | 'exited' | 'restarting' | 'created';
  exitCode: number;
  stateChangedAt: number;
  health: 'healthy' | 'unhealthy' | null;
  autoStart: boolean;
  autoStartDelaySec: number;
  networkMode: string;
  ipAddress: string;
  ports: NasPort[];
  labels: Record<string, string>;
  isUpdateAvailable: boolean | null;
  /** Mean load, 100 per thread. */
  cpuPct: number;
  memoryB: number;
  logStream: 'stdout' | 'stderr' | 'mixed';
  /** When set, replaces the generated log, which gains a line every 2 s. */
  fixedLogLines: string[] | null;
};

export type VmState =
  'NOSTATE' | 'RUNNING' | 'IDLE' | 'PAUSED' | 'SHUTDOWN' | 'SHUTOFF' | 'CRASHED' | 'PMSUSPENDED';

export type NasVm = {
  /** A UUID, without the server's prefix. */
  id: string;
  name: string;
  state: VmState;
  autoStart: boolean;
  /** The guest does not react to a shutdown request. */
  ignoresShutdown: boolean;
  vcpuCount: number;
  memoryB: number;
  cpuPct: number;
  /** Null simulates the agent releases that report no disk. */
  disk: { path: string; sizeB: number } | null;
  received: ByteCounter;
  sent: ByteCounter;
};

export type NasInterface = { name: string; received: ByteCounter; sent: ByteCounter };

export type NasNotification = {
  id: string;
  title: string;
  subject: string;
  description: string;
  importance: 'INFO' | 'WARNING' | 'ALERT';
  type: 'UNREAD' | 'ARCHIVE';
  createdAt: number | null;
};

export type ParityRun = {
  endedAt: number;
  durationSec: number;
  /** Bytes per second, or text with a unit in the older log format. */
  speed: string;
  status: 'COMPLETED' | 'CANCELLED' | 'FAILED';
  errorCount: number;
};

export type NasParity = {
  status: ParityRun['status'] | 'NEVER_RUN' | 'RUNNING' | 'PAUSED';
  /** Starts with `check`, `recon` or `clear`. */
  action: string;
  isCorrecting: boolean;
  progressPct: number;
  speedMiBps: number;
  errorCount: number;
  startedAt: number | null;
  endedAt: number | null;
  /** Newest first. Null when the history file does not exist. */
  history: ParityRun[] | null;
};

/** What apcupsd reports. The API invents every reading that is absent. */
export type NasUps = {
  status?: string;
  model?: string;
  chargePct?: number;
  runtimeSec?: number;
  loadPct?: number;
  inputVolts?: number;
};

export type NasShare = {
  name: string;
  comment: string;
  /** The pool or disk that holds the share. Null for the whole array. */
  diskName: string | null;
  isDiskShare: boolean;
};

export type AgentCollection = 'system' | 'docker' | 'vm' | 'network' | 'disks';

export type NasDelays = {
  /** Added to every request. */
  latencyMs: number;
  /** Added to every API request in the `slow` scenario. */
  slowReplyMs: number;
  /** Per interface, during which `metrics.network` blocks every other request. */
  interfaceReadMs: number;
  /** Duration of a container or VM action. */
  actionMs: number;
  /** Duration of an array start or stop, which goes on after the reply. */
  arrayTransitionMs: number;
  /** How long the API waits for a guest that ignores shutdown. */
  vmShutdownTimeoutMs: number;
  /** Time to the 504 in the `slow-update` scenario. */
  gatewayTimeoutMs: number;
  /** Duration of the update in that scenario. Disabling the scenario completes it early. */
  slowUpdateMs: number;
  /** How long the agent serves each collection from its cache. */
  agentCacheMs: Record<AgentCollection, number>;
};

export type NasInventory = {
  disks: NasDisk[];
  containers: NasContainer[];
  vms: NasVm[];
  interfaces: NasInterface[];
};

export type NasState = NasInventory &
  NasDelays & {
    seed: number;
    apiVersion: ApiVersion;
    /** Null is the OS release that ships with `apiVersion`. */
    osVersion: string | null;
    hostname: string;
    /** Added to the real time. Raising it ages caches and advances counters. */
    clockOffsetMs: number;
    bootedAt: number;
    /** The time up to which counters and parity progress have been advanced. */
    advancedAt: number;
    cpu: { manufacturer: string; brand: string; cores: number; threads: number };
    memoryTotalB: number;
    fixedCpuPct: number | null;
    fixedMemoryPct: number | null;
    /** When true, every rate and load equals its mean. */
    hasSteadyLoad: boolean;
    /** A value of the ArrayState enum. */
    arrayState: string;
    /** When false, the server has pools only. */
    hasArrayDisks: boolean;
    isArrayEncrypted: boolean;
    parity: NasParity;
    notifications: NasNotification[];
    shares: NasShare[];
    ups: NasUps | null;
    /** Null when the agent requires no token. */
    agentToken: string | null;
  };
