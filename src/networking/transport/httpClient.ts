import axios, { type AxiosAdapter } from 'axios';

import type { HeadlessDevice } from 'src/types/device';
import type { HttpFailure, HttpResponse, Network } from 'src/types/network';
import type { Problem } from 'src/types/problem';
import type { Address } from 'src/types/server';
import { SECOND_MS } from 'src/utils/time';

import { ProblemError } from '../errors';

export const READ_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_REPLY_BYTES = 8_000_000;

export type TransportDevice = Pick<HeadlessDevice, 'network' | 'clock'>;

export interface Endpoint extends Address {
  /** Sent with every request to this address. */
  headers: Record<string, string>;
}

export interface RequestOptions {
  timeoutMs?: number;
  /** A value of `Clock.getElapsedMs` by which the request ends, whatever `timeoutMs` allows. */
  deadlineMs?: number;
  signal?: AbortSignal;
  sendOnce?: boolean;
}

interface RequestContent {
  path: string;
  headers?: Record<string, string>;
  /** Sent as JSON in a POST. Without it the request is a GET. */
  body?: object;
}

export type HttpClient = (
  content: RequestContent,
  options: RequestOptions,
) => Promise<HttpResponse>;

function convertFailure({ failure, fingerprint }: HttpFailure, pin: string | null): Problem {
  if (failure !== 'certificate') {
    // Whoever cancels a request also discards its result.
    return { kind: failure === 'cancelled' ? 'unreachable' : failure };
  }
  if (!fingerprint) {
    return { kind: 'certificate', cause: 'tls_handshake' };
  }
  return pin
    ? { kind: 'certificate', cause: 'certificate_changed', fingerprint }
    : { kind: 'certificate', fingerprint };
}

function createAdapter(
  network: Network,
  pin: string | null,
  options: RequestOptions,
): AxiosAdapter {
  return async config => {
    const result = await network.request({
      method: config.method === 'post' ? 'POST' : 'GET',
      url: axios.getUri(config),
      headers: { ...config.headers.toJSON(true) } as Record<string, string>,
      body: config.data ?? '',
      pin,
      timeoutMs: config.timeout ?? READ_TIMEOUT_MS,
      maxBytes: MAX_REPLY_BYTES,
      sendOnce: options.sendOnce ?? false,
      signal: options.signal,
    });
    if ('failure' in result) {
      // Not an AxiosError, whose config would hold the key.
      throw new ProblemError(convertFailure(result, pin));
    }
    const { status, headers, body } = result;
    return { status, statusText: '', headers, data: body, config };
  };
}

/** Resolves for every HTTP status: the API's errors need the body to be told apart. */
export function createHttpClient(device: TransportDevice, endpoint: Endpoint): HttpClient {
  const client = axios.create({
    baseURL: endpoint.baseUrl,
    allowAbsoluteUrls: false,
    headers: endpoint.headers,
    transformResponse: [],
  });

  return async ({ path, headers, body }, options) => {
    const remainingMs = (options.deadlineMs ?? Infinity) - device.clock.getElapsedMs();
    const timeout = Math.floor(Math.min(options.timeoutMs ?? READ_TIMEOUT_MS, remainingMs));
    if (timeout <= 0) {
      throw new ProblemError({ kind: 'timeout' });
    }
    const response = await client.request<string>({
      method: body ? 'post' : 'get',
      url: path,
      headers,
      data: body,
      timeout,
      adapter: createAdapter(device.network, endpoint.pin, options),
    });
    return {
      status: response.status,
      headers: { ...response.headers } as Record<string, string>,
      body: response.data,
    };
  };
}
