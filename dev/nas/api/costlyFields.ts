import { type GraphQLResolveInfo, print } from 'graphql';
import type { RequestContext } from './access';

const DISK_WAKING_FIELDS = new Set([
  'Query.disks',
  'Query.disk',
  'Query.assignableDisks',
  'Metrics.temperature',
  'Subscription.systemMetricsTemperature',
]);

/** Fields that are too slow for a real server, or that overflow there. */
const FORBIDDEN_FIELDS = new Set([
  'DockerContainer.sizeRootFs',
  'DockerContainer.sizeRw',
  'DockerContainer.sizeLog',
  'DockerContainer.webUiUrl',
  'DockerContainer.templatePorts',
  'DockerContainer.projectUrl',
  'CoreVersions.kernel',
  'InfoVersions.packages',
  'Vars.mdResync',
  'Vars.mdResyncSize',
]);

/** Records, once per request, a field that a client must never poll, and wakes disks as it would. */
export function recordCostlyField(
  { runtime, recordedFields }: RequestContext,
  info: GraphQLResolveInfo,
): void {
  const field = `${info.parentType.name}.${info.fieldName}`;
  const wakesDisks = DISK_WAKING_FIELDS.has(field);
  if (!(wakesDisks || FORBIDDEN_FIELDS.has(field)) || recordedFields.has(field)) {
    return;
  }
  recordedFields.add(field);
  const queries = wakesDisks ? runtime.diskWakingQueries : runtime.forbiddenQueries;
  queries.push({
    time: Date.now(),
    field,
    operationName: info.operation.name?.value ?? null,
    query: print(info.operation),
  });
  if (wakesDisks) {
    for (const disk of runtime.state.disks) {
      disk.isSpinning = true;
    }
  }
}
