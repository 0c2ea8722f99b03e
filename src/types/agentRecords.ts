import * as v from 'valibot';

import { nullableNumber, nullableString } from './nullableSchemas';

/** The fields of a VM that only the agent reports. */
export const vmResourcesSchema = v.object({
  name: v.string(),
  vcpus: nullableNumber,
  /** The configured maximum. */
  memB: nullableNumber,
  /** What the host grants now, not what the guest uses. */
  assignedMemB: nullableNumber,
  /** Percent of the VM's own vCPUs. */
  cpuPct: nullableNumber,
  /** At most the first disk. */
  disks: v.nullable(v.array(v.object({ path: v.string(), sizeB: nullableNumber }))),
  /** Bytes since the VM started, summed over its interfaces. No source lists the interfaces. */
  netRxB: nullableNumber,
  netTxB: nullableNumber,
});
export type VmResources = v.InferOutput<typeof vmResourcesSchema>;

const smartAttributeSchema = v.object({
  id: v.number(),
  name: v.string(),
  value: nullableNumber,
  worst: nullableNumber,
  threshold: nullableNumber,
  rawValue: nullableString,
  hasFailed: v.boolean(),
});
export type SmartAttribute = v.InferOutput<typeof smartAttributeSchema>;

export const diskSmartSchema = v.object({
  name: v.string(),
  /** The physical disk that was read. The report is invalid once the slot holds another. */
  diskId: v.string(),
  /** The latest result. Both sources report a failing disk and a sleeping one as `unknown`. */
  status: v.picklist(['passed', 'failing', 'unknown']),
  /** The latest result that was not `unknown`. */
  lastKnown: v.nullable(
    v.object({
      status: v.picklist(['passed', 'failing']),
      readAt: v.number(),
      powerOnHours: nullableNumber,
      powerCycleCount: nullableNumber,
      attributes: v.array(smartAttributeSchema),
    }),
  ),
});
export type DiskSmart = v.InferOutput<typeof diskSmartSchema>;

export const agentStatusSchema = v.picklist([
  'ok',
  'unreachable',
  'certificate',
  'bad_token',
  'not_agent',
  'other_server',
]);
export type AgentStatus = v.InferOutput<typeof agentStatusSchema>;
