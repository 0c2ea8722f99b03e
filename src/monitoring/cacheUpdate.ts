import type { ConnectionStatus, PartName, PartState, ServerCache } from 'src/types/cache';
import type { Problem } from 'src/types/problem';

import type { RoutedResult } from './routing';
import { appendSample, type SampleRates } from './samples';
import { recordTemperatures } from './temperatureHistory';

const UNKNOWN_METRICS = { cpuPct: null, memUsedB: null, memTotalB: null };

function getFailureStatus(problem: Problem): ConnectionStatus['status'] {
  if (problem.cause === 'key_unreadable') {
    // The check was skipped, so nothing is known of the server or the key.
    return 'unknown';
  }
  return problem.kind === 'bad_key' ? 'auth_failed' : 'offline';
}

/** A part that did not answer keeps the time of its cached records. */
export function updatePartStatuses(
  parts: ServerCache['parts'],
  partStates: Partial<Record<PartName, PartState>>,
  now: number,
): ServerCache['parts'] {
  const updatedParts = { ...parts };
  for (const name of Object.keys(partStates) as PartName[]) {
    const state = partStates[name];
    if (state) {
      updatedParts[name] = { state, fetchedAt: state === 'ok' ? now : parts[name].fetchedAt };
    }
  }
  return updatedParts;
}

export function buildCachePatch(
  cache: ServerCache,
  { route, connection, reading, problem }: RoutedResult,
  rates: SampleRates,
  now: number,
): Partial<ServerCache> {
  if (problem) {
    return {
      connection: { ...cache.connection, status: getFailureStatus(problem), problem, route },
    };
  }
  const { system, permissions, metrics, array, disks, containers, vms, noticesRevision } = reading;
  return {
    connection: { status: 'online', lastSeenAt: now, problem: null, route },
    parts: updatePartStatuses(cache.parts, reading.partStates, now),
    capabilities: connection.api.capabilities,
    samples: appendSample(cache.samples, { ts: now, ...(metrics ?? UNKNOWN_METRICS), ...rates }),
    temperatures: disks && recordTemperatures(cache.temperatures, disks, now),
    system,
    permissions,
    array,
    disks,
    containers,
    vms,
    noticesRevision,
  };
}
