import * as v from 'valibot';

import type { Permissions } from 'src/types/cache';
import type { Reading } from 'src/types/reading';
import type { SystemInfo } from 'src/types/records';
import { listOfValid, nullOnError } from 'src/utils/lenientSchemas';
import { SECOND_MS } from 'src/utils/time';

import { optionalAmount, optionalText, optionalTime } from '../../replyFields';

export const infoReplySchema = v.object({
  time: optionalTime,
  os: nullOnError(v.object({ hostname: optionalText, uptime: optionalTime })),
  cpu: nullOnError(
    v.object({
      manufacturer: optionalText,
      brand: optionalText,
      cores: optionalAmount,
      threads: optionalAmount,
    }),
  ),
  versions: v.object({ core: v.object({ unraid: optionalText, api: optionalText }) }),
});

type InfoReply = v.InferOutput<typeof infoReplySchema>;

function joinCpuModel({ manufacturer, brand }: NonNullable<InfoReply['cpu']>): string | null {
  if (!manufacturer || !brand) {
    return brand ?? manufacturer;
  }
  return brand.startsWith(manufacturer) ? brand : `${manufacturer} ${brand}`;
}

export function convertSystem(info: InfoReply, previous: SystemInfo | null): SystemInfo {
  const { time, os, cpu } = info;
  const { unraid, api } = info.versions.core;
  // `os.uptime` is the boot date, not a duration.
  const bootedAt = os ? os.uptime : (previous?.bootedAt ?? null);
  const hasUptime = time !== null && bootedAt !== null && time >= bootedAt;
  return {
    hostname: (os ?? previous)?.hostname ?? null,
    osVersion: unraid === 'unknown' ? null : unraid,
    apiVersion: api,
    cpuModel: cpu ? joinCpuModel(cpu) : (previous?.cpuModel ?? null),
    cores: (cpu ?? previous)?.cores || null,
    threads: (cpu ?? previous)?.threads || null,
    bootedAt,
    uptimeSec: hasUptime ? Math.floor((time - bootedAt) / SECOND_MS) : null,
  };
}

export const metricsReplySchema = v.pipe(
  v.object({
    cpu: nullOnError(v.object({ percentTotal: optionalAmount })),
    memory: nullOnError(v.object({ total: optionalAmount, available: optionalAmount })),
  }),
  v.check(({ cpu, memory }) => cpu !== null || memory !== null),
);

export function convertMetrics(
  reply: v.InferOutput<typeof metricsReplySchema>,
): Reading['metrics'] {
  const total = reply.memory?.total || null;
  const available = reply.memory?.available ?? null;
  return {
    cpuPct: reply.cpu?.percentTotal ?? null,
    // The API's `used` counts the page cache.
    memUsedB: total !== null && available !== null && available <= total ? total - available : null,
    memTotalB: total,
  };
}

export const meReplySchema = v.object({
  roles: v.array(v.string()),
  permissions: v.nullish(
    listOfValid(v.object({ resource: v.string(), actions: v.array(v.string()) })),
    [],
  ),
});

/** `permissions` lists only the explicit ones, not those that a role grants. */
export function convertPermissions(me: v.InferOutput<typeof meReplySchema>): Permissions {
  const canUpdate = (resource: string) =>
    me.roles.includes('ADMIN') ||
    me.permissions.some(each => each.resource === resource && each.actions.includes('UPDATE_ANY'));
  return { containers: canUpdate('DOCKER'), vms: canUpdate('VMS'), array: canUpdate('ARRAY') };
}
