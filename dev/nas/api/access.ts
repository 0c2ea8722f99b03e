import { STATUS_CODES } from 'node:http';
import { GraphQLError } from 'graphql';
import { ADMIN_KEY, BELFRY_KEY, NO_ARRAY_KEY, SCOPED_KEY, VIEWER_KEY } from 'dev/nas/keys';
import { getSchemaVersion, type Runtime } from 'dev/nas/runtime';

export type RequestContext = {
  runtime: Runtime;
  apiKey: string | undefined;
  /** The costly fields that this request has been recorded for. */
  recordedFields: Set<string>;
};

type Action = 'READ_ANY' | 'UPDATE_ANY';
type Permission = { resource: string; actions: Action[] };
type Account = { name: string; roles: string[]; permissions: Permission[] };

/** The resource that a query or subscription root reads. An unlisted root needs only a key. */
const READ_RESOURCES: Record<string, string> = {
  array: 'ARRAY',
  arraySubscription: 'ARRAY',
  assignableDisks: 'DISK',
  disk: 'DISK',
  disks: 'DISK',
  docker: 'DOCKER',
  dockerContainerStats: 'DOCKER',
  info: 'INFO',
  me: 'ME',
  metrics: 'INFO',
  notificationAdded: 'NOTIFICATIONS',
  notifications: 'NOTIFICATIONS',
  online: 'ONLINE',
  parityHistory: 'ARRAY',
  parityHistorySubscription: 'ARRAY',
  shares: 'SHARE',
  systemMetricsCpu: 'INFO',
  systemMetricsMemory: 'INFO',
  systemMetricsNetwork: 'INFO',
  systemMetricsTemperature: 'INFO',
  vars: 'VARS',
  vms: 'VMS',
};

/** The resource that every field of a type updates. */
const UPDATE_RESOURCES: Record<string, string> = {
  ArrayMutations: 'ARRAY',
  DockerMutations: 'DOCKER',
  ParityCheckMutations: 'ARRAY',
  VmMutations: 'VMS',
};

function grantAction(action: Action, resources: string[]): Permission[] {
  return [...new Set(resources)].map(resource => ({ resource, actions: [action] }));
}

const RESOURCES_WITHOUT_ARRAY = Object.values(READ_RESOURCES).filter(name => name !== 'ARRAY');

const ACCOUNTS = new Map<string, Account>([
  [ADMIN_KEY, { name: 'admin', roles: ['ADMIN'], permissions: [] }],
  [VIEWER_KEY, { name: 'viewer', roles: ['VIEWER'], permissions: [] }],
  [
    SCOPED_KEY,
    { name: 'scoped', roles: [], permissions: grantAction('READ_ANY', ['INFO', 'ARRAY']) },
  ],
  [
    NO_ARRAY_KEY,
    { name: 'no array', roles: [], permissions: grantAction('READ_ANY', RESOURCES_WITHOUT_ARRAY) },
  ],
  [
    BELFRY_KEY,
    {
      name: 'Belfry',
      roles: ['VIEWER'],
      permissions: grantAction('UPDATE_ANY', ['DOCKER', 'VMS', 'ARRAY']),
    },
  ],
]);

const ERROR_CODES = { 400: 'BAD_REQUEST', 401: 'UNAUTHENTICATED', 403: 'FORBIDDEN' };

/** `statusCode` appears only inside the error. The reply's own status stays 200. */
export function createStatusError(
  statusCode: keyof typeof ERROR_CODES,
  message: string,
): GraphQLError {
  const originalError = { message, error: STATUS_CODES[statusCode], statusCode };
  return new GraphQLError(message, {
    extensions: { code: ERROR_CODES[statusCode], originalError },
  });
}

export function authenticateKey({ runtime, apiKey }: RequestContext): Account {
  if (!apiKey) {
    // Without a key, the real API falls through to its cookie authentication.
    throw createStatusError(401, 'Invalid CSRF token');
  }
  if (!/^[\w-]+$/.test(apiKey)) {
    throw createStatusError(401, 'Invalid API key format');
  }
  const account = ACCOUNTS.get(apiKey);
  if (!account || runtime.flags.has('revoked-key')) {
    throw createStatusError(401, 'API key validation failed');
  }
  return account;
}

function requirePermission(context: RequestContext, action: Action, resource?: string): void {
  const { roles, permissions } = authenticateKey(context);
  const isAllowed =
    resource === undefined ||
    roles.includes('ADMIN') ||
    (action === 'READ_ANY' && roles.includes('VIEWER')) ||
    permissions.some(granted => granted.resource === resource && granted.actions.includes(action));
  if (!isAllowed) {
    throw createStatusError(403, 'Forbidden resource');
  }
}

export function authorizeField(context: RequestContext, typeName: string, fieldName: string): void {
  if (fieldName === 'upsDevices' && getSchemaVersion(context.runtime) === '4.37.19') {
    requirePermission(context, 'READ_ANY', 'CONFIG');
  } else if (typeName === 'Query' || typeName === 'Subscription') {
    requirePermission(context, 'READ_ANY', READ_RESOURCES[fieldName]);
  } else if (typeName === 'Mutation' || typeName in UPDATE_RESOURCES) {
    requirePermission(context, 'UPDATE_ANY', UPDATE_RESOURCES[typeName]);
  }
}
