import { getProblem, ProblemError, SchemaChangedError } from 'src/networking/errors';
import type { ReadRequest } from 'src/networking/serverConnection';
import type { Endpoint, RequestOptions } from 'src/networking/transport/httpClient';
import { connectToUnraid } from 'src/networking/unraid/connect';
import type { Route } from 'src/types/cache';
import type { HeadlessDevice } from 'src/types/device';
import type { Problem } from 'src/types/problem';
import type { Reading } from 'src/types/reading';
import type { Address, ProxyHeader, Server } from 'src/types/server';
import { isHttpsUrl } from 'src/utils/hosts';
import { SECOND_MS } from 'src/utils/time';

import { readCredentials } from './credentials';
import { suggestsOtherNetwork } from './problems';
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

async function readOverNewConnection(
  { device, server, request, options }: RoutedRead,
  route: Route,
  timeoutMs?: number,
): Promise<RoutedResult> {
  const address = (route === 'away' && server.away) || server;
  try {
    const { apiKey, agentToken, proxyHeaders } = await readCredentials(device.secrets, server.id);
    if (apiKey === null) {
      throw new ProblemError({ kind: 'bad_key', cause: 'key_missing' });
    }
    const endpoint = buildEndpoint(address, proxyHeaders);
    const requestOptions = { ...options, timeoutMs };
    const api = await connectToUnraid(device, endpoint, apiKey, requestOptions);
    const reading = await api.readRecords(request, requestOptions);
    const homeTriedAtMs = device.clock.getElapsedMs();
    const connection = { api, route, agentToken, homeTriedAtMs };
    return { route, connection, reading, problem: null };
  } catch (error) {
    return convertError(route, error);
  }
}

async function readOverOpenConnection(
  read: RoutedRead,
  connection: RoutedConnection,
  timeoutMs?: number,
): Promise<RoutedResult> {
  const { route, api } = connection;
  try {
    const reading = await api.readRecords(read.request, { ...read.options, timeoutMs });
    return { route, connection, reading, problem: null };
  } catch (error) {
    // After a change of network, a 401 may be another device's. Only the probe can tell.
    const needsProbe = error instanceof SchemaChangedError || getProblem(error).kind === 'bad_key';
    return needsProbe ? readOverNewConnection(read, route, timeoutMs) : convertError(route, error);
  }
}

/** Reads at home if it answers, else at the away address. `connection` serves its own route. */
export async function readServer(
  read: RoutedRead,
  connection: RoutedConnection | null,
): Promise<RoutedResult> {
  const readOverRoute = (route: Route, timeoutMs?: number) =>
    connection?.route === route
      ? readOverOpenConnection(read, connection, timeoutMs)
      : readOverNewConnection(read, route, timeoutMs);
  if (!read.server.away) {
    return readOverRoute('home');
  }

  const nowMs = read.device.clock.getElapsedMs();
  const isHomeDue =
    connection?.route !== 'away' || nowMs - connection.homeTriedAtMs >= HOME_RETRY_INTERVAL_MS;
  let home = isHomeDue ? await readOverRoute('home', FAILOVER_TIMEOUT_MS) : null;
  if (home && !home.problem) {
    return home;
  }
  if (home && connection) {
    connection.homeTriedAtMs = nowMs;
  }

  const away = await readOverRoute('away');
  if (!away.problem) {
    return away;
  }
  if (!home || home.problem.kind === 'timeout') {
    // Home may only be slow, so it gets the full timeout before the server counts as offline.
    home = await readOverNewConnection(read, 'home');
  }
  return home.problem && suggestsOtherNetwork(home.problem) ? away : home;
}
