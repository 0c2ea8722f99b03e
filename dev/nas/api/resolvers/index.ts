import { defaultFieldResolver, type GraphQLFieldResolver } from 'graphql';
import type { Runtime } from 'dev/nas/runtime';
import { authenticateKey, authorizeField, type RequestContext } from 'dev/nas/api/access';
import { recordCostlyField } from 'dev/nas/api/costlyFields';
import { resolveArray, resolveArrayMutations } from './array';
import { resolveDocker } from './docker';
import { resolveDockerMutations } from './dockerMutations';
import { resolveInfo } from './info';
import { resolveMetrics } from './metrics';
import { NOTIFICATION_MUTATIONS, resolveNotifications } from './notifications';
import { resolveParityHistory, resolveParityMutations } from './parity';
import { resolvePhysicalDisk, resolvePhysicalDisks } from './physicalDisks';
import { resolveShares } from './shares';
import { resolveUpsDevices } from './ups';
import { resolveVars } from './vars';
import { resolveVmMutations, resolveVms } from './vms';

/** Each resolver declares its own `args`, which the schema has validated. */
type RootResolver = (runtime: Runtime, args: never, context: RequestContext) => unknown;

const ROOT_RESOLVERS: Record<string, Record<string, RootResolver>> = {
  Query: {
    array: resolveArray,
    assignableDisks: () => [],
    disk: resolvePhysicalDisk,
    disks: resolvePhysicalDisks,
    docker: resolveDocker,
    info: resolveInfo,
    me: (_runtime, _args, context) => authenticateKey(context),
    metrics: resolveMetrics,
    notifications: resolveNotifications,
    online: () => true,
    parityHistory: resolveParityHistory,
    shares: resolveShares,
    upsDevices: resolveUpsDevices,
    vars: resolveVars,
    vms: resolveVms,
  },
  Mutation: {
    ...NOTIFICATION_MUTATIONS,
    array: resolveArrayMutations,
    docker: resolveDockerMutations,
    parityCheck: resolveParityMutations,
    vm: resolveVmMutations,
  },
};

export const resolveField: GraphQLFieldResolver<unknown, RequestContext> = (
  source,
  args,
  context,
  info,
) => {
  authorizeField(context, info.parentType.name, info.fieldName);
  recordCostlyField(context, info);
  const resolveRoot = ROOT_RESOLVERS[info.parentType.name]?.[info.fieldName];
  return resolveRoot
    ? resolveRoot(context.runtime, args as never, context)
    : defaultFieldResolver(source, args, context, info);
};
