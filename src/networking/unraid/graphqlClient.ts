import type { HttpClient, RequestOptions } from '../transport/httpClient';
import { type GraphqlReply, parseGraphqlReply } from './graphqlReply';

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
