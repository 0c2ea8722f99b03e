import type { ServerCache } from 'src/types/cache';
import type { Reading } from 'src/types/reading';
import { hasDiskFailed, isArrayStarted } from 'src/utils/health';

import type { ReadRequest } from '../serverConnection';
import type { ApiProfile, QueryPlan } from './checkQuery';
import { getNoticesRevision } from './convert/notices';
import type { RootResults } from './queryRoots';

export type Tier = 'fast' | 'slow' | 'all';

/** On API 4.30, `vars` wakes sleeping disks. Until the version rules that out, it is not asked. */
function planArrayCounters({ capabilities, apiVersion }: ApiProfile): QueryPlan {
  const isBetween430And434 = capabilities.containerLogs && !capabilities.networkCounters;
  if (!isBetween430And434 || /^4\.(29|3[1-4])\./.test(apiVersion ?? '')) {
    return { vars: 'full' };
  }
  return apiVersion === null ? {} : { parityHistory: 'full' };
}

function planTier(tier: Tier, cache: ServerCache, api: ApiProfile): QueryPlan {
  // File systems mount some seconds after the array reports that it has started.
  const isMounting = isArrayStarted(cache.array) && cache.array?.volumes.length === 0;
  const fastPlan: QueryPlan = {
    metrics: 'full',
    array: isMounting ? 'usage' : 'state',
    docker: 'state',
    vms: 'state',
  };
  const slowPlan: QueryPlan = {
    ...fastPlan,
    ...planArrayCounters(api),
    info: api.apiVersion === null ? 'full' : 'uptime',
    array: 'usage',
    notifications: cache.noticesRevision === null ? 'list' : 'revision',
  };
  const fullPlan: QueryPlan = {
    ...slowPlan,
    info: 'full',
    me: 'full',
    array: 'inventory',
    docker: 'inventory',
    vms: 'inventory',
  };
  return { fast: fastPlan, slow: slowPlan, all: fullPlan }[tier];
}

/** The first, and usually the only, request of a read. */
export function planRequest(
  { scope, cache }: ReadRequest,
  tier: Tier,
  api: ApiProfile,
  hasCurrentLinks: boolean,
): QueryPlan {
  const plan = planTier(tier, cache, api);
  switch (scope) {
    case 'routine':
      return plan;
    case 'ids':
      return { ...plan, docker: 'inventory', vms: 'inventory' };
    case 'containers':
      return { ...plan, docker: hasCurrentLinks ? 'inventory' : 'links' };
    case 'full':
      return { ...plan, docker: 'links', notifications: 'list' };
  }
}

function hasArrayChanged({ array, disks }: Reading, cache: ServerCache): boolean {
  if (!array || !disks) {
    return false;
  }
  return (
    array.state !== cache.array?.state ||
    array.parityStatus !== cache.array.parityStatus ||
    disks.filter(hasDiskFailed).length !== cache.disks.filter(hasDiskFailed).length ||
    hasNewRecord(disks)
  );
}

/** A record that was never read at the inventory level has no id yet. */
function hasNewRecord(records: { id: string }[] | undefined): boolean {
  return records?.some(record => record.id === '') ?? false;
}

/** The details that the first reply showed to be out of date. Usually empty. */
export function planFollowUp(
  { scope, cache }: ReadRequest,
  { data, levels, states }: RootResults,
  reading: Reading,
  api: ApiProfile,
): QueryPlan {
  const plan: QueryPlan = {};
  if (levels.array !== 'inventory' && hasArrayChanged(reading, cache)) {
    plan.array = 'inventory';
  }
  const hasAskedCounters = states.vars !== undefined || states.parityHistory !== undefined;
  if ((plan.array ?? levels.array) === 'inventory' && !hasAskedCounters) {
    Object.assign(plan, planArrayCounters(api));
  }

  if (scope === 'containers' && reading.containers?.some(each => each.ports === null)) {
    plan.docker = 'links';
  } else if (hasNewRecord(reading.containers)) {
    plan.docker = 'inventory';
  }
  if (hasNewRecord(reading.vms)) {
    plan.vms = 'inventory';
  }

  const revision = data.notifications && getNoticesRevision(data.notifications);
  if (levels.notifications === 'revision' && revision !== cache.noticesRevision) {
    plan.notifications = 'list';
  }
  return plan;
}
