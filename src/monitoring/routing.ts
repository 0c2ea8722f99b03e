import { getProblem, ProblemError, SchemaChangedError } from 'src/networking/errors';
import type { ReadRequest } from 'src/networking/serverConnection';
import type { Endpoint, RequestOptions } from 'src/networking/transport/httpClient';
import { connectToUnraid } from 'src/networking/unraid/connect';
import type { Route } from 'src/types/cache';
import type { HeadlessDevice } from 'src/types/device';
import type { Problem } from 'src/types/problem';
import type { Reading } from 'src/types/reading';
import type { Address, Credentials, ProxyHeader, Server } from 'src/types/server';
import { isHttpsUrl } from 'src/utils/hosts';
import { SECOND_MS } from 'src/utils/time';

import { readCredentials } from './credentials';
import type { RoutedConnection } from './session';

/** Leaves time for the first request to the away address to go out within 2 s. */
export const FAILOVER_TIMEOUT_MS = 1500;
const HOME_RETRY_INTERVAL_MS = 30 * SECOND_MS;

interface RoutedRead {
  device: HeadlessDevice;
  server: Server;
  request: ReadRequest;
  options: RequestOptions;
}

export type RoutedResult = { route: Route } & (
  | { connection: RoutedConnection; reading: Reading; problem: null }
  | { connection: null; reading: null; problem: Problem }
);

export function buildEndpoint({ baseUrl, pin }: Address, proxyHeaders: ProxyHeader[]): Endpoint {
  const ownHeaders = proxyHeaders.filter(each => each.baseUrl === baseUrl && isHttpsUrl(baseUrl));
  const headers = Object.fromEntries(ownHeaders.map(({ name, value }) => [name, value]));
  return { baseUrl, pin, headers };
}

function convertError(route: Route, error: unknown): RoutedResult {
  return { route, connection: null, reading: null, problem: getProblem(error) };
}

async function connectAndRead(
  { device, server, request, options }: RoutedRead,
  credentials: Credentials,
  route: Route,
  probeTimeoutMs?: number,
): Promise<RoutedResult> {
  const address = (route === 'away' && server.away) || server;
  try {
    const endpoint = buildEndpoint(address, credentials.proxyHeaders);
    const probeOptions = { ...options, timeoutMs: probeTimeoutMs };
    const api = await connectToUnraid(device, endpoint, credentials.apiKey, probeOptions);
    const reading = await api.read(request, options);
    const homeTriedAtMs = device.clock.getElapsedMs();
    const connection = { api, route, agentToken: credentials.agentToken, homeTriedAtMs };
    return { route, connection, reading, problem: null };
  } catch (error) {
    return convertError(route, error);
  }
}

/** Whether `problem` is what the home address gives on somebody else's network. */
function suggestsOtherNetwork({ kind }: Problem): boolean {
  return kind === 'unreachable' || kind === 'timeout' || kind === 'not_unraid';
}

async function readOverNewConnection(read: RoutedRead, knownHomeResult?: RoutedResult) {
  const { apiKey, ...otherSecrets } = await readCredentials(read.device.secrets, read.server.id);
  if (apiKey === null) {
    throw new ProblemError({ kind: 'bad_key', cause: 'key_missing' });
  }
  const credentials = { apiKey, ...otherSecrets };
  if (!read.server.away) {
    return connectAndRead(read, credentials, 'home');
  }

  let home =
    knownHomeResult ?? (await connectAndRead(read, credentials, 'home', FAILOVER_TIMEOUT_MS));
  if (!home.problem) {
    return home;
  }
  const away = await connectAndRead(read, credentials, 'away');
  if (!away.problem) {
    return away;
  }
  if (home.problem.kind === 'timeout') {
    // Home may only be slow, so it gets the full timeout before the server counts as offline.
    home = await connectAndRead(read, credentials, 'home');
  }
  return home.problem && suggestsOtherNetwork(home.problem) ? away : home;
}

async function readOverOpenConnection(read: RoutedRead, connection: RoutedConnection) {
  const { route } = connection;
  const canFailOver = route === 'home' && read.server.away !== null;
  try {
    const timeoutMs = canFailOver ? FAILOVER_TIMEOUT_MS : undefined;
    const reading = await connection.api.read(read.request, { ...read.options, timeoutMs });
    return { route, connection, reading, problem: null };
  } catch (error) {
    if (error instanceof SchemaChangedError) {
      return readOverNewConnection(read);
    }
    const failure = convertError(route, error);
    return canFailOver ? readOverNewConnection(read, failure) : failure;
  }
}

/** Reads over `connection`, or over a new one: at home if it answers, else at the away address. */
export async function readServer(
  read: RoutedRead,
  connection: RoutedConnection | null,
): Promise<RoutedResult> {
  const isHomeRetryDue =
    connection?.route === 'away' &&
    read.device.clock.getElapsedMs() - connection.homeTriedAtMs >= HOME_RETRY_INTERVAL_MS;
  try {
    return connection && !isHomeRetryDue
      ? await readOverOpenConnection(read, connection)
      : await readOverNewConnection(read);
  } catch (error) {
    return convertError('home', error);
  }
}
