import express, { type Express } from 'express';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';

import { type Nas, SCENARIO_DESCRIPTIONS, SCENARIO_NAMES } from 'dev/nas';

import { createSeed, type Seed } from '../seed';
import { isFromOwnPage } from './sameOrigin';
import { createSeedServer } from './seedServer';

const RECENT_TRAFFIC_COUNT = 6;

function describeServer(nas: Nas) {
  const enabledScenarios = nas.getScenarios();
  return {
    hostname: nas.state.hostname,
    apiVersion: nas.state.apiVersion,
    urls: [nas.httpUrl, nas.httpsUrl, nas.agentUrl].filter(url => url !== null),
    scenarios: SCENARIO_NAMES.map(name => ({
      name,
      description: SCENARIO_DESCRIPTIONS[name],
      isEnabled: enabledScenarios.includes(name),
    })),
    requestCount: nas.traffic.length,
    byteCount: nas.traffic.reduce((sum, entry) => sum + entry.bytes, 0),
    diskWakingCount: nas.diskWakingQueries.length,
    recentTraffic: nas.traffic
      .slice(-RECENT_TRAFFIC_COUNT)
      .reverse()
      .map(({ time, channel, operationName, path, status, bytes }) => ({
        time,
        channel,
        operation: operationName ?? path,
        status,
        bytes,
      })),
  };
}

const scenarioChangeSchema = v.object({
  serverIndex: v.number(),
  name: v.picklist(SCENARIO_NAMES),
  isEnabled: v.boolean(),
});

export type ScenarioChange = v.InferOutput<typeof scenarioChangeSchema>;
export type StandInStatus = ReturnType<typeof describeServer>;
export type DevStatus = { seed: Seed; servers: StandInStatus[] };

/** Lets the dev page read and change the stand-in servers. Other paths go to the next middleware. */
export function createDevApi(servers: Nas[]): Express {
  // The stand-ins start from their initial state, so each run also reinstalls the dev page's app.
  const seed = createSeed({
    id: randomUUID(),
    servers: servers.map(nas => createSeedServer({ nas })),
  });

  return express()
    .use('/dev-api', (request, response, next) =>
      isFromOwnPage(request) ? next() : response.sendStatus(403),
    )
    .get('/dev-api/status', (_request, response) => {
      response.json({ seed, servers: servers.map(describeServer) } satisfies DevStatus);
    })
    .post('/dev-api/scenario', express.json(), (request, response) => {
      const change = v.safeParse(scenarioChangeSchema, request.body);
      const nas = change.success && servers[change.output.serverIndex];
      if (!nas) {
        response.status(400).send('Expected a known serverIndex and name, and a boolean isEnabled');
        return;
      }
      nas.setScenario(change.output.name, change.output.isEnabled);
      response.sendStatus(204);
    });
}
