// By recording name. An object that stands for a list matches the list's records by name.

const HEALTHY_ARRAY = { state: 'started', unidentifiedMissingCount: 0 };

export const CHECK_READINGS = {
  info: { system: { hostname: 'Attic', cpuModel: 'AMD EPYC', cores: 4, threads: 4 } },
  'me-viewer': { permissions: { containers: false, vms: false, array: false } },
  'array-typical': {
    array: {
      ...HEALTHY_ARRAY,
      capacityUsedB: 26_135_693_572_000,
      capacityTotalB: 48_992_348_501_000,
      parityLastCheck: Date.UTC(2027, 0, 1, 2),
      parityErrors: 0,
      parityProgressPct: null,
    },
    disks: {
      parity: { role: 'parity', usedB: null },
      disk3: {
        id: 'EXAMPLE_HDD_8TB_SN000003',
        role: 'data',
        sizeB: 8_001_563_168_768,
        usedB: 4_399_684_394_000,
        tempC: 34,
        status: 'ok',
      },
      cache2: { role: 'cache', status: 'ok', usedB: null, isRotational: false },
      flash: { role: 'boot', status: 'ok', tempC: null },
    },
  },
  'array-healthy': { array: { ...HEALTHY_ARRAY, capacityTotalB: 47_994_281_661_000 } },
  'array-pools': {
    array: { volumes: ['array', 'cache', 'scratch', 'tank'].map(name => ({ name })) },
  },
  'array-pool-only': {
    array: { ...HEALTHY_ARRAY, capacityTotalB: 17_842_533_680_000, parityErrors: null },
  },
  'array-spun-down': { disks: { disk3: { status: 'standby', tempC: null } } },
  'array-hot': { disks: { disk2: { tempC: 53 }, cache: { tempC: 68 } } },
  'array-stopped': { array: { state: 'stopped', capacityTotalB: null } },
  'array-disabled': {
    array: { state: 'degraded', unidentifiedMissingCount: 0 },
    disks: { disk2: { status: 'failed', errors: 1024 } },
  },
  'array-missing': { array: { state: 'degraded', unidentifiedMissingCount: 1 } },
  'array-missing-stopped': { array: { state: 'stopped', unidentifiedMissingCount: 1 } },
  'array-too-many-missing': { array: { state: 'stopped', unidentifiedMissingCount: 2 } },
  'array-parity-running': {
    array: { parityStatus: 'running', parityProgressPct: 37, paritySpeedBps: 168 * 2 ** 20 },
  },
  'array-parity-paused': {
    array: { parityStatus: 'paused', parityProgressPct: 37, parityErrors: 3 },
  },
  'array-parity-errors': { array: { parityStatus: 'completed', parityErrors: 12 } },
  containers: {
    containers: {
      'media-server': { state: 'running', image: 'example/media-server:latest', autoStart: true },
      'game-server': { state: 'paused' },
      'flaky-worker': { state: 'restarting', exitCode: 1 },
      'new-app': { state: 'created' },
      ebooks: { state: 'exited', exitCode: 137 },
    },
  },
  'containers-webui': {
    containers: {
      'media-server': { webUiUrl: 'http://tower.local:32400/web' },
      'photo-library': { webUiUrl: 'http://tower.local:8081/', ports: ['8081:80/tcp'] },
      'dns-filter': { webUiUrl: 'http://192.0.2.53/admin' },
      'file-sync': { webUiUrl: 'https://tower.local:8443/' },
      'password-vault': { webUiUrl: 'https://vault.example.com/' },
      database: { webUiUrl: null, ports: ['5432/tcp'] },
      'backup-job': { webUiUrl: null, ports: [] },
      downloader: { webUiUrl: null },
    },
  },
  'vms-all-states': {
    vms: {
      'vm-running': { state: 'running', id: '00000000-0000-4000-9000-000000000002' },
      'vm-idle': { state: 'running' },
      'vm-paused': { state: 'paused' },
      'vm-pmsuspended': { state: 'paused' },
      'vm-shutoff': { state: 'shutoff' },
      'vm-crashed': { state: 'crashed' },
      'vm-shutdown': { state: 'stopped' },
      'vm-nostate': { state: 'stopped' },
    },
  },
  'docker-off': { partStates: { containers: 'off' }, containers: undefined },
  'vms-off': { partStates: { vms: 'off' }, vms: undefined },
  'auth-scoped-forbidden': { partStates: { containers: 'forbidden' } },
  'combined-docker-off': { partStates: { containers: 'off', array: undefined } },
  'combined-vms-off': { partStates: { vms: 'off', metrics: 'ok' } },
  'combined-forbidden': { partStates: { vms: 'forbidden', array: undefined } },
};

/** Read with `array-typical` in the cache. */
export const READINGS_WITH_HISTORY = {
  'array-missing': {
    array: { state: 'degraded', unidentifiedMissingCount: 0 },
    disks: { disk2: { status: 'missing', tempC: null, isListed: false } },
  },
  'array-too-many-missing': {
    disks: { disk2: { status: 'missing' }, disk3: { status: 'missing' }, disk4: { status: 'ok' } },
  },
};

export const ACTION_ERRORS = {
  'container-start': null,
  'container-start-again': null,
  'container-stop-again': null,
  'container-start-fails': { kind: 'rejected', message: /port is already allocated$/ },
  'container-start-paused': { kind: 'rejected', message: /paused container/ },
  'container-start-unknown': { kind: 'rejected', message: /No such container/ },
  'vm-stop-slow': null,
  'vm-start-crashed': { kind: 'rejected', message: /Invalid state transition/ },
  'auth-viewer-mutation': { kind: 'forbidden' },
  'auth-viewer-vm-mutation': { kind: 'forbidden' },
};

export const REFUSALS = {
  'auth-wrong-key': 'bad_key',
  'auth-no-key': 'bad_key',
  'unknown-field': 'schema_changed',
  'probe-schema': null,
  'vars-overflow': null,
};

export const ON_DEMAND_PARTS = {
  'ups-absent': null,
  'ups-lost': { status: 'connection_lost', chargePct: null, runtimeSec: null, loadPct: null },
  'parity-history-absent': [],
  'parity-history-empty': [],
  'parity-history': [
    { finishedAt: Date.UTC(2027, 0, 2), durationSec: 79_200, status: 'completed', errors: 0 },
    { errors: 12 },
    { status: 'cancelled' },
    { durationSec: 79_841 },
  ],
};

export const NOTICES = [
  { importance: 'alert', diskEvent: { kind: 'failure', diskName: 'disk2' } },
  { importance: 'warning', diskEvent: { kind: 'temperature', diskName: 'disk2' } },
];

/** The figures that differ between the recordings of the two versions. */
export const FIGURES_BY_VERSION = {
  '4.25.3': { uptimeSec: 1_040_012, memUsedB: 9_908_715_520, runtimeSec: 2520 },
  '4.37.2': { uptimeSec: 1_040_011, memUsedB: 9_908_274_176, runtimeSec: 2550 },
};
