import * as v from 'valibot';

import type { Capabilities } from 'src/types/cache';
import { nullOnError, parseOrNull } from 'src/utils/lenientSchemas';

import { ProblemError } from '../errors';

const fieldNamesSchema = v.pipe(
  v.object({ fields: v.array(v.object({ name: v.string() })) }),
  v.transform(type => type.fields.map(field => field.name)),
);

const probeSchema = v.object({
  disk: fieldNamesSchema,
  docker: nullOnError(fieldNamesSchema),
  actions: nullOnError(fieldNamesSchema),
  metrics: nullOnError(fieldNamesSchema),
});

/**
 * Returns null for an Unraid API below 4.21. Fields are tested instead of version numbers,
 * because 4.29.0 has features that 4.29.1 dropped again.
 */
export function convertCapabilities(data: unknown): Capabilities | null {
  const types = parseOrNull(probeSchema, data);
  if (!types) {
    throw new ProblemError({ kind: 'not_unraid' });
  }
  if (!types.disk.includes('isSpinning')) {
    return null;
  }
  const hasLogs = types.docker?.includes('logs') ?? false;
  const hasNetwork = types.metrics?.includes('network') ?? false;
  return {
    containerLogs: hasLogs,
    containerUsage: hasLogs,
    containerUpdates: hasLogs,
    containerResume: hasLogs,
    containerRestart: types.actions?.includes('restart') ?? false,
    networkCounters: hasNetwork,
    // Before the release that added network counters, resume restarts a check from 0%.
    parityPause: hasNetwork,
  };
}
