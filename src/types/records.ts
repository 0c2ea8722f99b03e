import * as v from 'valibot';

import { nullableNumber, nullableString } from './nullableSchemas';

// Times are epoch milliseconds. Null means that the server did not report the value.

export const metricSampleSchema = v.object({
  ts: v.number(),
  cpuPct: nullableNumber,
  memUsedB: nullableNumber,
  memTotalB: nullableNumber,
  netRxBps: nullableNumber,
  netTxBps: nullableNumber,
  diskReadBps: nullableNumber,
  diskWriteBps: nullableNumber,
});
export type MetricSample = v.InferOutput<typeof metricSampleSchema>;

export const systemInfoSchema = v.object({
  hostname: nullableString,
  osVersion: nullableString,
  apiVersion: nullableString,
  cpuModel: nullableString,
  cores: nullableNumber,
  threads: nullableNumber,
  /** On the server's clock. */
  bootedAt: nullableNumber,
  uptimeSec: nullableNumber,
});
export type SystemInfo = v.InferOutput<typeof systemInfoSchema>;

const parityStatusSchema = v.picklist([
  'never_run',
  'running',
  'paused',
  'completed',
  'cancelled',
  'failed',
  'unknown',
]);
export type ParityStatus = v.InferOutput<typeof parityStatusSchema>;

const volumeSchema = v.object({
  kind: v.picklist(['array', 'pool']),
  /** The pool's name, or `array`. */
  name: v.string(),
  usedB: v.number(),
  totalB: v.number(),
});
export type Volume = v.InferOutput<typeof volumeSchema>;

export const arrayStateSchema = v.object({
  state: v.picklist(['started', 'stopped', 'degraded', 'unknown']),
  /** The sum of `volumes`. Null when no file system is mounted. */
  capacityUsedB: nullableNumber,
  capacityTotalB: nullableNumber,
  /** The array, if it has data disks, and each pool. */
  volumes: v.array(volumeSchema),
  parityStatus: parityStatusSchema,
  /** What the current or latest parity run does. */
  parityOperation: v.nullable(v.picklist(['check', 'rebuild', 'clear'])),
  parityLastCheck: nullableNumber,
  parityErrors: nullableNumber,
  parityProgressPct: nullableNumber,
  parityDurationSec: nullableNumber,
  paritySpeedBps: nullableNumber,
  /** Disks that the server counts as missing and that this app has never seen listed. */
  unidentifiedMissingCount: nullableNumber,
  /** Remembered from the last time that the array was started. */
  isEncrypted: v.boolean(),
});
export type ArrayState = v.InferOutput<typeof arrayStateSchema>;

/** In display order. */
export const DISK_ROLES = ['parity', 'data', 'cache', 'boot'] as const;

export const diskSchema = v.object({
  /** Model and serial number. Disks are tracked by `name`, the slot. */
  id: v.string(),
  name: v.string(),
  role: v.picklist(DISK_ROLES),
  sizeB: nullableNumber,
  /** Null for parity disks, and for all members of a pool but the first. */
  usedB: nullableNumber,
  /** For a pool's first member this is the size of the whole pool. */
  fileSystemSizeB: nullableNumber,
  tempC: nullableNumber,
  status: v.picklist(['ok', 'warning', 'failed', 'missing', 'standby', 'unknown']),
  errors: nullableNumber,
  isRotational: v.nullable(v.boolean()),
  isSpinning: v.nullable(v.boolean()),
  /** False once the server has dropped the disk from its list. Only then can it be forgotten. */
  isListed: v.boolean(),
});
export type Disk = v.InferOutput<typeof diskSchema>;

export const containerStateSchema = v.picklist([
  'running',
  'exited',
  'paused',
  'restarting',
  'created',
  'unknown',
]);
export type ContainerState = v.InferOutput<typeof containerStateSchema>;

export const containerSchema = v.object({
  /** Changes with each update or edit. Containers are tracked by `name`. */
  id: v.string(),
  name: v.string(),
  image: nullableString,
  state: containerStateSchema,
  /** Of the last run, while exited or restarting. */
  exitCode: nullableNumber,
  /** Present while the container has run for less than 5 minutes. */
  isRecentlyStarted: v.optional(v.literal(true)),
  autoStart: v.nullable(v.boolean()),
  isUpdateAvailable: v.nullable(v.boolean()),
  webUiUrl: nullableString,
  /** `8090:80/tcp` when published, else `80/tcp`. Null until links have been read. */
  ports: v.nullable(v.array(v.string())),
});
export type Container = v.InferOutput<typeof containerSchema>;

/** Kept apart from `Container`, since it changes many times between two checks. */
export interface ContainerUsage {
  name: string;
  /** Percent of the whole host. */
  cpuPct: number | null;
  memB: number | null;
}

export const vmStateSchema = v.picklist([
  'running',
  'stopped',
  'paused',
  'shutoff',
  'crashed',
  'unknown',
]);
export type VmState = v.InferOutput<typeof vmStateSchema>;

export const vmSchema = v.object({ id: v.string(), name: v.string(), state: vmStateSchema });
export type Vm = v.InferOutput<typeof vmSchema>;

export const upsSchema = v.object({
  name: nullableString,
  status: v.picklist(['online', 'on_battery', 'connection_lost', 'unknown']),
  chargePct: nullableNumber,
  runtimeSec: nullableNumber,
  loadPct: nullableNumber,
});
export type Ups = v.InferOutput<typeof upsSchema>;

export const shareSchema = v.object({
  name: v.string(),
  comment: nullableString,
  /** Free space on the disks that the share may use. */
  freeB: nullableNumber,
});
export type Share = v.InferOutput<typeof shareSchema>;

export const parityRunSchema = v.object({
  finishedAt: v.number(),
  durationSec: nullableNumber,
  status: parityStatusSchema,
  errors: nullableNumber,
});
export type ParityRun = v.InferOutput<typeof parityRunSchema>;

/** One of Unraid's own warnings or alerts. Its text is the server's. */
export interface ServerNotice {
  id: string;
  importance: 'alert' | 'warning';
  /** Names the event, such as `Unraid Disk 2 temperature`. */
  title: string;
  subject: string;
  description: string;
  /** On the server's clock. */
  createdAt: number | null;
  isArchived: boolean;
  /** Set when the notice is about a disk condition that Belfry has a rule for. */
  diskEvent: { kind: 'failure' | 'temperature' | 'usage'; diskName: string } | null;
  isParityCheckStart: boolean;
}

/** Cumulative byte counters of one network interface (received, sent) or disk (read, written). */
export interface CounterReading {
  name: string;
  /** When the server sampled the counters, on its own clock. */
  ts: number;
  inBytes: number;
  outBytes: number;
}
