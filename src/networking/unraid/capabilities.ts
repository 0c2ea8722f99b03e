import * as v from 'valibot';

import type { Capabilities } from 'src/types/cache';
import { nullOnError, parseOrNull } from 'src/utils/lenientSchemas';

import { ProblemError } from '../errors';
import type { GraphqlReply } from './graphqlReply';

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

function deriveCapabilities(
  fields: Record<'hasLogs' | 'hasNetwork' | 'hasRestart', boolean>,
): Capabilities {
  return {
    containerLogs: fields.hasLogs,
    containerUsage: fields.hasLogs,
    containerUpdates: fields.hasLogs,
    containerResume: fields.hasLogs,
    containerRestart: fields.hasRestart,
    networkCounters: fields.hasNetwork,
    // Before the release that added network counters, resume restarts a check from 0%.
    parityPause: fields.hasNetwork,
  };
}

/**
 * Returns null for an Unraid API below 4.21. Fields are tested instead of version numbers,
 * because 4.29.0 has features that 4.29.1 dropped again.
 */
export function convertCapabilities({ data, errors }: GraphqlReply): Capabilities | null {
  // From 4.37.8 the API refuses `__type`, with an error code that is its own and not Apollo's.
  if (errors.some(error => error.extensions.code === 'INTROSPECTION_DISABLED')) {
    return deriveCapabilities({ hasLogs: true, hasNetwork: true, hasRestart: true });
  }
  const types = parseOrNull(probeSchema, data);
  if (!types) {
    throw new ProblemError({ kind: 'not_unraid' });
  }
  if (!types.disk.includes('isSpinning')) {
    return null;
  }
  return deriveCapabilities({
    hasLogs: types.docker?.includes('logs') ?? false,
    hasNetwork: types.metrics?.includes('network') ?? false,
    hasRestart: types.actions?.includes('restart') ?? false,
  });
}
