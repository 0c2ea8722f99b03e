import * as v from 'valibot';

import { listOfValid } from 'src/utils/lenientSchemas';

import { nullableNumber, nullableString } from './nullableSchemas';
import { problemSchema } from './problem';
import { containerStateSchema, vmStateSchema } from './records';

const overLimit = { value: v.number(), limit: v.number() };

/** What happened, as data. Title and body are derived from it in the current language. */
const alertEventSchema = v.variant('type', [
  v.object({ type: v.picklist(['disk_failed', 'disk_missing']), name: v.string() }),
  v.object({ type: v.literal('unidentified_disk_missing') }),
  v.object({ type: v.picklist(['disk_hot', 'pool_full']), name: v.string(), ...overLimit }),
  v.object({ type: v.picklist(['cpu_high', 'memory_high', 'array_full']), ...overLimit }),
  v.object({
    type: v.literal('container_changed'),
    name: v.string(),
    state: containerStateSchema,
    previousState: containerStateSchema,
    exitCode: nullableNumber,
  }),
  v.object({
    type: v.literal('vm_changed'),
    name: v.string(),
    state: vmStateSchema,
    previousState: vmStateSchema,
  }),
  v.object({ type: v.picklist(['array_stopped', 'docker_off', 'vms_off']) }),
  v.object({ type: v.picklist(['unreachable', 'monitoring_stopped']), problem: problemSchema }),
  v.object({ type: v.literal('array_forbidden') }),
  v.object({ type: v.literal('server_notice'), title: v.string(), body: v.string() }),
]);
export type AlertEvent = v.InferOutput<typeof alertEventSchema>;

const alertSchema = v.object({
  id: v.string(),
  serverId: v.string(),
  kind: v.picklist([
    'disk_failure',
    'high_temp',
    'resource',
    'container_change',
    'vm_change',
    'unreachable',
    'service_off',
    'server_notice',
  ]),
  severity: v.picklist(['critical', 'warning', 'info']),
  event: alertEventSchema,
  /** Disks, containers and VMs are identified by name. */
  targetId: nullableString,
  createdAt: v.number(),
  read: v.boolean(),
  /** False while its notification is pending. */
  notified: v.boolean(),
});
export type Alert = v.InferOutput<typeof alertSchema>;
export type Severity = Alert['severity'];

/** A container or VM change that the user started in this app. */
const expectedChangeSchema = v.object({
  kind: v.picklist(['transition', 'restart', 'update']),
  goalState: v.string(),
  /** The target's id when the action was sent. An update replaces it. */
  initialId: v.string(),
  sentAt: v.number(),
  /** When the target was first seen outside its initial state. */
  deviatedAt: nullableNumber,
  /** When the action was known to have finished, before a reading showed the goal state. */
  completedAt: v.optional(v.number()),
});
export type ExpectedChange = v.InferOutput<typeof expectedChangeSchema>;

export interface TrackedState<State extends string> {
  name: string;
  /** The last state that the user knows of. */
  state: State;
  expectedChange?: ExpectedChange;
  /** The latest state seen during a crash loop, and since when. */
  crashLoop?: { state: string; changedAt: number };
  /** Since when the server has not listed the target. */
  unlistedAt?: number;
}

const trackedStateEntries = {
  name: v.string(),
  expectedChange: v.optional(expectedChangeSchema),
  crashLoop: v.optional(v.object({ state: v.string(), changedAt: v.number() })),
  unlistedAt: v.optional(v.number()),
};

const alertStateSchema = v.object({
  /** Keys of the conditions that have fired and not yet cleared. */
  openConditions: v.array(v.string()),
  containers: v.array(v.object({ ...trackedStateEntries, state: containerStateSchema })),
  vms: v.array(v.object({ ...trackedStateEntries, state: vmStateSchema })),
  runningServices: v.array(v.picklist(['array', 'docker', 'vms'])),
  /** Services that stopped with the array, and should return when it starts. */
  awaitedServices: v.optional(
    v.array(v.object({ name: v.picklist(['docker', 'vms']), arrayStartedAt: nullableNumber })),
  ),
  /** An array start or stop that the user sent from this app. */
  expectedArrayChange: v.nullable(
    v.object({
      verb: v.picklist(['start', 'stop']),
      sentAt: v.number(),
      reachedAt: nullableNumber,
    }),
  ),
  /** When the user last started a parity check from this app. */
  parityCheckSentAt: v.optional(v.number()),
  /** Conditions that one of the server's own notifications has announced. */
  announcedConditions: v.optional(
    v.array(v.object({ key: v.string(), isCritical: v.boolean(), announcedAt: v.number() })),
  ),
  /** Null until the server's notifications have been listed. None that it held was after `newestAt`. */
  seenNotices: v.nullable(v.object({ ids: v.array(v.string()), newestAt: v.number() })),
});
export type AlertState = v.InferOutput<typeof alertStateSchema>;

/** One storage entry, so that an alert and the state that prevents its repeat are written together. */
export const alertLogSchema = v.object({
  /** Newest first. */
  alerts: listOfValid(alertSchema),
  state: alertStateSchema,
});
export type AlertLog = v.InferOutput<typeof alertLogSchema>;

const outageSchema = v.object({
  durationMs: v.number(),
  lastFailureAt: v.number(),
  backgroundCheckCount: v.number(),
});

/** Stored apart from `AlertLog`, because it can change at every check. */
export const alertCountersSchema = v.object({
  /** Consecutive reads over the limit, by condition key. */
  streaks: v.record(v.string(), v.number()),
  /** Every failed check since the last successful one. */
  outage: v.nullable(outageSchema),
  /** The checks in which the server answered, and its array could not be read. */
  apiOutage: v.nullish(outageSchema),
});
export type AlertCounters = v.InferOutput<typeof alertCountersSchema>;

export const EMPTY_ALERT_LOG: AlertLog = {
  alerts: [],
  state: {
    openConditions: [],
    containers: [],
    vms: [],
    runningServices: [],
    expectedArrayChange: null,
    seenNotices: null,
  },
};

export const EMPTY_ALERT_COUNTERS: AlertCounters = { streaks: {}, outage: null };
