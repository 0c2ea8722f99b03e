import * as v from 'valibot';

import type { DiskSmart, SmartAttribute, VmResources } from 'src/types/agentRecords';
import type { ContainerUsage, CounterReading } from 'src/types/records';
import { listOfValid, nullOnError } from 'src/utils/lenientSchemas';

import {
  optionalAmount,
  optionalText,
  requiredAmount,
  requiredText,
  requiredTime,
} from '../replyFields';

// The agent writes 0 or an empty string for most values that it does not know.

export const agentSystemSchema = v.pipe(
  v.object({ agent_version: v.string(), hostname: optionalText, cpu_temp_celsius: optionalAmount }),
  v.transform(system => ({
    // `unknown` until the agent's first collection.
    hostname: system.hostname === 'unknown' ? null : system.hostname,
    cpuTempC: system.cpu_temp_celsius || null,
  })),
);

export const agentNetworkSchema = listOfValid(
  v.pipe(
    v.object({
      // Bonds, bridges and veths repeat the traffic of the physical interfaces.
      name: v.pipe(v.string(), v.regex(/^(eth|wlan)\d+$/)),
      timestamp: requiredTime,
      bytes_received: requiredAmount,
      bytes_sent: requiredAmount,
    }),
    v.transform((reply): CounterReading => ({
      name: reply.name,
      ts: reply.timestamp,
      inBytes: reply.bytes_received,
      outBytes: reply.bytes_sent,
    })),
  ),
);

export const agentContainersSchema = listOfValid(
  v.pipe(
    v.object({
      name: requiredText,
      state: v.literal('running'),
      cpu_percent: optionalAmount,
      memory_usage_bytes: optionalAmount,
    }),
    v.transform((reply): ContainerUsage => ({
      name: reply.name,
      cpuPct: reply.cpu_percent,
      memB: reply.memory_usage_bytes || null,
    })),
  ),
);

const vmReplySchema = v.object({
  id: optionalText,
  name: requiredText,
  state: optionalText,
  cpu_count: optionalAmount,
  memory_allocated_bytes: optionalAmount,
  memory_used_bytes: optionalAmount,
  guest_cpu_percent: optionalAmount,
  network_rx_bytes: optionalAmount,
  network_tx_bytes: optionalAmount,
  disk_path: optionalText,
  disk_size_bytes: optionalAmount,
});

function convertVm(reply: v.InferOutput<typeof vmReplySchema>) {
  const isRunning = reply.state === 'running';
  const resources: VmResources = {
    name: reply.name,
    vcpus: reply.cpu_count || null,
    memB: reply.memory_allocated_bytes || null,
    assignedMemB: isRunning || reply.state === 'paused' ? reply.memory_used_bytes || null : null,
    cpuPct: isRunning ? reply.guest_cpu_percent : null,
    disks: reply.disk_path
      ? [{ path: reply.disk_path, sizeB: reply.disk_size_bytes || null }]
      : null,
    netRxB: isRunning ? reply.network_rx_bytes || null : null,
    netTxB: isRunning ? reply.network_tx_bytes || null : null,
  };
  return { uuidDigits: reply.id, resources };
}

export const agentVmsSchema = listOfValid(v.pipe(vmReplySchema, v.transform(convertVm)));

const attributeSchema = v.object({
  name: requiredText,
  value: optionalAmount,
  worst: optionalAmount,
  threshold: optionalAmount,
  raw_value: optionalText,
  when_failed: optionalText,
});

const attributeEntriesSchema = v.pipe(
  v.record(v.string(), v.unknown()),
  v.transform((attributesById): unknown => Object.entries(attributesById)),
  listOfValid(v.tuple([v.pipe(v.string(), v.regex(/^\d{1,3}$/)), attributeSchema])),
);

const diskReplySchema = v.object({
  // Empty slots have no id and no device.
  id: requiredText,
  device: requiredText,
  name: optionalText,
  role: v.pipe(
    optionalText,
    v.check(role => role !== 'docker_vdisk' && role !== 'log'),
  ),
  timestamp: requiredTime,
  // Absent when 0.
  read_bytes: v.optional(requiredAmount, 0),
  write_bytes: v.optional(requiredAmount, 0),
  smart_status: optionalText,
  smart_attributes: nullOnError(attributeEntriesSchema),
  power_on_hours: optionalAmount,
  power_cycle_count: optionalAmount,
});

type DiskReply = v.InferOutput<typeof diskReplySchema>;

function convertAttributes(attributes: DiskReply['smart_attributes']): SmartAttribute[] {
  return (attributes ?? []).map(([id, attribute]) => ({
    id: Number(id),
    name: attribute.name,
    value: attribute.value,
    worst: attribute.worst,
    threshold: attribute.threshold,
    rawValue: attribute.raw_value,
    hasFailed: attribute.when_failed !== null && attribute.when_failed !== '-',
  }));
}

/** Null for `UNKNOWN`, which the agent reports for a failing disk as for a sleeping one. */
function convertSmart(reply: DiskReply): DiskSmart['lastKnown'] {
  if (reply.smart_status === null || reply.smart_status === 'UNKNOWN') {
    return null;
  }
  return {
    status: reply.smart_status === 'PASSED' ? 'passed' : 'failing',
    readAt: reply.timestamp,
    powerOnHours: reply.power_on_hours || null,
    powerCycleCount: reply.power_cycle_count || null,
    attributes: convertAttributes(reply.smart_attributes),
  };
}

function convertDisk(reply: DiskReply) {
  const counters: CounterReading = {
    name: reply.id,
    ts: reply.timestamp,
    inBytes: reply.read_bytes,
    outBytes: reply.write_bytes,
  };
  return { diskId: reply.id, name: reply.name, counters, smart: convertSmart(reply) };
}

export const agentDisksSchema = listOfValid(v.pipe(diskReplySchema, v.transform(convertDisk)));
