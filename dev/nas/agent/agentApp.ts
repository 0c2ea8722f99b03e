import express, { type Express, type RequestHandler } from 'express';
import { isDockerRunning, readCached, type Runtime, waitMs } from 'dev/nas/runtime';
import { advanceState } from 'dev/nas/state/advanceState';
import { isArrayStarted } from 'dev/nas/state/array';
import { formatLogTime, readLogLines } from 'dev/nas/state/logs';
import type { AgentCollection } from 'dev/nas/state/types';
import { recordTraffic } from 'dev/nas/traffic';
import { collectRecords, formatTimestamp } from './collections';

const COLLECTIONS: AgentCollection[] = ['system', 'docker', 'vm', 'network', 'disks'];
const DEFAULT_TAIL = 100;
const MAX_TAIL = 5000;

/** The agent starts and stops with the array. */
export function isAgentReachable({ state, flags }: Runtime): boolean {
  return isArrayStarted(state) && !flags.has('agent-off') && !flags.has('unreachable');
}

function acceptRequest(runtime: Runtime): RequestHandler {
  return async (request, _response, next) => {
    if (!isAgentReachable(runtime)) {
      // A keep-alive connection from before the array stopped.
      request.socket.resetAndDestroy();
    } else if (!runtime.flags.has('hanging')) {
      await waitMs(runtime, runtime.state.latencyMs);
      advanceState(runtime.state);
      next();
    }
  };
}

function requireToken({ state }: Runtime): RequestHandler {
  return (request, response, next) => {
    if (
      state.agentToken === null ||
      request.get('authorization') === `Bearer ${state.agentToken}`
    ) {
      next();
    } else {
      response.status(401).json({ error: 'Unauthorized' });
    }
  };
}

function sendLogs(runtime: Runtime): RequestHandler<{ id: string }> {
  const { state } = runtime;
  return (request, response) => {
    const { id } = request.params;
    const timestamp = formatTimestamp(state.advancedAt);
    if (!/^[a-zA-Z0-9][\w.-]*$/.test(id)) {
      response
        .status(400)
        .json({ success: false, message: 'invalid container reference', timestamp });
      return;
    }
    const container = state.containers.find(candidate =>
      [candidate.name, candidate.id, candidate.id.slice(0, 12)].includes(id),
    );
    if (!container || !isDockerRunning(runtime)) {
      response
        .status(500)
        .json({ success: false, message: 'Failed to get container logs', timestamp });
      return;
    }
    const tail = Number(request.query.tail);
    const lines = readLogLines(
      state,
      container,
      tail >= 1 ? Math.min(Math.floor(tail), MAX_TAIL) : DEFAULT_TAIL,
    );
    const hasTimestamps = request.query.timestamps === 'true';
    response.json({
      container_id: container.id.slice(0, 12),
      container_name: container.name,
      logs: lines
        .map(({ time, message }) =>
          hasTimestamps ? `${formatLogTime(time)} ${message}\n` : `${message}\n`,
        )
        .join(''),
      line_count: lines.length,
      timestamp,
    });
  };
}

export function createAgentApp(runtime: Runtime): Express {
  const app = express().disable('etag').disable('x-powered-by');
  app.use(recordTraffic(runtime.traffic, 'agent'), acceptRequest(runtime));
  app.get('/api/v1/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  app.use(requireToken(runtime));
  for (const collection of COLLECTIONS) {
    app.get(`/api/v1/${collection}`, (_request, response) => {
      const maxAgeMs = runtime.state.agentCacheMs[collection];
      response.json(
        readCached(runtime, `agent/${collection}`, maxAgeMs, () =>
          collectRecords(runtime, collection),
        ),
      );
    });
  }
  app.get('/api/v1/docker/:id/logs', sendLogs(runtime));
  app.use((_request, response) => {
    response.status(404).type('text').send('404 page not found\n');
  });
  return app;
}
