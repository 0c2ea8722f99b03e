import { EMPTY_CACHE, type ServerCache } from 'src/types/cache';
import type { Reading } from 'src/types/reading';

import type { RootResults } from '../queryRoots';
import { convertArray } from './array';
import { convertContainers } from './containers';
import { convertDisks } from './disks';
import { convertNotices, getNoticesRevision } from './notices';
import { convertMetrics, convertPermissions, convertSystem } from './system';
import { convertVms } from './vms';

interface ConversionContext {
  cache: ServerCache;
  linkHost: string;
  isFirstRead: boolean;
}

export function convertReading(
  { data, levels, states }: RootResults,
  { cache, linkHost, isFirstRead }: ConversionContext,
): Reading {
  const { info, me, metrics, array, vars, parityHistory, docker, vms, notifications } = data;
  const reading: Reading = {
    partStates: {
      system: states.info,
      metrics: states.metrics,
      array: states.array,
      containers: states.docker,
      vms: states.vms,
    },
    system: info && convertSystem(info, cache.system),
    permissions: me && convertPermissions(me),
    metrics: metrics && convertMetrics(metrics),
    containers: docker && convertContainers(docker.containers, cache.containers, linkHost),
    vms: vms && convertVms(vms.domains, cache.vms),
  };
  if (states.me === 'forbidden') {
    // Forgets learned refusals, which would disable an action for good after its right was granted.
    reading.permissions = EMPTY_CACHE.permissions;
  }
  if (array) {
    const disks = convertDisks(array, cache.disks);
    const previous = cache.array;
    reading.disks = disks;
    reading.array = convertArray({ array, vars, parityHistory, disks, previous, isFirstRead });
  }
  if (notifications && levels.notifications === 'list') {
    reading.notices = convertNotices(notifications);
    reading.noticesRevision = getNoticesRevision(notifications);
  }
  return reading;
}
