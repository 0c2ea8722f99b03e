import type { GenericSchema } from 'valibot';

import type { PartState } from 'src/types/cache';
import { parseOrNull } from 'src/utils/lenientSchemas';

import { ProblemError } from '../errors';
import type { HttpClient, RequestOptions } from '../transport/httpClient';
import { type GraphqlError, type GraphqlReply, parseGraphqlReply } from './graphqlReply';

export interface Operation {
  query: string;
  variables?: Record<string, string>;
}

export type GraphqlClient = (
  operation: Operation,
  options: RequestOptions,
) => Promise<GraphqlReply>;

interface GraphqlClientConfig {
  baseUrl: string;
  /** Null sends no key. */
  apiKey: string | null;
  isConnected: boolean;
}

export function createGraphqlClient(
  sendRequest: HttpClient,
  { baseUrl, apiKey, isConnected }: GraphqlClientConfig,
): GraphqlClient {
  const headers = apiKey ? { 'x-api-key': apiKey } : undefined;
  return async (operation, options) => {
    const response = await sendRequest({ path: '/graphql', headers, body: operation }, options);
    return parseGraphqlReply(response, { baseUrl, hasKey: apiKey !== null, isConnected });
  };
}

const SERVICE_OFF_MESSAGE =
  /Docker socket unavailable|VMs are not available|Failed to get UPS data|Parity history file not found/;

/** The state of the part that `error` took away. */
export function classifyPartError(error: GraphqlError | undefined): PartState {
  if (error?.extensions.code === 'FORBIDDEN') {
    return 'forbidden';
  }
  return error && SERVICE_OFF_MESSAGE.test(error.message) ? 'off' : 'failed';
}

/** For a query that has no useful partial result. */
export function requireData<Data>(schema: GenericSchema<unknown, Data>, reply: GraphqlReply): Data {
  const data = parseOrNull(schema, reply.data);
  if (data === null) {
    const isForbidden = classifyPartError(reply.errors[0]) === 'forbidden';
    throw new ProblemError({ kind: isForbidden ? 'forbidden' : 'bad_reply' });
  }
  return data;
}
