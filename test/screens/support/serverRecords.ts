import { createEnglishLocale } from 'dev/device/englishLocale';
import { createLocalization } from 'src/i18n/localization';
import { createServerSlice } from 'src/store/state';
import type { ServerCache } from 'src/types/cache';
import type { ArrayState, Container, Disk, MetricSample } from 'src/types/records';

import { createDraft } from '../../support/serverDraft';

export const loadEnglish = createLocalization(createEnglishLocale(), () => 'en').load;

export function createSlice(cache: Partial<ServerCache>) {
  const slice = createServerSlice({
    ...createDraft('http://tower.local'),
    id: 'tower',
    sortOrder: 0,
    createdAt: 0,
  });
  return { ...slice, cache: { ...slice.cache, ...cache } };
}

export const SAMPLE: MetricSample = {
  ts: 0,
  cpuPct: 20,
  memUsedB: null,
  memTotalB: null,
  netRxBps: null,
  netTxBps: null,
  diskReadBps: null,
  diskWriteBps: null,
};

export const ARRAY: ArrayState = {
  state: 'started',
  capacityUsedB: 2e12,
  capacityTotalB: 8e12,
  volumes: [],
  parityStatus: 'completed',
  parityOperation: 'check',
  parityLastCheck: 0,
  parityErrors: 0,
  parityProgressPct: null,
  parityDurationSec: 3600,
  paritySpeedBps: null,
  unidentifiedMissingCount: 0,
  isEncrypted: false,
};

export const PARITY_DISK: Disk = {
  id: 'MODEL_SERIAL',
  name: 'parity',
  role: 'parity',
  sizeB: 7.2e12,
  usedB: null,
  fileSystemSizeB: null,
  tempC: 35,
  status: 'ok',
  errors: 0,
  isRotational: true,
  isSpinning: true,
  isListed: true,
};

export const CONTAINER: Container = {
  id: 'abc',
  name: 'plex',
  image: 'plex:latest',
  state: 'running',
  exitCode: null,
  autoStart: true,
  isUpdateAvailable: false,
  webUiUrl: null,
  ports: [],
};
