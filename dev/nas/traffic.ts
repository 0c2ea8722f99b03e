import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import express, { type RequestHandler } from 'express';
import * as v from 'valibot';

type Channel = 'http' | 'https' | 'ws' | 'wss' | 'agent';

/** One HTTP request, WebSocket handshake or WebSocket message from a client. */
export type TrafficEntry = {
  time: number;
  channel: Channel;
  /** The HTTP method, or `MESSAGE` for a WebSocket message. */
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
  operationName: string | null;
  /** Empty when the body holds no GraphQL operation. */
  query: string;
  /** Null while the request is unanswered, and for a WebSocket message. */
  status: number | null;
  /** Request body plus response body. A `subscribe` message includes its results so far. */
  bytes: number;
};

const OperationSchema = v.object({ query: v.string(), operationName: v.nullish(v.string()) });
const SubscribeMessageSchema = v.object({ payload: OperationSchema });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function readOperation(body: string): Pick<TrafficEntry, 'operationName' | 'query'> {
  const message = parseJson(body);
  const operation = v.is(SubscribeMessageSchema, message) ? message.payload : message;
  if (!v.is(OperationSchema, operation)) {
    return { operationName: null, query: '' };
  }
  const declaredName = /\b(?:query|mutation|subscription)\s+(\w+)/.exec(operation.query)?.[1];
  return { operationName: operation.operationName ?? declaredName ?? null, query: operation.query };
}

export function createTrafficEntry(
  channel: Channel,
  request: IncomingMessage,
  body = '',
): TrafficEntry {
  return {
    time: Date.now(),
    channel,
    method: request.method ?? '',
    path: request.url ?? '',
    headers: request.headers,
    body,
    ...readOperation(body),
    status: null,
    bytes: Buffer.byteLength(body),
  };
}

/** Records each request as `response.locals.trafficEntry` and parses its JSON body. */
export function recordTraffic(traffic: TrafficEntry[], channel: Channel): RequestHandler[] {
  const recordRequest: RequestHandler = (request, response, next) => {
    const entry = createTrafficEntry(channel, request, request.body);
    traffic.push(entry);
    request.body = parseJson(entry.body) ?? {};
    response.locals.trafficEntry = entry;
    response.on('finish', () => {
      entry.status = response.statusCode;
      entry.bytes += Number(response.getHeader('content-length') ?? 0);
    });
    next();
  };
  return [express.text({ type: () => true, limit: '1mb' }), recordRequest];
}
