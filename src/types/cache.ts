import * as v from 'valibot';

import { agentStatusSchema, diskSmartSchema, vmResourcesSchema } from './agentRecords';
import { nullableNumber, nullableString } from './nullableSchemas';
import { problemSchema } from './problem';
import {
  arrayStateSchema,
  containerSchema,
  diskSchema,
  metricSampleSchema,
  parityRunSchema,
  shareSchema,
  systemInfoSchema,
  upsSchema,
  vmSchema,
} from './records';

const connectionSchema = v.object({
  status: v.picklist(['online', 'offline', 'unknown', 'auth_failed']),
  lastSeenAt: nullableNumber,
  problem: v.nullable(problemSchema),
  /** The address that answered last, or that `problem` came from. */
  route: v.picklist(['home', 'away']),
});
export type ConnectionStatus = v.InferOutput<typeof connectionSchema>;
export type Route = ConnectionStatus['route'];

const partStatusSchema = v.object({
  /** The result of the latest attempt. `pending` means that there has been none. */
  state: v.picklist(['pending', 'ok', 'off', 'forbidden', 'failed']),
  /** When the part's cached records were read. */
  fetchedAt: nullableNumber,
});
type PartStatus = v.InferOutput<typeof partStatusSchema>;
export type PartState = PartStatus['state'];

const partsSchema = v.object({
  system: partStatusSchema,
  metrics: partStatusSchema,
  array: partStatusSchema,
  containers: partStatusSchema,
  vms: partStatusSchema,
  ups: partStatusSchema,
  shares: partStatusSchema,
  parityHistory: partStatusSchema,
});
/** A part is a group of records that can fail while the rest of the server is read. */
export type PartName = keyof v.InferOutput<typeof partsSchema>;

const capabilitiesSchema = v.object({
  containerLogs: v.boolean(),
  containerUsage: v.boolean(),
  containerUpdates: v.boolean(),
  containerResume: v.boolean(),
  /** Without it, a restart is sent as stop and start in one mutation. */
  containerRestart: v.boolean(),
  networkCounters: v.boolean(),
  parityPause: v.boolean(),
});
export type Capabilities = v.InferOutput<typeof capabilitiesSchema>;

/** Whether the key may control each resource. Null when the key may not read its own rights. */
const permissionsSchema = v.object({
  containers: v.nullable(v.boolean()),
  vms: v.nullable(v.boolean()),
  array: v.nullable(v.boolean()),
});
export type Permissions = v.InferOutput<typeof permissionsSchema>;

const temperatureHistorySchema = v.object({
  name: v.string(),
  diskId: v.string(),
  /** `[ts, tempC]`, oldest first. A sleeping disk adds no point. */
  points: v.array(v.tuple([v.number(), v.number()])),
});
export type TemperatureHistory = v.InferOutput<typeof temperatureHistorySchema>;

/** Each entry is stored under its own key and written only when it changes. */
export const serverCacheSchema = v.object({
  connection: connectionSchema,
  parts: partsSchema,
  capabilities: v.nullable(capabilitiesSchema),
  permissions: permissionsSchema,
  system: v.nullable(systemInfoSchema),
  /** Oldest first. */
  samples: v.array(metricSampleSchema),
  /** True after a read that gave no counters, so that a missing rate is not called "measuring". */
  lacksNetworkCounters: v.boolean(),
  lacksDiskCounters: v.boolean(),
  array: v.nullable(arrayStateSchema),
  disks: v.array(diskSchema),
  temperatures: v.array(temperatureHistorySchema),
  smart: v.array(diskSmartSchema),
  containers: v.array(containerSchema),
  vms: v.array(vmSchema),
  vmResources: v.array(vmResourcesSchema),
  ups: v.nullable(upsSchema),
  shares: v.array(shareSchema),
  /** Newest first. */
  parityHistory: v.array(parityRunSchema),
  /** Null until a configured agent has been asked. */
  agent: v.nullable(v.object({ status: agentStatusSchema, cpuTempC: nullableNumber })),
  /** Changes whenever the server's own notifications do, so that they are listed only then. */
  noticesRevision: nullableString,
});
export type ServerCache = v.InferOutput<typeof serverCacheSchema>;

const PENDING: PartStatus = { state: 'pending', fetchedAt: null };

export const EMPTY_CACHE: ServerCache = {
  connection: { status: 'unknown', lastSeenAt: null, problem: null, route: 'home' },
  parts: {
    system: PENDING,
    metrics: PENDING,
    array: PENDING,
    containers: PENDING,
    vms: PENDING,
    ups: PENDING,
    shares: PENDING,
    parityHistory: PENDING,
  },
  capabilities: null,
  permissions: { containers: null, vms: null, array: null },
  system: null,
  samples: [],
  lacksNetworkCounters: false,
  lacksDiskCounters: false,
  array: null,
  disks: [],
  temperatures: [],
  smart: [],
  containers: [],
  vms: [],
  vmResources: [],
  ups: null,
  shares: [],
  parityHistory: [],
  agent: null,
  noticesRevision: null,
};
