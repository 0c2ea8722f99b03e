import * as v from 'valibot';

import type { Problem } from 'src/types/problem';
import { isHttpsUrl } from 'src/utils/hosts';
import { parseOrNull } from 'src/utils/lenientSchemas';
import { MINUTE_MS } from 'src/utils/time';
import { isVersionBelow, MINIMUM_OS_VERSION } from 'src/utils/version';

import { ProblemError } from '../errors';
import { requiredText } from '../replyFields';
import type { ServerConnection } from '../serverConnection';
import {
  createHttpClient,
  type Endpoint,
  type RequestOptions,
  type TransportDevice,
} from '../transport/httpClient';
import { convertCapabilities } from './capabilities';
import { convertLogs, logsReplySchema } from './convert/logs';
import { convertNetworkCounters, networkReplySchema } from './convert/network';
import { convertOnDemandPart } from './convert/onDemandParts';
import { filterSmartPasses, smartReplySchema } from './convert/smart';
import { createGraphqlClient, type GraphqlClient } from './graphqlClient';
import { buildMutation, convertMutationReply } from './mutations';
import { OPERATIONS } from './operations';
import { requireData } from './partErrors';
import { ServerReader } from './ServerReader';
import { subscribeToUsage } from './usageSubscription';

/** Unraid's nginx ends a request after this long. */
const LONG_REQUEST_OPTIONS: RequestOptions = { timeoutMs: MINUTE_MS, sendOnce: true };

const oldVersionSchema = v.object({ vars: v.object({ version: requiredText }) });

/** Tells an OS that is too old from a supported OS whose API is too old. */
async function describeOldApi(
  sendOperation: GraphqlClient,
  options: RequestOptions,
): Promise<Problem> {
  const reply = await sendOperation({ query: OPERATIONS.oldVersion }, options).catch(() => null);
  const version = parseOrNull(oldVersionSchema, reply?.data)?.vars.version ?? null;
  return version && isVersionBelow(version, MINIMUM_OS_VERSION)
    ? { kind: 'too_old', cause: 'os_too_old', version }
    : { kind: 'too_old' };
}

/** Sends the capability probe. Over plain http, the key follows only once an Unraid API answered. */
export async function connectToUnraid(
  device: TransportDevice,
  endpoint: Endpoint,
  apiKey: string,
  probeOptions: RequestOptions,
): Promise<ServerConnection> {
  const { baseUrl } = endpoint;
  const httpClient = createHttpClient(device, endpoint);
  const sendProbe = createGraphqlClient(httpClient, {
    baseUrl,
    apiKey: isHttpsUrl(baseUrl) ? apiKey : null,
    isConnected: false,
  });
  const probeReply = await sendProbe({ query: OPERATIONS.probe }, probeOptions);
  const capabilities = convertCapabilities(probeReply);

  const sendOperation = createGraphqlClient(httpClient, { baseUrl, apiKey, isConnected: true });
  if (!capabilities) {
    throw new ProblemError(await describeOldApi(sendOperation, probeOptions));
  }
  const reader = new ServerReader(
    sendOperation,
    device.clock,
    new URL(baseUrl).hostname,
    capabilities,
  );

  return {
    capabilities,
    readRecords: (request, options) => reader.readRecords(request, options),

    async readPart(part, cache, options) {
      return convertOnDemandPart(
        part,
        await sendOperation({ query: OPERATIONS[part] }, options),
        cache,
      );
    },

    async readNetworkCounters(options) {
      const reply = await sendOperation({ query: OPERATIONS.network }, options);
      return convertNetworkCounters(requireData(networkReplySchema, reply));
    },

    async readLogs(id, options) {
      const reply = await sendOperation({ query: OPERATIONS.logs, variables: { id } }, options);
      return convertLogs(requireData(logsReplySchema, reply));
    },

    async readSmartPasses(disks) {
      const reply = await sendOperation({ query: OPERATIONS.smart }, LONG_REQUEST_OPTIONS);
      return filterSmartPasses(requireData(smartReplySchema, reply), disks);
    },

    async sendAction(action, cache) {
      const mutation = buildMutation(action, cache, capabilities);
      if (!mutation) {
        return { kind: 'not_found' };
      }
      return convertMutationReply(await sendOperation(mutation, LONG_REQUEST_OPTIONS), apiKey);
    },

    subscribeToUsage: listener => subscribeToUsage(device.network, endpoint, apiKey, listener),
  };
}
